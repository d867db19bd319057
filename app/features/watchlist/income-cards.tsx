import { formatMoney, formatNumber, getChartUnit } from '@egx/rules/format';
import { formatMonth } from '@egx/rules/format-date';
import { PAYMENT_STATUSES, sumIncomeByMonth, type Income, type PaymentStatus } from '@egx/rules/holdings';
import { getMonth, getYear } from '@egx/rules/months';
import { useLingui } from '@lingui/react/macro';
import { compact, groupBy, round, sortBy, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { HistorySummary } from '../../components/history/history-data';
import { useAmountMask, useHoldings } from '../../components/watchlist/use-holdings';
import { useLanguage } from '../../i18n/language';
import { usePreferences } from '../../stores/preferences';
import { Card } from '../../ui/card';
import { Bar, type BarTone, type ChartBar } from '../../ui/charts/bar';
import { BarChart } from '../../ui/charts/bar-chart';
import { FigureGrid } from '../../ui/figure-grid';
import { Text } from '../../ui/text';
import { useToday } from '../../ui/today';

const CHART_HEIGHT = 84;
const WHOLE_AMOUNT_THRESHOLD = 100;
const TONES: Record<PaymentStatus, BarTone> = {
  paid: 'regular',
  declared: 'emphasised',
  proposed: 'tentative',
};

export type DividendIncome = Income &
  HistorySummary['recentPayments'][number] & { companyId: string; isOutdated: boolean };

/** Dividend income by month, with a card for each currency. */
export function IncomeCards({ incomes }: { incomes: DividendIncome[] }): ReactNode {
  const { t } = useLingui();
  const hasHoldings = useHoldings().length > 0;
  if (!hasHoldings)
    return <Notice text={t`Enter how many shares you own on a stock's page to see your dividend income.`} />;
  if (incomes.length === 0)
    return <Notice text={t`No dividends of your stocks are on record for the last 12 months.`} />;
  if (incomes.some(({ isOutdated }) => isOutdated))
    return <Notice text={t`Confirm your share count to see the totals.`} />;
  return Object.entries(groupBy(sortBy(incomes, ['currency']), ({ currency }) => currency)).map(
    ([currency, group]) => <IncomeCard key={currency} currency={currency} incomes={group} />,
  );
}

function Notice({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <Text variant="label" color="muted">
        {text}
      </Text>
    </Card>
  );
}

function IncomeCard({ currency, incomes }: { currency: string; incomes: DividendIncome[] }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const maskAmount = useAmountMask();
  const hidesAmounts = usePreferences((preferences) => preferences.hidesAmounts);
  const months = sumIncomeByMonth(incomes, useToday());
  const currencyName = getChartUnit([], currency, language).name;
  const { name: unitName, formatValue } = getChartUnit(
    months.map(({ amount }) => amount),
    currency,
    language,
  );
  // A column can be as narrow as three characters.
  const formatShortValue = (amount: number): string => {
    const text = formatValue(Number(amount.toPrecision(2)));
    return text.startsWith('0.') ? formatValue(Number(amount.toPrecision(1))) : text;
  };
  const statusLabels = {
    paid: t({ message: 'Paid', context: 'income' }),
    declared: t({ message: 'Declared', context: 'income' }),
    proposed: t({ message: 'Proposed', context: 'income' }),
  };

  const totals = PAYMENT_STATUSES.map((status) => {
    const total = sumBy(incomes, (income) => (income.status === status ? income.amount : 0));
    return {
      label: status === 'paid' ? t`Paid, 12 mo` : statusLabels[status],
      value: maskAmount(formatNumber(total, total < WHOLE_AMOUNT_THRESHOLD ? 2 : 0)),
      marker: <Bar tone={TONES[status]} style={styles.marker} />,
    };
  });
  const bars = months.map(({ status, month, amount }, index): ChartBar => {
    const period = compact([
      month && formatMonth(month, language, { hasYear: true }),
      statusLabels[status],
    ]).join(' · ');
    const previousMonth = months[index - 1]?.month;
    return {
      key: `${status} ${month}`,
      value: amount || null,
      valueLabel: amount && !hidesAmounts ? formatShortValue(amount) : '',
      label: month ? String(getMonth(month)) : t`?`,
      sublabel:
        month && (!previousMonth || getYear(previousMonth) !== getYear(month))
          ? String(getYear(month))
          : undefined,
      accessibleName: `${period}: ${maskAmount(formatMoney(round(amount, 2), currency, language, 'nominative'))}`,
      tone: TONES[status],
    };
  });
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="bodyStrong">{t`Your dividends, ${currencyName}`}</Text>
      <FigureGrid figures={totals} />
      <BarChart bars={bars} height={CHART_HEIGHT} />
      <Text
        variant="caption"
        color="muted"
      >{t`${unitName}, by month. Before tax, and assuming today's share counts.`}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'relative', width: 10, height: 10, borderRadius: 3 },
});
