import { useLingui } from '@lingui/react/macro';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { ProfitHistory } from './history-data';
import { ProfitChart } from './profit-chart';
import { listBases, listPeriods, type Interval, type ProfitPeriod } from './profit-series';
import { ProfitSheet } from './profit-sheet';
import { useHistoryText } from './use-history-text';

/** Renders nothing for a company without a quarter or a year. */
export function ProfitCard({ history }: { history: ProfitHistory }): ReactNode {
  const { t } = useLingui();
  const { describeBasis } = useHistoryText();
  const [selectedInterval, setSelectedInterval] = useState<Interval>('quarter');
  const [basisIndex, setBasisIndex] = useState(0);
  const [openPeriod, setOpenPeriod] = useState<ProfitPeriod | null>(null);

  const interval = history.quarters.length > 0 ? selectedInterval : 'year';
  const periods = listPeriods(history, interval);
  const bases = listBases(periods);
  const basis = bases[basisIndex % bases.length];
  if (basis === undefined) return null;
  const basisName = describeBasis(basis);

  return (
    <Card style={styles.card}>
      <Row gap="sm" justify="space-between" wraps>
        <Text role="heading" aria-level={2} variant="bodyStrong">
          {interval === 'quarter' ? t`Net profit by quarter` : t`Net profit by year`}
        </Text>
        {bases.length > 1 ? (
          <Touchable
            aria-label={t`${basisName}. Change the basis`}
            onPress={() => setBasisIndex(basisIndex + 1)}
            style={styles.basisButton}
          >
            <Row gap="xxs">
              <Text variant="labelStrong" color="brand">
                {basisName}
              </Text>
              <Icon source={ChevronsUpDown} size={15} color="brand" />
            </Row>
          </Touchable>
        ) : (
          basis && (
            <Text variant="label" color="muted">
              {basisName}
            </Text>
          )
        )}
      </Row>
      <ProfitChart
        key={`${interval} ${basis}`}
        periods={periods.filter((period) => period.basis === basis)}
        latestStatement={history.statements.findLast((statement) => statement.basis === basis)}
        onPressPeriod={setOpenPeriod}
      />
      {history.quarters.length > 0 && history.years.length > 0 && (
        <SegmentedControl
          label={t`Chart interval`}
          options={[
            { value: 'quarter', label: t`Quarterly` },
            { value: 'year', label: t`Yearly` },
          ]}
          value={interval}
          onChange={setSelectedInterval}
        />
      )}
      <ProfitSheet history={history} period={openPeriod} onClose={() => setOpenPeriod(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs, paddingBottom: SPACING.sm },
  basisButton: { marginVertical: -SPACING.sm },
});
