import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { playHaptic } from '../device/haptics';
import { MIN_TARGET_SIZE } from './theme';

const SELECTION_ROLES = ['checkbox', 'radio', 'switch'];

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a minimum target size, pressed and disabled states, and a haptic for a selection. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    if (SELECTION_ROLES.includes(role)) playHaptic('selection');
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      onPress={handlePress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
