import { formatNumber, isolateLtr } from '@egx/rules/format';
import { getMarketDay } from '@egx/rules/market-time';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { PriceChange } from '../../components/company/delayed-quote';
import { Sparkline, TrendLine } from '../../components/company/sparkline';
import { PressableCard } from '../../ui/card';
import { useHasLargeText, useIsNarrowWindow } from '../../ui/font-scale';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { Breadth, BreadthFragment } from './breadth';

const SPARKLINE_WIDTH = 48;

export const MarketStripFragment = graphql(
  `
    fragment MarketStrip on Market {
      indices {
        code
        last
        changePct
        asOf
        sparkline {
          isSession
          values
        }
      }
      summary {
        ...Breadth
      }
    }
  `,
  [BreadthFragment],
);

/** The EGX30 and the session's breadth. It opens the market screen. */
export function MarketStrip({ market }: { market: ResultOf<typeof MarketStripFragment> }): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const hasLargeText = useHasLargeText();
  const hasSparkline = !useIsNarrowWindow() && !hasLargeText;

  // When one of the two has stopped updating, only the newer is shown.
  const latestIndex = market.indices.find(({ code }) => code === 'EGX30');
  const [indexDay, summaryDay] = [getSessionDay(latestIndex), getSessionDay(market.summary)];
  const day = indexDay > summaryDay ? indexDay : summaryDay;
  const index = indexDay === day && latestIndex;
  const summary = summaryDay === day && market.summary;
  if (!day) return null;

  const age = day === today ? t`15 min delay` : formatDay(day);
  return (
    <PressableCard
      accessibilityHint={t`Opens the market`}
      onPress={() => router.navigate('/market')}
      style={styles.card}
    >
      <Row gap="sm" justify="space-between" wraps={hasLargeText}>
        <Column style={styles.index}>
          <Text variant="caption" color="muted">
            {index ? `${isolateLtr(index.code)} · ${age}` : age}
          </Text>
          <Row gap="sm">
            <Text variant="bodyStrong">{index ? formatNumber(index.last, 0) : t`The market`}</Text>
            {index && <PriceChange percent={index.changePct} />}
          </Row>
        </Column>
        {index &&
          hasSparkline &&
          (index.sparkline.isSession ? (
            <Sparkline quote={index} prices={index.sparkline.values} width={SPARKLINE_WIDTH} />
          ) : (
            <TrendLine prices={index.sparkline.values} color="outline" width={SPARKLINE_WIDTH} />
          ))}
        {summary && <Breadth summary={summary} />}
      </Row>
    </PressableCard>
  );
}

/** Empty, and so earlier than any day, without `figures`. */
function getSessionDay(figures: { asOf: string } | null | undefined): string {
  return figures ? getMarketDay(new Date(figures.asOf)) : '';
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  index: { flexShrink: 1 },
});
