import { formatMoney } from '@egx/rules/format';
import { getPaymentStatus } from '@egx/rules/holdings';
import { useLingui } from '@lingui/react/macro';
import { compact, partition, round, sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useAmountMask, useHoldings } from '../../components/watchlist/use-holdings';
import { useLanguage } from '../../i18n/language';
import { openEvent } from '../../navigation/open-event';
import { useToday } from '../../ui/today';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { CompanySection, type CompanyRowProps } from './company-section';
import { IncomeCards, type DividendIncome } from './income-cards';

/** The user's part of each recent payment: its totals, then each payment. */
export function DividendsTab({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const today = useToday();
  const maskAmount = useAmountMask();
  const { formatDay } = useDateFormatter();
  const unsortedIncomes = useHoldings().flatMap(({ companyId, shareCount, pendingChanges, history }) =>
    (history?.recentPayments ?? []).map((payment) => ({
      ...payment,
      companyId,
      status: getPaymentStatus(payment, today),
      amount: round(payment.adjustedPerShare * shareCount, 2),
      isOutdated: pendingChanges.length > 0,
    })),
  );
  const incomes = sortBy(unsortedIncomes, ['isProposed', ({ paymentDate }) => !paymentDate, 'paymentDate']);

  function describeDates({ status, cutOffDate, paymentDate }: DividendIncome): string {
    if (status === 'proposed') return t`Proposed, not declared yet`;
    const date = paymentDate && formatDay(paymentDate);
    if (status === 'paid' && date) return date;
    const cutOff = cutOffDate && cutOffDate >= today && formatDay(cutOffDate);
    return compact([
      cutOff && t`Cut-off on ${cutOff}`,
      date ? t`Payment on ${date}` : t`No payment date on record`,
    ]).join('\n');
  }

  const createRow = (income: DividendIncome): CompanyRowProps => ({
    companyId: income.companyId,
    subtitle: describeDates(income),
    figure: income.isOutdated
      ? undefined
      : maskAmount(formatMoney(income.amount, income.currency, language, 'nominative')),
    onPress: () => openEvent(income.eventId),
  });
  const [paid, upcoming] = partition(incomes, ({ status }) => status === 'paid');
  return (
    <>
      <IncomeCards incomes={incomes} />
      <CompanySection heading={t`Coming up`} rows={upcoming.map(createRow)} maxRowCount={rowCount} />
      <CompanySection
        heading={t`Paid in the last 12 months`}
        rows={paid.map(createRow).reverse()}
        maxRowCount={rowCount - upcoming.length}
      />
    </>
  );
}
