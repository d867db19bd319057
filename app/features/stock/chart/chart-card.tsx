import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card';
import { SectionPlaceholder } from '../../../ui/section-placeholder';
import { SegmentedControl } from '../../../ui/segmented-control';
import { SPACING } from '../../../ui/theme';
import type { Chart, ChartQuote, ChartRange } from './chart-data';
import { PriceChart } from './price-chart';

/** About the height of a loaded chart, so that the page does not shift. */
const PLACEHOLDER_HEIGHT = 202;

interface ChartCardProps {
  /** While a range loads, this is still the previous range's chart. */
  chart: Chart | undefined;
  quote: ChartQuote;
  range: ChartRange;
  hasFailed: boolean;
  onRangeChange: (range: ChartRange) => void;
  onRetry: () => void;
}

export function ChartCard({
  chart,
  quote,
  range,
  hasFailed,
  onRangeChange,
  onRetry,
}: ChartCardProps): ReactNode {
  const { t } = useLingui();
  const [width, setWidth] = useState(0);

  function renderChart(): ReactNode {
    if (!chart && hasFailed)
      return (
        <SectionPlaceholder
          minHeight={PLACEHOLDER_HEIGHT}
          message={t`The chart could not be loaded`}
          onRetry={onRetry}
        />
      );
    if (!chart || width === 0) return <SectionPlaceholder minHeight={PLACEHOLDER_HEIGHT} />;
    if (chart.points.length < 2)
      return <SectionPlaceholder message={t`Too few prices in this period for a chart`} />;
    return <PriceChart key={chart.range} chart={chart} quote={quote} width={width} />;
  }

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t`Chart period`}
        options={[
          { value: 'day', label: t({ message: 'Day', context: 'chart range' }) },
          { value: 'week', label: t({ message: 'Week', context: 'chart range' }) },
          { value: 'month', label: t({ message: 'Month', context: 'chart range' }) },
          { value: 'quarter', label: t({ message: '3 mo', context: 'chart range' }) },
          { value: 'year', label: t({ message: 'Year', context: 'chart range' }) },
          { value: 'five_years', label: t({ message: '5 yr', context: 'chart range' }) },
        ]}
        value={range}
        onChange={onRangeChange}
      />
      <View
        onLayout={({ nativeEvent }) => setWidth((current) => nativeEvent.layout.width || current)}
        style={chart && chart.range !== range && styles.loading}
      >
        {renderChart()}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm },
  loading: { opacity: 0.4 },
});
