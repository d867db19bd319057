import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { bindFigures } from './bind-figures';
import { useHasLargeText, useIsNarrowWindow } from './font-scale';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

export interface Figure {
  label: string;
  /** Null leaves the figure out. */
  value: string | null;
  /** Precedes the label, as a chart's legend does. */
  marker?: ReactNode;
}

/** Labelled figures in up to three aligned columns. */
export function FigureGrid({ figures }: { figures: readonly Figure[] }): ReactNode {
  const regularColumnCount = useIsNarrowWindow() ? 2 : 3;
  const columnCount = useHasLargeText() ? 1 : regularColumnCount;
  return (
    <Row align="flex-start" wraps style={styles.grid}>
      {figures.map(
        ({ label, value, marker }) =>
          value !== null && (
            <Column key={label} accessible style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
              <Row gap="xs" style={styles.label}>
                {marker}
                <Text variant="caption" color="muted">
                  {label}
                </Text>
              </Row>
              <Text variant="labelStrong">{bindFigures(value)}</Text>
            </Column>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACING.sm },
  label: { paddingEnd: SPACING.sm },
});
