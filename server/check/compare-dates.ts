import { formatDate } from '@egx/rules/format-date';
import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { compact } from 'es-toolkit';
import { listDates } from '../events/matters/terms';
import { isInDayRange, parseYear } from '../text/dates';
import { getTokens, type MessageTerm } from './annotate';
import { findTerm, type Claim } from './claims';
import { localize, type Difference } from './difference';
import type { Evidence } from './evidence';
import { RELATIVE_DAYS } from './lexicon';

export function compareDates(claim: Claim, evidence: Evidence, today: IsoDate): Difference[] {
  const filingDay = getMarketDay(evidence.updatedAt);
  return claim.terms.flatMap((term, index): Difference[] => {
    const matchesDate = createDateMatcher(term, today);
    if (!matchesDate) return [];
    const cue =
      findTerm({ terms: claim.terms.slice(0, index).toReversed() }, 'cutOff', 'payment', 'opening', 'DATE') ??
      findTerm(claim, 'cutOff', 'payment', 'opening');
    const stepDates = listStepDates(cue, evidence);
    const dates = compact(
      stepDates ?? [
        ...listDates(evidence.terms).toReversed(),
        evidence.terms.endDate,
        evidence.terms.period?.end,
        evidence.terms.period?.start,
      ],
    );
    // Without a named step, "today" may only say when the news came out.
    if ([...dates, ...(stepDates ? [] : [filingDay])].some(matchesDate)) return [];

    const [date] = dates;
    const formatDay = (day: IsoDate): Difference['published'] =>
      localize((language) =>
        formatDate(day, language, {
          hasYear: term.concept === 'NUMBER' || !day.startsWith(today.slice(0, 4)),
        }),
      );
    const claimed = typeof term.value === 'string' ? formatDay(term.value) : undefined;
    return [{ kind: 'date', term, claimed, published: date ? formatDay(date) : undefined }];
  });
}

/** Returns undefined when `term` is no date, year or relative time. */
function createDateMatcher(term: MessageTerm, today: IsoDate): ((date: IsoDate) => boolean) | undefined {
  if (term.concept === 'DATE') return (date) => date === term.value;
  const year = term.concept === 'NUMBER' && parseYear(getTokens(term).join(''));
  if (year) return (date) => date.startsWith(String(year));
  if (!(term.concept in RELATIVE_DAYS)) return undefined;
  return (date) => isInDayRange(date, today, RELATIVE_DAYS[term.concept as keyof typeof RELATIVE_DAYS]);
}

function listStepDates(
  cue: MessageTerm | undefined,
  { terms }: Evidence,
): (IsoDate | undefined)[] | undefined {
  const entitlements = [terms, ...(terms.instalments ?? [])];
  switch (cue?.concept) {
    case 'cutOff':
      return [...entitlements.map(({ cutOffDate }) => cutOffDate), terms.subscriptionEnd, terms.offerEnd];
    case 'payment':
      return entitlements.map(({ paymentDate }) => paymentDate);
    case 'opening':
      return [terms.subscriptionStart, terms.offerStart, terms.paymentDate, terms.date];
    default:
      return undefined;
  }
}
