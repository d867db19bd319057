import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

export function PressableCard({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.surface, styles.padded, style]} {...props} />;
}

export function CardHeading({ children }: PropsWithChildren): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" color="muted">
      {children}
    </Text>
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.clipped]}>
      <View style={styles.rows}>
        {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
      </View>
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().row} />;
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  padded: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  clipped: { overflow: 'hidden' },
  // Clips the first row's divider.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));
