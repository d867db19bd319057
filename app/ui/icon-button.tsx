import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps extends Omit<ComponentProps<typeof Icon>, 'source'> {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, disabled, onPress, ...iconProps }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon source={icon} size={24} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
