import { addDays, type IsoDate } from '@egx/rules/market-time';
import { compact } from 'es-toolkit';
import type { CompanyHistory, Dividend, Instalment } from '../model/history';

const RECENT_DAY_COUNT = 365;

export interface Payment extends Instalment, Pick<Dividend, 'eventId' | 'currency'> {
  isProposed: boolean;
}

/** Lists the instalments that were paid in the year to `today`, or are declared or proposed on terms that still hold. */
export function listRecentPayments(
  { dividends, proposedDividend }: CompanyHistory,
  today: IsoDate,
): Payment[] {
  const yearAgo = addDays(today, -RECENT_DAY_COUNT);
  return compact([...dividends, proposedDividend]).flatMap((dividend) => {
    const { eventId, currency, date, instalments, hasWithdrawnTerms } = dividend;
    return instalments
      .filter(({ paymentDate }) => (paymentDate ?? date) > yearAgo)
      .filter(({ paymentDate }) => !hasWithdrawnTerms || (paymentDate !== null && paymentDate < today))
      .map((instalment) => ({
        ...instalment,
        eventId,
        currency,
        isProposed: dividend === proposedDividend,
      }));
  });
}
