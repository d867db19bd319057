import { MAX_USER_STOCKS } from '@egx/rules/limits';
import {
  applyEdits,
  type RefusedEdit,
  type Removal,
  type SequencedEdit,
  type WatchItem,
} from '@egx/rules/watchlist';
import { partition } from 'es-toolkit';
import { lockUser } from '../accounts/users';
import type { Transaction } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import type { Runtime } from '../runtime';
import { listWatchItems, saveWatchItems } from './items';

const MAX_CLIENTS_PER_USER = 100;

export interface SyncResult {
  items: readonly WatchItem[];
  lastSequence: number;
  refusedEdits: RefusedEdit[];
}

interface SyncRequest {
  userId: number;
  clientId: string;
  /** With consecutive sequence numbers. */
  edits: SequencedEdit[];
}

type ClientState = Omit<SyncResult, 'items'> & { removals: readonly Removal[] };

/** Applies the edits that are new for `clientId`. A refused edit is acknowledged too, so it cannot block the outbox. */
export function syncWatchlist({ db, companies, now }: Runtime, request: SyncRequest): Promise<SyncResult> {
  const { userId, edits } = request;
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const client = await getClientState(transaction, request);
    const storedItems = await listWatchItems(transaction, userId);

    // A retry after a lost reply must report the same refusals.
    const repeatedRefusals = client.refusedEdits.filter(({ sequence }) =>
      edits.some((edit) => edit.sequence === sequence),
    );
    const newEdits = selectNewEdits(edits, client.lastSequence);
    if (newEdits.length === 0)
      return { items: storedItems, lastSequence: client.lastSequence, refusedEdits: repeatedRefusals };

    const directory = companies.getDirectory();
    const [knownEdits, unknownEdits] = partition(
      newEdits,
      (edit) => directory.findById(edit.companyId) !== undefined,
    );
    const { items, refusedEdits, removals } = applyEdits(
      storedItems,
      knownEdits,
      MAX_USER_STOCKS,
      client.removals,
    );
    const state = {
      lastSequence: client.lastSequence + newEdits.length,
      refusedEdits: [
        ...repeatedRefusals,
        ...toRefusals(refusedEdits, 'limit'),
        ...toRefusals(unknownEdits, 'unknown_company'),
      ],
    };
    await saveWatchItems(transaction, userId, storedItems, items);
    if (client.lastSequence === 0) await evictOldestClients(transaction, userId);
    await saveClientState(transaction, request, { ...state, removals }, now());
    return { items, ...state };
  });
}

function selectNewEdits(edits: SequencedEdit[], lastSequence: number): SequencedEdit[] {
  const newEdits = edits.filter((edit) => edit.sequence > lastSequence);
  const [firstEdit] = newEdits;
  if (firstEdit && firstEdit.sequence !== lastSequence + 1) {
    const message = `Expected sequence ${lastSequence + 1}, received ${firstEdit.sequence}`;
    throw new ApiError('SEQUENCE_GAP', message, { lastSequence });
  }
  return newEdits;
}

function toRefusals(edits: SequencedEdit[], reason: RefusedEdit['reason']): RefusedEdit[] {
  return edits.map(({ sequence, companyId }) => ({ sequence, companyId, reason }));
}

async function getClientState(
  transaction: Transaction,
  { userId, clientId }: SyncRequest,
): Promise<ClientState> {
  const state = await transaction
    .selectFrom('watchlistClients')
    .select(['lastSequence', 'refusedEdits', 'removals'])
    .where('userId', '=', userId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  return state ?? { lastSequence: 0, refusedEdits: [], removals: [] };
}

async function saveClientState(
  transaction: Transaction,
  { userId, clientId }: SyncRequest,
  { lastSequence, refusedEdits, removals }: ClientState,
  updatedAt: Date,
): Promise<void> {
  const changes = {
    lastSequence,
    refusedEdits: JSON.stringify(refusedEdits),
    removals: JSON.stringify(removals),
    updatedAt,
  };
  await transaction
    .insertInto('watchlistClients')
    .values({ userId, clientId, ...changes })
    .onConflict((conflict) => conflict.columns(['userId', 'clientId']).doUpdateSet(changes))
    .execute();
}

async function evictOldestClients(transaction: Transaction, userId: number): Promise<void> {
  const excessClients = transaction
    .selectFrom('watchlistClients')
    .select('clientId')
    .where('userId', '=', userId)
    .orderBy('updatedAt', 'desc')
    .offset(MAX_CLIENTS_PER_USER - 1);
  await transaction
    .deleteFrom('watchlistClients')
    .where('userId', '=', userId)
    .where('clientId', 'in', excessClients)
    .execute();
}
