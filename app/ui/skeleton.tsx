import { useLingui } from '@lingui/react/macro';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Card } from './card';
import { createThemedStyles, RADIUS, SPACING } from './theme';

interface SkeletonListProps {
  cardCount?: number;
  /** The widths of one card's lines, chosen to resemble the content. */
  lineWidths?: DimensionValue[];
}

/** The loading state of a screen of cards. */
export function SkeletonList({
  cardCount = 6,
  lineWidths = ['45%', '100%', '70%', '25%'],
}: SkeletonListProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`} style={styles.list}>
      {range(cardCount).map((cardIndex) => (
        <Card key={cardIndex}>
          {lineWidths.map((width, lineIndex) => (
            <View key={lineIndex} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    flex: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    overflow: 'hidden',
  },
  line: { height: 14, marginVertical: SPACING.xs, borderRadius: RADIUS.sm, backgroundColor: colors.fill },
}));
