import { formatNumber } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { PriceChange } from '../../components/company/delayed-quote';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { SectionPlaceholder } from '../../ui/section-placeholder';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { IndexChart } from './index-chart';
import type { IndexRange, MarketIndex } from './market-query';

/** About the height of a loaded chart, so that the page does not shift. */
const PLACEHOLDER_HEIGHT = 174;

interface IndexCardProps {
  indices: MarketIndex[];
  range: IndexRange;
  /** Until it is `loaded`, `points` are those of another range. */
  rangeStatus: 'loaded' | 'loading' | 'failed';
  onRangeChange: (range: IndexRange) => void;
  onRetry: () => void;
}

export function IndexCard({
  indices,
  range,
  rangeStatus,
  onRangeChange,
  onRetry,
}: IndexCardProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [selectedCode, setSelectedCode] = useState<string>();
  const index = indices.find(({ code }) => code === selectedCode) ?? indices[0];
  if (!index) return null;

  const hasSession = index.sessionPoints.length > 1;
  const shownRange = range === 'day' && !hasSession ? 'month' : range;
  const failure = rangeStatus === 'failed' && { message: t`The chart could not be loaded`, onRetry };
  return (
    <Card style={styles.card}>
      <Row role="radiogroup" aria-label={t`Index`} gap="sm" wraps>
        {indices.map(({ code, last, changePct }) => (
          <Touchable
            key={code}
            role="radio"
            aria-checked={code === index.code}
            onPress={() => setSelectedCode(code)}
            style={[styles.tile, code === index.code && styles.selectedTile]}
          >
            <Text variant="captionStrong" color={code === index.code ? 'brand' : 'muted'}>
              {code}
            </Text>
            <Text variant="title">{formatNumber(last, 0)}</Text>
            <PriceChange percent={changePct} />
          </Touchable>
        ))}
      </Row>
      {shownRange === 'day' || rangeStatus === 'loaded' ? (
        <IndexChart index={index} isSession={shownRange === 'day'} />
      ) : (
        <SectionPlaceholder minHeight={PLACEHOLDER_HEIGHT} {...failure} />
      )}
      <SegmentedControl<IndexRange>
        label={t`Chart period`}
        options={compact([
          hasSession && { value: 'day', label: t({ message: 'Day', context: 'chart range' }) },
          { value: 'month', label: t({ message: 'Month', context: 'chart range' }) },
          { value: 'quarter', label: t({ message: '3 mo', context: 'chart range' }) },
          { value: 'year', label: t({ message: 'Year', context: 'chart range' }) },
          { value: 'five_years', label: t({ message: '5 yr', context: 'chart range' }) },
        ])}
        value={shownRange}
        onChange={onRangeChange}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  selectedTile: { borderColor: colors.brand, backgroundColor: colors.card },
}));
