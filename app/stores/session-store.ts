import { getTokenFamily, type Role, type UserSettings } from '@egx/rules/accounts';
import { isEqual } from 'es-toolkit';
import { createPersistedStore } from '../device/persisted-store';

/** Keeps the stored value below 2 KB, which some iOS versions require. */
const MAX_PENDING_REVOCATIONS = 10;

export interface Viewer extends UserSettings {
  id: string;
  email: string;
  role: Role;
}

export interface Session {
  accessToken: string;
  refreshToken: string;
  viewer: Viewer;
}

interface ExpiredUser extends Pick<Viewer, 'id' | 'email'> {
  /** It grants no access, and identifies the account to `isAccountDeleted`. Release 1.0.0 did not keep it. */
  accessToken?: string;
}

interface SessionState {
  session: Session | null;
  /** The user whose session the server ended. Their watchlist stays locked until a sign-in, sign-out or deletion. */
  expiredUser: ExpiredUser | null;
  /** The token families of sessions that the server has yet to end. A family grants no access. */
  pendingRevocations: string[];
}

export const useSession = createPersistedStore<SessionState>({
  name: 'session',
  version: 1,
  isSecure: true,
  initialState: { session: null, expiredUser: null, pendingRevocations: [] },
});

const signOutListeners = new Set<() => void>();

/** The signed-in user as last seen on the server, or null for a guest. Available offline. */
export function useViewer(): Viewer | null {
  return useSession(({ session }) => session?.viewer ?? null);
}

export function useIsEditor(): boolean {
  return useViewer()?.role === 'editor';
}

export function getViewer(): Viewer | null {
  return getSession()?.viewer ?? null;
}

export function getSession(): Session | null {
  return useSession.getState().session;
}

/**
 * Registers a function that erases a feature's data of the user, at sign-out and when the server ends the session.
 * Call it from a module that loads at start.
 */
export function onSignOut(eraseUserData: () => void): void {
  signOutListeners.add(eraseUserData);
}

export function startSession(session: Session): void {
  const previousViewer = getViewer();
  if (previousViewer && previousViewer.id !== session.viewer.id) signOut();
  useSession.setState({ session, expiredUser: null });
}

/** Ignores a late response for a user who is no longer signed in. */
export function saveViewer(viewer: Viewer): void {
  const session = getSession();
  if (session?.viewer.id !== viewer.id || isEqual(session.viewer, viewer)) return;
  useSession.setState({ session: { ...session, viewer } });
}

/** Requires a new sign-in, and erases the user's data except the watchlist that `startWatchlistLock` keeps. */
export function expireSession(): void {
  const session = getSession();
  if (!session) return;
  const { viewer, accessToken } = session;
  useSession.setState({ session: null, expiredUser: { id: viewer.id, email: viewer.email, accessToken } });
  runSignOutListeners();
}

/** Erases what `expireSession` kept. What was added as a guest since then stays. */
export function eraseExpiredUser(): void {
  useSession.setState({ expiredUser: null });
}

/** Erases the user's data at once, also offline. `startAccountSync` then ends the session on the server. */
export function signOut(): void {
  const { session, pendingRevocations } = useSession.getState();
  const families = session
    ? [...pendingRevocations, getTokenFamily(session.refreshToken)]
    : pendingRevocations;
  useSession.setState({
    session: null,
    expiredUser: null,
    pendingRevocations: families.slice(-MAX_PENDING_REVOCATIONS),
  });
  runSignOutListeners();
}

function runSignOutListeners(): void {
  for (const eraseUserData of signOutListeners) {
    // A native call such as a file's deletion throws synchronously, and must not keep other data from being erased.
    try {
      eraseUserData();
    } catch (error) {
      console.warn('An onSignOut listener failed', error);
    }
  }
}
