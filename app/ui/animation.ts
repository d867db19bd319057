import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

const TRANSITION_MS = 180;

/** Returns a value for an opacity or a transform, which eases to `targetValue` whenever that changes. */
export function useTransitionValue(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue]);

  return value;
}
