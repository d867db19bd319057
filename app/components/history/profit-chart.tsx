import { getChartUnit } from '@egx/rules/format';
import { formatMonth } from '@egx/rules/format-date';
import { getMonth, MONTHS_PER_QUARTER } from '@egx/rules/months';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import type { ChartBar } from '../../ui/charts/bar';
import { BarChart } from '../../ui/charts/bar-chart';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ChartFooter, useChartPage } from './chart-pages';
import type { Statement } from './history-data';
import { formatFiscalYear, getFiscalYearStart, listSlots, type ProfitPeriod } from './profit-series';
import { useHistoryText } from './use-history-text';

interface ProfitChartProps {
  /** Of one basis and length, oldest first. */
  periods: ProfitPeriod[];
  latestStatement: Statement | undefined;
  onPressPeriod: (period: ProfitPeriod) => void;
}

export function ProfitChart({ periods, latestStatement, onPressPeriod }: ProfitChartProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { describePeriod, describeProfit } = useHistoryText();
  const slots = listSlots(periods, latestStatement);
  const page = useChartPage(slots);
  const pagePeriods = page.slots.flatMap(({ period }) => period ?? []);
  const currency = (pagePeriods.at(-1) ?? periods.at(-1))?.currency;
  const lastSlot = page.slots.at(-1);
  if (!lastSlot || !currency) return null;

  // An axis has one currency, so the periods before a change of currency have no bar on this page.
  const values = page.slots.map(({ period }) => (period?.currency === currency ? period.netProfit : null));
  const { name: unitName, formatValue } = getChartUnit(compact(values), currency, language);
  const isQuarterly = lastSlot.monthCount === MONTHS_PER_QUARTER;
  const bars = page.slots.map((slot, index): ChartBar => {
    const { end, period } = slot;
    const value = values[index] ?? null;
    const quarterNumber = slot.elapsedMonthCount / MONTHS_PER_QUARTER;
    return {
      key: end,
      value,
      valueLabel: value === null ? (period?.currency ?? '–') : formatValue(value),
      label: isQuarterly ? t`Q${quarterNumber}` : formatFiscalYear(slot),
      sublabel: isQuarterly && (index === 0 || quarterNumber === 1) ? formatFiscalYear(slot) : undefined,
      accessibleName: `${describePeriod(slot)}: ${period ? describeProfit(period) : t`Not available`}`,
      tone: slot === slots.at(-1) ? 'emphasised' : 'regular',
      onPress: period && (() => onPressPeriod(period)),
    };
  });

  const yearStart = getFiscalYearStart(lastSlot);
  const month = formatMonth(yearStart, language);
  const notes = [
    isQuarterly && t`A quarter is one filed period less the one before.`,
    getMonth(yearStart) > 1 && t`The fiscal year starts in ${month}.`,
    pagePeriods.length < page.slots.length && t`A dash is a period that the filings do not establish.`,
  ];
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">{t`${unitName}. Tap a bar for its filings.`}</Text>
      <BarChart bars={bars} />
      <ChartFooter page={page} note={compact(notes).join(' ')} />
    </Column>
  );
}
