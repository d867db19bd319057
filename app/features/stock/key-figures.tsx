import {
  formatCompactAmount,
  formatNumber,
  formatPercent,
  formatPerShare,
  formatPriceDigits,
  isolateLtr,
} from '@egx/rules/format';
import { getPaymentStatus } from '@egx/rules/holdings';
import { getMonthEnd, MONTHS_PER_YEAR } from '@egx/rules/months';
import { useLingui } from '@lingui/react/macro';
import { compact, groupBy, mapValues, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { ResultOf } from '../../api/graphql';
import type { StockHistory } from '../../components/history/history-data';
import type { KeyFiguresFragment } from '../../components/history/stock-store';
import { useHistoryText } from '../../components/history/use-history-text';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { FigureGrid, type Figure } from '../../ui/figure-grid';
import { Text } from '../../ui/text';
import { useToday } from '../../ui/today';

type Quote = ResultOf<typeof KeyFiguresFragment>['quote'];

interface KeyFiguresProps {
  quote: Quote;
  history: StockHistory | undefined;
  /** Adds the yield and the session's figures. */
  showsSession: boolean;
  /** Adds the profit's period and basis. */
  showsPeriod: boolean;
}

/** A figure that is not known is left out, and so is the profit of a period that ended over a year ago. */
export function KeyFigures({ quote, history, showsSession, showsPeriod }: KeyFiguresProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const today = useToday();
  const { describeBasis, describePeriod } = useHistoryText();
  const latestProfit = history?.trailingProfit;
  const profit =
    latestProfit && getMonthEnd(latestProfit.end, MONTHS_PER_YEAR) >= today ? latestProfit : null;
  const paidPayments =
    history?.recentPayments.filter((payment) => getPaymentStatus(payment, today) === 'paid') ?? [];
  const paidByCurrency = mapValues(
    groupBy(paidPayments, ({ currency }) => currency),
    (payments) => sumBy(payments, ({ adjustedPerShare }) => adjustedPerShare),
  );
  const paidAmounts = Object.entries(paidByCurrency).map(([currency, amount]) =>
    formatPerShare(amount, currency, language),
  );
  const comparableAmount = quote && paidAmounts.length === 1 ? paidByCurrency[quote.currency] : undefined;

  const figures: Figure[] = [
    {
      label: t`Market value`,
      value: quote?.marketValue ? formatCompactAmount(quote.marketValue, quote.currency, language) : null,
    },
    {
      label: profit && profit.netProfit < 0 ? t`Loss, 12 mo` : t`Profit, 12 mo`,
      value: profit && formatCompactAmount(Math.abs(profit.netProfit), profit.currency, language),
    },
    { label: t`Paid, 12 months`, value: history ? paidAmounts.sort().join('\n') || t`None on record` : null },
  ];
  if (showsSession && quote) {
    const { last, low, high, volume } = quote;
    figures.push(
      {
        label: t`Day's range`,
        value: low && high ? isolateLtr(`${formatPriceDigits(low)}–${formatPriceDigits(high)}`) : null,
      },
      { label: t`Shares traded`, value: volume === null ? null : formatNumber(volume) },
      {
        label: t`Dividend yield`,
        value: comparableAmount ? formatPercent((comparableAmount / last) * 100) : null,
      },
    );
  }
  if (figures.every(({ value }) => value === null)) return null;
  const period =
    profit &&
    compact([
      describePeriod({ end: profit.end, monthCount: MONTHS_PER_YEAR }),
      profit.basis && describeBasis(profit.basis),
    ]).join(' · ');
  return (
    <Card role="region" aria-label={t`Key figures`}>
      <FigureGrid figures={figures} />
      {showsPeriod && period !== null && <Text variant="caption" color="muted">{t`Results: ${period}`}</Text>}
    </Card>
  );
}
