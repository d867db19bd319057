import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { applyEdits, MAX_EDITS_PER_REQUEST, type WatchlistEdit } from '@egx/rules/watchlist';
import { isEqual, pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { Client } from 'urql';
import { getErrorCode } from '../../api/errors';
import { graphql, type ResultOf } from '../../api/graphql';
import { getResultData } from '../../api/requests';
import { showStockLimitSheet } from '../../components/watchlist/stock-limit-sheet';
import { getViewer } from '../../stores/session-store';
import { clearWatchlist, useWatchlist, type Outbox } from '../../stores/watchlist-store';

const SyncWatchlistMutation = graphql(`
  mutation SyncWatchlist($clientId: ID!, $edits: [WatchlistEditInput!]!) {
    syncWatchlist(clientId: $clientId, edits: $edits) {
      lastSequence
      items {
        companyId
        isOwned
        alertLevel
        lastReadAt
      }
      refusedEdits {
        companyId
        reason
      }
    }
  }
`);

type SyncResponse = ResultOf<typeof SyncWatchlistMutation>['syncWatchlist'];

/**
 * Sends the oldest queued edits, and takes the edits of the user's other phones from the response.
 * Rejects, with the outbox unchanged, if no valid response arrives. Calls must not overlap.
 */
export async function syncWatchlist(client: Client): Promise<void> {
  const viewer = getViewer();
  if (!viewer) return;

  const { clientId, acknowledgedSequence, edits } = openOutbox(viewer.id);
  const batch = edits
    .slice(0, MAX_EDITS_PER_REQUEST)
    .map((edit, index) => ({ ...edit, sequence: acknowledgedSequence + index + 1 }));
  const result = await client.mutation(SyncWatchlistMutation, { clientId, edits: batch });

  // The user may have edited the list or signed out meanwhile.
  const { outbox } = useWatchlist.getState();
  if (outbox?.clientId !== clientId) return;

  const response = getErrorCode(result.error) === 'SEQUENCE_GAP' ? null : getResultData(result).syncWatchlist;
  if (response?.lastSequence === acknowledgedSequence + batch.length) {
    applyResponse(outbox, response);
  } else {
    // The numbering differs after the database or the phone is restored from a backup.
    useWatchlist.setState({ outbox: createOutbox(viewer.id, outbox.edits) });
  }
}

/** Returns the outbox of `userId`. A new one merges a guest's list, and discards another user's. */
function openOutbox(userId: string): Outbox {
  const previousOutbox = useWatchlist.getState().outbox;
  if (previousOutbox?.userId === userId) return previousOutbox;
  if (previousOutbox) clearWatchlist();

  const guestEdits = useWatchlist.getState().items.map((item): WatchlistEdit => ({ type: 'add', ...item }));
  const outbox = createOutbox(userId, guestEdits);
  useWatchlist.setState({ outbox });
  return outbox;
}

function createOutbox(userId: string, edits: WatchlistEdit[]): Outbox {
  return { userId, clientId: randomUUID(), acknowledgedSequence: 0, edits };
}

function applyResponse(outbox: Outbox, response: SyncResponse): void {
  const edits = outbox.edits.slice(response.lastSequence - outbox.acknowledgedSequence);
  // Undo sends an item back as an edit, whose input type has no `__typename`.
  const serverItems = response.items.map((item) =>
    pick(item, ['companyId', 'isOwned', 'alertLevel', 'lastReadAt']),
  );
  const { items } = applyEdits(serverItems, edits, MAX_USER_STOCKS);
  useWatchlist.setState((state) => ({
    items: isEqual(items, state.items) ? state.items : items,
    outbox: { ...outbox, acknowledgedSequence: response.lastSequence, edits },
  }));

  const refusedEdits = response.refusedEdits.filter((edit) => edit.reason === 'limit');
  if (refusedEdits.length > 0) showStockLimitSheet(refusedEdits.map((edit) => edit.companyId));
}
