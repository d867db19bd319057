import { LANGUAGES } from '@egx/rules/language';
import { getMarketDay } from '@egx/rules/market-time';
import { omit, pick } from 'es-toolkit';
import { createFingerprint } from '../events/joining/fingerprint';
import { joinItems, type FingerprintedItem } from '../events/joining/join-items';
import type { EventRow } from '../events/tables';
import { runEventTransaction } from '../events/write-lock';
import type { StoredItem } from '../model/event';
import type { SourceItem } from '../model/source-item';
import { applyEventMerge } from '../pipeline/merge';
import { refreshEvents } from '../pipeline/pipeline';
import type { Transaction } from '../platform/db/database';
import { computeDigest } from '../platform/digest';
import { ApiError } from '../platform/errors';
import { clearUndoHistory, listChanges, listHistory, logAction } from '../review/action-log';
import { saveOverrides } from '../review/overrides';
import type { Runtime } from '../runtime';
import { parseItemRecord } from '../sources/records';
import { getEvent } from './run-action';
import { readStatement, type Statement } from './statements';

interface StatementRequest {
  runtime: Runtime;
  editorId: number;
  /** The version of the event whose earlier entry the editor has chosen to replace. */
  replacedVersion: number | null | undefined;
}

/**
 * Stores `statement` as source items, then joins, scores and publishes them like a feed's. Returns their event,
 * which is an existing one when the press has reported the statement already.
 */
export function addManualEvent(request: StatementRequest, statement: Statement): Promise<EventRow> {
  const { runtime, editorId } = request;
  const editedAt = runtime.now();
  const directory = runtime.companies.getDirectory();
  return runEventTransaction(runtime.db, async (transaction) => {
    const items: FingerprintedItem[] = [];
    for (const sourceItem of createItems(statement, editedAt)) {
      const item = await storeItem(transaction, sourceItem, editedAt);
      const storedItem = { ...item, reading: readStatement(statement, item, directory) };
      const fingerprint = createFingerprint(storedItem, storedItem.reading, directory);
      items.push({ ...storedItem, fingerprint, receivedAt: editedAt, readerVersion: null, isPending: true });
    }
    await discardPreviousEntry(transaction, request, items);
    // The items' own event is the first of the list.
    const changedEventIds = await joinItems(transaction, items, applyEventMerge);
    await refreshEvents(transaction, runtime, changedEventIds, { editedAt });

    const event = await getEvent(transaction, changedEventIds[0] ?? '');
    const changes = listChanges({}, { titleAr: event.titleAr, source: statement.url });
    await logAction(transaction, {
      editorId,
      eventId: event.id,
      type: 'add_event',
      changes,
      createdAt: editedAt,
    });
    return event;
  });
}

/** Removes what an earlier entry of the statement has left: a language that `items` lack, and edits of its facts. */
async function discardPreviousEntry(
  transaction: Transaction,
  request: StatementRequest,
  items: StoredItem[],
): Promise<void> {
  const [item] = items;
  if (!item?.eventId) return;
  const event = await getEvent(transaction, item.eventId);
  if (event.status !== 'hidden') await assertReplaceable(transaction, request, event);
  await transaction
    .deleteFrom('sourceItems')
    .where('publisher', '=', item.publisher)
    .where('sourceId', '=', item.sourceId)
    .where(
      'id',
      'not in',
      items.map(({ id }) => id),
    )
    .execute();
  await saveOverrides(transaction, event.id, omit(event.overrides, ['companyIds', 'corrections', 'text']));
  await clearUndoHistory(transaction, event.id);
}

/** Throws `VERSION_CONFLICT` if the event's last action is another editor's and `replacedVersion` is not current. */
async function assertReplaceable(
  transaction: Transaction,
  { editorId, replacedVersion }: StatementRequest,
  event: EventRow,
): Promise<void> {
  const [lastAction] = await listHistory(transaction, 'eventId', event.id);
  if (lastAction?.editorId === editorId || event.version === replacedVersion) return;
  throw new ApiError(
    'VERSION_CONFLICT',
    `replacedVersion must be ${event.version} to replace event ${event.id}`,
    {
      currentEvent: pick(event, ['version', 'titleAr', 'titleEn']),
    },
  );
}

/** The source id covers the day, the title and the subject company, so entering a statement again corrects it. */
function createItems({ origin, url, title, body, companyIds }: Statement, publishedAt: Date): SourceItem[] {
  const identity = [getMarketDay(publishedAt), title.ar, ...companyIds.slice(0, 1)];
  const sourceId = `manual:${computeDigest(JSON.stringify(identity))}`;
  const kind = origin === 'press' ? 'news' : 'disclosure';
  const sourceName = origin === 'press' ? new URL(url).hostname : origin;
  return LANGUAGES.filter((lang) => title[lang]).map((lang) =>
    parseItemRecord(
      {
        kind,
        sourceId,
        lang,
        url,
        title: title[lang],
        body: body[lang],
        publishedAt: publishedAt.toISOString(),
      },
      sourceName,
    ),
  );
}

function storeItem(
  transaction: Transaction,
  item: SourceItem,
  receivedAt: Date,
): Promise<Omit<StoredItem, 'reading'>> {
  const { title, body, url } = item;
  return transaction
    .insertInto('sourceItems')
    .values({ ...item, attachments: JSON.stringify(item.attachments), receivedAt, isBackfill: false })
    .onConflict((conflict) =>
      conflict.columns(['publisher', 'sourceId', 'lang']).doUpdateSet({ title, body, url }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
