import { CUT_OFF_TYPES } from '@egx/rules/calendar';
import { addDays, getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { round } from 'es-toolkit';
import { listEntries } from '../calendar/entries';
import { findAdjustedQuotes } from '../history/adjusted-prices';
import { findHistories } from '../history/history-cache';
import type { Company } from '../model/company';
import type { CompanyHistory } from '../model/history';
import type { Quote } from '../model/quote';
import type { Runtime } from '../runtime';

/** Above the exchange's daily limit. Between two imported closes, such a step is a capital change that we missed. */
const MAX_IMPORTED_CHANGE_PERCENT = 25;

export interface ShareMove {
  company: Company;
  quote: Quote;
  /** Without the effect of a dividend or a capital change. */
  changePct: number;
  isExDividend: boolean;
}

export interface SessionDays {
  day: IsoDate;
  previousDay: IsoDate;
}

/** Returns the shares that traded on `day` until `time`, except those whose change an ex-date makes uncertain. */
export async function listShareMoves(runtime: Runtime, days: SessionDays, time: Date): Promise<ShareMove[]> {
  const companies = runtime.companies.getDirectory().companies.filter(({ isListed }) => isListed);
  const companyIds = companies.map(({ id }) => id);
  const quotes = await findAdjustedQuotes(runtime, companyIds, time);
  const [histories, cutOffs] = await Promise.all([
    findHistories(runtime, companyIds),
    listEntries(runtime.db, { from: days.previousDay, to: addDays(days.day, -1), types: CUT_OFF_TYPES }),
  ]);
  return companies.flatMap((company) => {
    const quote = quotes.get(company.id);
    const history = histories.get(company.id);
    if (!quote || !history || getMarketDay(quote.asOf) !== days.day) return [];
    const cutOffTypes = cutOffs
      .filter((entry) => entry.status === 'scheduled' && entry.companyIds.includes(company.id))
      .map(({ type }) => type);
    const change = computeNetChange(quote, history, cutOffTypes, days);
    const isPlausible =
      quote.previousClose !== null || Math.abs(change?.changePct ?? 0) <= MAX_IMPORTED_CHANGE_PERCENT;
    return change && isPlausible ? { company, quote, ...change } : [];
  });
}

/** `quote` is already adjusted for each capital change whose terms are known. Returns null if other terms are missing. */
function computeNetChange(
  quote: Quote,
  history: CompanyHistory,
  cutOffTypes: string[],
  { day, previousDay }: SessionDays,
): Pick<ShareMove, 'changePct' | 'isExDividend'> | null {
  const quotedChange = { changePct: quote.changePct, isExDividend: false };
  if (quote.changePct >= 0) return quotedChange;

  const goesEx = ({ exDate }: { exDate: IsoDate | null }): boolean =>
    exDate !== null && exDate > previousDay && exDate <= day;
  const rights = history.rightsIssues.find(goesEx);
  if ((rights || cutOffTypes.includes('rights_cutoff')) && !(rights?.shareRatio && rights.pricePerShare))
    return null;
  if (cutOffTypes.includes('bonus_cutoff') && !history.shareChanges.some(goesEx)) return null;

  const dividend = history.dividends.find(
    ({ exDate, cutOffDate }) =>
      goesEx({ exDate }) || (cutOffDate && cutOffDate >= previousDay && cutOffDate < day),
  );
  if (!dividend) return cutOffTypes.includes('dividend_cutoff') ? null : quotedChange;
  // Instalments may or may not share one cut-off.
  if (dividend.currency !== quote.currency || dividend.instalments.length > 1) return null;
  const changePct = (100 + quote.changePct) * (1 + dividend.perShare / quote.last) - 100;
  // A source that already allows for the dividend must not turn the fall into a rise.
  return { changePct: Math.min(0, round(changePct, 2)), isExDividend: true };
}
