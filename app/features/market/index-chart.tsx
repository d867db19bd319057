import { formatNumber } from '@egx/rules/format';
import { getMarketDay } from '@egx/rules/market-time';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PriceChange } from '../../components/company/delayed-quote';
import { getChangeColor, getPreviousClose, plotPrices } from '../../components/company/price-series';
import { DirectionView } from '../../ui/direction-view';
import { Row } from '../../ui/layout';
import { SectionPlaceholder } from '../../ui/section-placeholder';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { ChartPlot, PLOT_HEIGHT, PLOT_PADDING } from '../stock/chart/chart-plot';
import type { MarketIndex } from './market-query';

export function IndexChart({ index, isSession }: { index: MarketIndex; isSession: boolean }): ReactNode {
  const { t } = useLingui();
  const { formatDay, formatTimestamp } = useDateFormatter();
  const [width, setWidth] = useState(0);
  const { code } = index;
  const points = isSession ? index.sessionPoints : index.points;
  const [firstPoint] = points;
  if (!firstPoint || points.length < 2)
    return <SectionPlaceholder message={t`Too few prices in this period for a chart`} />;

  const baseline = isSession ? getPreviousClose(index) : firstPoint.last;
  const changePercent = (index.last / baseline - 1) * 100;
  const plot = plotPrices(
    points.map(({ last }) => last),
    baseline,
    { width, height: PLOT_HEIGHT, padding: PLOT_PADDING },
  );
  const formatTime = (time: string): string =>
    isSession ? formatTimestamp(time) : formatDay(getMarketDay(new Date(time)));
  const [startTime, endTime] = [formatTime(firstPoint.asOf), formatTime(index.asOf)];
  const [startValue, endValue] = [formatNumber(firstPoint.last, 0), formatNumber(index.last, 0)];
  return (
    <DirectionView direction="ltr">
      <View
        accessible
        role="img"
        aria-label={t`${code} chart: from ${startValue} (${startTime}) to ${endValue} (${endTime})`}
        onLayout={({ nativeEvent }) => setWidth((current) => nativeEvent.layout.width || current)}
        style={styles.plot}
      >
        {width > 0 && (
          <ChartPlot
            {...plot}
            width={width}
            color={getChangeColor(changePercent)}
            markers={[]}
            cursor={undefined}
          />
        )}
      </View>
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="caption" color="muted">
          {startTime}
        </Text>
        {!isSession && <PriceChange percent={changePercent} />}
        <Text variant="caption" color="muted">
          {endTime}
        </Text>
      </Row>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
});
