import { formatPrice, formatPriceDigits } from '@egx/rules/format';
import { getMarketDay } from '@egx/rules/market-time';
import { useLingui } from '@lingui/react/macro';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PriceChange } from '../../../components/company/delayed-quote';
import { getChangeColor, getPreviousClose, plotPrices } from '../../../components/company/price-series';
import { EventRow } from '../../../components/event/event-row';
import { playHaptic } from '../../../device/haptics';
import { useLanguage } from '../../../i18n/language';
import { DirectionView } from '../../../ui/direction-view';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import type { Chart, ChartQuote } from './chart-data';
import { ChartPlot, PLOT_HEIGHT, PLOT_PADDING } from './chart-plot';
import { MarkerButtons } from './marker-buttons';
import { computeMarkers } from './markers';

const SCRUB_ACTIVATION_DISTANCE = 6;

export function PriceChart({
  chart,
  quote,
  width,
}: {
  chart: Chart;
  quote: ChartQuote;
  width: number;
}): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { formatDay, formatTimestamp } = useDateFormatter();
  const [cursorIndex, setCursorIndex] = useState(-1);
  const [selectedEventId, setSelectedEventId] = useState<string>();

  const { points, range } = chart;
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const prices = points.map((point) => point.last);
  const baseline = range === 'day' ? getPreviousClose(quote) : firstPoint.last;
  const changePercent = (lastPoint.last / baseline - 1) * 100;
  const plot = plotPrices(prices, baseline, { width, height: PLOT_HEIGHT, padding: PLOT_PADDING });
  const markers = computeMarkers(chart, plot.positions, width);
  const selectedMarker = markers.find(({ events }) => events[0].id === selectedEventId);
  const cursorPoint = points[cursorIndex];

  const formatPointTime = ({ asOf }: { asOf: string }): string =>
    range === 'day' || range === 'week' ? formatTimestamp(asOf) : formatDay(getMarketDay(new Date(asOf)));
  const formatPointPrice = ({ last }: { last: number }): string =>
    formatPrice(last, quote.currency, language);
  const [startTime, endTime] = [formatPointTime(firstPoint), formatPointTime(lastPoint)];
  const [startPrice, endPrice] = [formatPointPrice(firstPoint), formatPointPrice(lastPoint)];
  const [low, high] = [formatPriceDigits(Math.min(...prices)), formatPriceDigits(Math.max(...prices))];

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .onStart(() => playHaptic('selection'))
    .onUpdate(({ x }) => setCursorIndex(Math.round(clamp(x / width, 0, 1) * (points.length - 1))))
    .onFinalize(() => setCursorIndex(-1));

  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" wraps>
        {cursorPoint ? (
          <Text variant="labelStrong">{formatPointPrice(cursorPoint)}</Text>
        ) : (
          <PriceChange percent={changePercent} />
        )}
        <Text variant="caption" color="muted">
          {cursorPoint ? formatPointTime(cursorPoint) : t`Between ${low} and ${high}`}
        </Text>
      </Row>
      {/* Time runs left to right in both languages, as is usual for a price chart. */}
      <DirectionView direction="ltr">
        <GestureDetector gesture={scrubGesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={t`Price chart: from ${startPrice} (${startTime}) to ${endPrice} (${endTime})`}
          >
            <ChartPlot
              {...plot}
              width={width}
              color={getChangeColor(changePercent)}
              markers={markers}
              cursor={plot.positions[cursorIndex] ?? selectedMarker?.position}
            />
          </View>
        </GestureDetector>
        <MarkerButtons
          markers={markers}
          selectedMarker={selectedMarker}
          onPress={(marker) =>
            setSelectedEventId(marker === selectedMarker ? undefined : marker.events[0].id)
          }
        />
        <Row gap="sm" wraps>
          <Text variant="caption" color="muted">
            {startTime}
          </Text>
          <Text variant="caption" color="muted" style={styles.endTime}>
            {endTime}
          </Text>
        </Row>
      </DirectionView>
      {chart.isAdjusted && (
        <Text variant="caption" color="muted">{t`Adjusted for bonus shares, splits and rights issues`}</Text>
      )}
      {selectedMarker?.events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  endTime: { marginStart: 'auto' },
});
