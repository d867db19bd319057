import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { getFontScale } from './font-scale';
import { Column, Row } from './layout';
import { createThemedStyles, RADIUS, SPACING, TYPOGRAPHY } from './theme';

type StepState = 'past' | 'current' | 'upcoming';

interface StepProps extends PropsWithChildren {
  state: StepState;
  isLast: boolean;
}

/** A step of a timeline that runs down a `Column` without a gap. */
export function VerticalStep({ state, isLast, children }: StepProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <Column justify="center" style={{ height: TYPOGRAPHY.label.lineHeight * getFontScale() }}>
          <View style={[styles.marker, styles[state]]} />
        </Column>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column gap="xxs" grows style={!isLast && styles.spaced}>
        {children}
      </Column>
    </Row>
  );
}

/** A step of a timeline that runs along a `Row` without a gap. */
export function HorizontalStep({
  state,
  isFirst,
  isLast,
  children,
}: StepProps & { isFirst: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" style={styles.column}>
      <Row style={styles.track}>
        <View style={[styles.connector, isFirst && styles.hidden]} />
        <View style={[styles.marker, styles[state]]} />
        <View style={[styles.connector, isLast && styles.hidden]} />
      </Row>
      {children}
    </Column>
  );
}

/** A `currentIndex` of -1 means that every step is past. */
export function getStepState(index: number, currentIndex: number): StepState {
  if (index === currentIndex) return 'current';
  return index < currentIndex || currentIndex === -1 ? 'past' : 'upcoming';
}

const useStyles = createThemedStyles((colors) => ({
  marker: { width: 12, height: 12, borderRadius: RADIUS.full },
  past: { backgroundColor: colors.outline },
  current: { backgroundColor: colors.brand },
  upcoming: { borderWidth: 2, borderColor: colors.outline },
  connector: { flex: 1, minWidth: 2, minHeight: 2, backgroundColor: colors.border },
  track: { alignSelf: 'stretch', paddingVertical: SPACING.xs },
  spaced: { paddingBottom: SPACING.md },
  column: { flex: 1 },
  hidden: { opacity: 0 },
}));
