import { formatPerShare, getChartUnit } from '@egx/rules/format';
import { getYear } from '@egx/rules/months';
import { useLingui } from '@lingui/react/macro';
import { compact, range, sumBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { openEvent } from '../../navigation/open-event';
import { Card } from '../../ui/card';
import type { BarTone, ChartBar } from '../../ui/charts/bar';
import { BarChart } from '../../ui/charts/bar-chart';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useToday } from '../../ui/today';
import { ChartFooter, useChartPage } from './chart-pages';
import type { Dividend, DividendHistory } from './history-data';

const CHART_HEIGHT = 80;

interface DividendSlot {
  label: string;
  dividends: Dividend[];
  tone: BarTone;
}

/** Renders a chart for each currency that the company has paid in. */
export function DividendChartCards({
  history: { dividends, proposedDividend },
}: {
  history: DividendHistory;
}): ReactNode {
  const currencies = uniq(compact([...dividends, proposedDividend]).map(({ currency }) => currency)).sort();
  return currencies.map((currency) => (
    <DividendChartCard
      key={currency}
      currency={currency}
      dividends={dividends.filter((dividend) => dividend.currency === currency)}
      proposal={proposedDividend?.currency === currency ? proposedDividend : null}
    />
  ));
}

function DividendChartCard({
  currency,
  dividends,
  proposal,
}: {
  currency: string;
  dividends: Dividend[];
  proposal: Dividend | null;
}): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const previousYear = getYear(useToday()) - 1;
  const years = dividends.map(({ date }) => getYear(date));
  const lastYear = Math.max(previousYear, ...years);
  const yearSlots = range(years[0] ?? lastYear + 1, lastYear + 1).map((year): DividendSlot => ({
    label: String(year),
    dividends: dividends.filter(({ date }) => getYear(date) === year),
    tone: year === years.at(-1) ? 'emphasised' : 'regular',
  }));
  const page = useChartPage<DividendSlot>(
    proposal ? [...yearSlots, { label: t`Proposed`, dividends: [proposal], tone: 'tentative' }] : yearSlots,
  );
  const { name: unitName, formatValue } = getChartUnit([], currency, language);

  const bars = page.slots.map(({ label, tone, dividends: slotDividends }): ChartBar => {
    const total = sumBy(slotDividends, ({ adjustedPerShare }) => adjustedPerShare);
    const latest = slotDividends.at(-1);
    return {
      key: label,
      label,
      tone,
      value: latest ? total : null,
      valueLabel: latest ? formatValue(total) : '–',
      accessibleName: `${label}: ${latest ? formatPerShare(total, currency, language) : t`None on record`}`,
      onPress: latest && (() => openEvent(latest.eventId)),
    };
  });
  const isAdjusted = dividends.some(({ perShare, adjustedPerShare }) => perShare !== adjustedPerShare);
  return (
    <Card>
      <Column>
        <Text role="heading" aria-level={2} variant="bodyStrong">{t`Dividends per share by year`}</Text>
        <Text variant="caption" color="muted">
          {isAdjusted ? t`${unitName}, adjusted for bonus shares and splits` : unitName}
        </Text>
      </Column>
      <BarChart bars={bars} height={CHART_HEIGHT} />
      <ChartFooter page={page} note={t`Before tax, in the year of the cut-off.`} />
    </Card>
  );
}
