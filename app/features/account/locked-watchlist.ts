import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { applyEdits, type WatchlistEdit } from '@egx/rules/watchlist';
import { isUndefined, omitBy } from 'es-toolkit';
import type { ExtractState } from 'zustand';
import { createPersistedStore } from '../../device/persisted-store';
import { getViewer, useSession } from '../../stores/session-store';
import { clearWatchlist, useWatchlist } from '../../stores/watchlist-store';

/** The items, share counts and outbox of a user who has no session. No screen shows them. */
interface LockedWatchlist {
  userId: string;
  watchlist: ExtractState<typeof useWatchlist>;
}

const useLockedWatchlist = createPersistedStore<{ locked: LockedWatchlist | null }>({
  name: 'locked-watchlist',
  version: 1,
  initialState: { locked: null },
});

export function useHasLockedEdits(): boolean {
  return useLockedWatchlist(({ locked }) => Boolean(locked?.watchlist.outbox?.edits.length));
}

/**
 * Locks the watchlist when the server ends the session, and unlocks it when the same user signs in, until the
 * returned function is called. Call it after the stores are restored and before the first screen.
 */
export function startWatchlistLock(): () => void {
  // The session and the watchlist are stored apart, so a backup or a killed process can leave them inconsistent.
  const viewer = getViewer();
  const { outbox } = useWatchlist.getState();
  if (viewer) unlockWatchlist(viewer.id);
  else if (outbox) lockWatchlist(outbox.userId);

  return useSession.subscribe(({ session, expiredUser }, previous) => {
    if (expiredUser) {
      if (!previous.expiredUser) lockWatchlist(expiredUser.id);
    } else if (previous.expiredUser && previous.expiredUser.email !== session?.viewer.email) {
      // A sign-out, or another address. After a database restore, that address can have the same user id.
      eraseLockedWatchlist();
    } else if (session) {
      unlockWatchlist(session.viewer.id);
    }
  });
}

function lockWatchlist(userId: string): void {
  useLockedWatchlist.setState({ locked: { userId, watchlist: useWatchlist.getState() } });
  clearWatchlist();
}

/** Erases a locked watchlist that belongs to a user other than `userId`. */
function unlockWatchlist(userId: string): void {
  const { locked } = useLockedWatchlist.getState();
  if (!locked) return;
  if (locked.userId === userId) restoreWatchlist(locked.watchlist);
  eraseLockedWatchlist();
}

/** Keeps the stocks and share counts that were entered as a guest since the lock. */
function restoreWatchlist({
  items,
  shareCounts,
  shareCountDays,
  outbox,
}: LockedWatchlist['watchlist']): void {
  const guestWatchlist = useWatchlist.getState();
  const guestEdits = guestWatchlist.items.map((item): WatchlistEdit => ({ type: 'add', ...item }));
  useWatchlist.setState({
    items: applyEdits(items, guestEdits, MAX_USER_STOCKS).items,
    shareCounts: { ...shareCounts, ...omitBy(guestWatchlist.shareCounts, isUndefined) },
    shareCountDays: { ...shareCountDays, ...omitBy(guestWatchlist.shareCountDays, isUndefined) },
    outbox: outbox && { ...outbox, edits: [...outbox.edits, ...guestEdits] },
  });
}

function eraseLockedWatchlist(): void {
  useLockedWatchlist.setState({ locked: null });
}
