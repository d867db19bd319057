import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  grows?: boolean;
}

export function Column({ gap, align, justify, grows, style, ...props }: LayoutProps): ReactNode {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grows && styles.growing, style]} {...props} />;
}

/** Runs in the layout direction. Set `wraps` where large text would otherwise overflow. */
export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: LayoutProps & { wraps?: boolean }): ReactNode {
  return <Column align={align} style={[styles.row, wraps && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { maxWidth: '100%', flexWrap: 'wrap', rowGap: SPACING.xs },
  growing: { flex: 1 },
});
