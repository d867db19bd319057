import type { CalendarEntryType } from '@egx/rules/calendar';
import type { FactValues } from '@egx/rules/corrections';
import type { Stage, Topic } from '@egx/rules/events';
import { listFactFields, type FactName } from '@egx/rules/fact-fields';
import { isEqual, isSubset, pick } from 'es-toolkit';
import type { CalendarEntryRow, EntryContent } from '../calendar/tables';
import { getAction } from '../events/corrections';
import { getFactValues } from '../events/fact-values';
import { getReportedReading } from '../events/matters/development';
import type { Reading } from '../model/reading';
import type { Transaction } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { prepareCorrection, type CorrectionInput } from './corrections';
import { getEvent, saveAction, type EditorContext } from './run-action';

const SCHEDULE_COLUMNS = ['status', 'date', 'endDate', 'time'] as const;
const TEXT_COLUMNS = ['titleAr', 'titleEn', 'detailsAr', 'detailsEn'] as const;
const NO_DETAILS = { summaryAr: null, summaryEn: null, detailsAr: null, detailsEn: null };

/** The action and the fact that the date of an entry comes from. */
const ENTRY_SOURCES: Record<CalendarEntryType, [Topic, FactName] | null> = {
  dividend_cutoff: ['dividend', 'cutOffDate'],
  dividend_payment: ['dividend', 'paymentDate'],
  bonus_cutoff: ['capital', 'cutOffDate'],
  rights_cutoff: ['capital', 'cutOffDate'],
  subscription_end: ['capital', 'subscriptionEnd'],
  offer_end: ['deal', 'offerEnd'],
  agm: ['assembly', 'date'],
  board_meeting: ['routine', 'date'],
  ipo: ['ipo', 'subscriptionStart'],
  rate_decision: null,
};

/**
 * Corrects the last filing of `entry` to the schedule and status of `content`, so that every surface has them.
 * Returns the newly composed text of the entry, for the fields that `content` leaves as they were.
 */
export async function correctEntrySource(
  transaction: Transaction,
  editor: EditorContext,
  entry: CalendarEntryRow,
  content: EntryContent,
): Promise<Partial<EntryContent>> {
  if (content.type !== entry.type || !isSubset(content.companyIds, entry.companyIds))
    throw new ApiError('INVALID_INPUT', `The type and company of entry ${entry.id} follow its event`, {
      field: 'input',
    });
  if (isEqual(pick(content, SCHEDULE_COLUMNS), pick(entry, SCHEDULE_COLUMNS))) return {};

  const event = await getEvent(transaction, entry.noticeIds.at(-1) ?? '');
  const correction = createEntryCorrection(getReportedReading(event), entry, content);
  const { overrides } = await prepareCorrection(transaction, editor.runtime, event, correction);
  await saveAction(transaction, editor, { type: 'correct_facts', previous: event, overrides });
  await keepEntryListed(transaction, entry.id);
  const row = await transaction
    .selectFrom('calendarEntries')
    .select(TEXT_COLUMNS)
    .where('id', '=', entry.id)
    .executeTakeFirstOrThrow();
  return pick(
    row,
    TEXT_COLUMNS.filter((column) => content[column] === entry[column]),
  );
}

/** An action whose only filing is cancelled or postponed gives no entry. It stays as a manual one, with that status. */
async function keepEntryListed(transaction: Transaction, entryId: string): Promise<void> {
  await transaction
    .updateTable('calendarEntries')
    .set({ isWithdrawn: false, lastFiledAt: null, derivedDigest: null, ...NO_DETAILS })
    .where('id', '=', entryId)
    .where('isWithdrawn', '=', true)
    .execute();
}

function createEntryCorrection(
  reading: Reading,
  entry: CalendarEntryRow,
  content: EntryContent,
): CorrectionInput {
  const [topic, fact] = ENTRY_SOURCES[entry.type] ?? [];
  if (!topic || !fact) throw new Error(`An entry of type ${entry.type} is never derived from an event`);
  const values = getFactValues(getAction(reading, topic));
  const { name = fact } =
    listFactFields(topic).find((field) => field.fact === fact && values[field.name] === entry.date) ?? {};
  return {
    otherAction: reading.otherActions?.some((action) => action.topic === topic) ? topic : null,
    topic,
    stage: getStage(entry, content),
    values: getScheduleValues(name, values, content),
  };
}

/** Returns null when the filing keeps its stage. */
function getStage(entry: CalendarEntryRow, { status }: EntryContent): Stage | null {
  if (status !== 'scheduled') return status;
  // With another date than the earlier filings, only a correction is sure to stay in their matter.
  if (entry.noticeIds.length > 1) return 'correction';
  return entry.status === 'scheduled' ? null : 'declared';
}

function getScheduleValues(
  name: string,
  values: FactValues,
  { type, status, date, endDate, time }: EntryContent,
): FactValues {
  // The date of a postponed assembly would be read as its new one.
  if (type === 'agm') return status === 'postponed' ? { date: null, time: null } : { date, time };
  if (type === 'ipo') {
    if (endDate > date) return { subscriptionStart: date, subscriptionEnd: endDate };
    return values.subscriptionStart
      ? { subscriptionStart: date, subscriptionEnd: null }
      : { subscriptionEnd: date };
  }
  if (!name.endsWith('cutOffDate') || values[name] === date) return { [name]: date };

  // A moved cut-off voids its ex-date, and a payment date that it has passed.
  const paymentName = name.replace('cutOffDate', 'paymentDate');
  const isPaymentPassed = (values[paymentName] ?? date) < date;
  return {
    [name]: date,
    [name.replace('cutOffDate', 'exDate')]: null,
    ...(isPaymentPassed && { [paymentName]: null }),
  };
}
