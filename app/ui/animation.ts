import { use, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { UiOverridesContext } from './overrides';

const TRANSITION_MS = 180;

/** Returns a value for an opacity or a transform, which eases to `targetValue` whenever that changes. */
export function useTransitionValue(targetValue: number, initialValue = targetValue): Animated.Value {
  const { useNativeDriver = true } = use(UiOverridesContext);
  const [value] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, useNativeDriver]);

  return value;
}
