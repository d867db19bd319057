import type { CalendarEntryStatus, CalendarEntryType } from '@egx/rules/calendar';
import type { IsoDate } from '@egx/rules/market-time';
import { groupBy, sumBy } from 'es-toolkit';
import { findUnreadCorrection } from '../events/matters/action-view';
import { listDates } from '../events/matters/terms';
import { isPaymentPostponed, type AppliedStatement, type Matter, type Terms } from '../model/matter';
import { findTopicDefinition } from '../topics/table';
import { isTentative } from '../wording/stage';

interface ScheduledDate {
  type: CalendarEntryType;
  date: IsoDate;
  facts: Terms;
  /** Tells apart the entries of one matter that have the same type. */
  instalmentIndex: number;
  isInstalment: boolean;
}

export interface DerivedEntry extends ScheduledDate {
  status: CalendarEntryStatus;
  companyIds: string[];
  /** The filings of the matter, oldest first. */
  filings: AppliedStatement[];
  /** The filing that last set the terms. */
  source: AppliedStatement;
  /** A later filing corrected `facts` to terms that could not be read. */
  hasWithdrawnTerms: boolean;
}

/** Returns the calendar entries that the present terms of `matter` give. */
export function deriveEntries(matter: Matter): DerivedEntry[] {
  const filings = matter.statements.filter(({ isOfficial }) => isOfficial);
  const source = filings.findLast(({ effect }) => effect !== 'repeat' && effect !== 'context');
  const status = matter.status === 'cancelled' || matter.status === 'postponed' ? matter.status : 'scheduled';
  // A proposal's dates are not final, and those of a withdrawal are the ones that it withdraws.
  const hasFinalDate = filings.some(
    ({ stage, facts }) => !isTentative(stage) && stage !== status && listDates(facts).length > 0,
  );
  if (!source || !hasFinalDate) return [];
  return listScheduledDates(matter).map((scheduled) => {
    const { type, date } = scheduled;
    const precedesPostponement =
      type === 'dividend_payment'
        ? !isPaymentPostponed(matter, date)
        : type.endsWith('_cutoff') && date < source.day;
    return {
      ...scheduled,
      status: status === 'postponed' && precedesPostponement ? 'scheduled' : status,
      companyIds: matter.companyIds,
      filings,
      source,
      hasWithdrawnTerms: findUnreadCorrection(filings) !== undefined,
    };
  });
}

function listScheduledDates({ topic, terms }: Matter): ScheduledDate[] {
  if (topic === 'dividend') return [...listCutOffs(terms), ...listPayments(terms)];
  const type = topic === 'board_meeting' ? topic : findTopicDefinition(topic)?.getCalendarType?.(terms);
  const date =
    topic === 'ipo' ? (terms.subscriptionStart ?? terms.subscriptionEnd) : (terms.cutOffDate ?? terms.date);
  return [...(type ? createSingleDate(type, date, terms) : []), ...listLastDays(terms)];
}

function listLastDays(terms: Terms): ScheduledDate[] {
  if (terms.action === 'rights') return createSingleDate('subscription_end', terms.subscriptionEnd, terms);
  const isOffer = terms.action === 'tender_offer' && !terms.hasUnknownTarget;
  return isOffer ? createSingleDate('offer_end', terms.offerEnd, terms) : [];
}

function createSingleDate(type: CalendarEntryType, date: IsoDate | undefined, facts: Terms): ScheduledDate[] {
  return date ? [{ type, date, facts, instalmentIndex: 0, isInstalment: false }] : [];
}

/** Each part of a dividend that has a cut-off of its own is an entry. */
function listCutOffs(terms: Terms): ScheduledDate[] {
  const { cutOffDate: firstCutOff, instalments = [], currency } = terms;
  if (!firstCutOff) return [];
  const groups = Object.entries(groupBy(instalments, ({ cutOffDate }) => cutOffDate ?? firstCutOff));
  if (groups.length < 2) return createSingleDate('dividend_cutoff', firstCutOff, terms);
  return groups.map(([date, group], instalmentIndex) => ({
    type: 'dividend_cutoff',
    date,
    instalmentIndex,
    isInstalment: true,
    facts: {
      ...group[0],
      cutOffDate: date,
      currency,
      perShare: sumBy(group, ({ perShare }) => perShare),
      instalments: group,
    },
  }));
}

function listPayments(terms: Terms): ScheduledDate[] {
  const { instalments = [], currency } = terms;
  const isInstalment = instalments.length > 1;
  return (isInstalment ? instalments : [terms]).flatMap(
    ({ paymentDate, perShare, cutOffDate = terms.cutOffDate }, instalmentIndex) =>
      createSingleDate('dividend_payment', paymentDate, { perShare, currency, cutOffDate }).map(
        (scheduled) => ({
          ...scheduled,
          instalmentIndex,
          isInstalment,
        }),
      ),
  );
}
