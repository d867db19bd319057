import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useDirection, type Direction } from '../i18n/language';

/** Lays its subtree out in `direction`, by default the current language's. Unlike `I18nManager`, it needs no restart. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction?: Direction }): ReactNode {
  const languageDirection = useDirection();
  return <View {...props} style={[style, { direction: direction ?? languageDirection }]} />;
}
