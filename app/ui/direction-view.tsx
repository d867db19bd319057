import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useDirection } from '../i18n/language';

/** Lays its subtree out in the current language's direction. Unlike `I18nManager`, it needs no restart. */
export function DirectionView({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[style, { direction: useDirection() }]} />;
}
