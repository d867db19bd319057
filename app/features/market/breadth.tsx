import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/theme';

export const BreadthFragment = graphql(`
  fragment Breadth on MarketSummary {
    risingCount
    fallingCount
    unchangedCount
    asOf
  }
`);

type Summary = ResultOf<typeof BreadthFragment>;

/** How many shares rose and fell, in words above a bar. */
export function Breadth({ summary }: { summary: Summary }): ReactNode {
  const { t } = useLingui();
  const { risingCount, fallingCount } = summary;
  return (
    <Column gap="sm">
      <Text variant="caption" color="muted">{t`${risingCount} up · ${fallingCount} down`}</Text>
      <BreadthBar summary={summary} />
    </Column>
  );
}

export function BreadthBar({ summary }: { summary: Summary }): ReactNode {
  const colors = useColors();
  const segments = [
    { flexGrow: summary.risingCount, backgroundColor: colors.priceUp },
    { flexGrow: summary.unchangedCount, backgroundColor: colors.fill },
    { flexGrow: summary.fallingCount, backgroundColor: colors.priceDown },
  ];
  return (
    <Row aria-hidden gap="xxs">
      {segments.map((segment) => (
        <View key={segment.backgroundColor} style={[styles.segment, segment]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { height: 6, borderRadius: RADIUS.full },
});
