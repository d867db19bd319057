import { pick } from 'es-toolkit';
import { createPersistedStore } from '../../device/persisted-store';
import type { Challenge } from './challenge';

const SAVED_FIELDS = ['flow', 'email', 'challengeId', 'codeLength', 'codeVerifier', 'expiresAtMs'] as const;

/** Android can end the app's process while the user reads the code in the mail app. */
const useSavedChallenge = createPersistedStore<{ challenge: Challenge | null }>({
  name: 'challenge',
  version: 1,
  isSecure: true,
  initialState: { challenge: null },
});

/** Stores `challenge` without its password. Null erases the stored one. */
export function saveChallenge(challenge: Challenge | null): void {
  useSavedChallenge.setState({ challenge: challenge && pick(challenge, SAVED_FIELDS) });
}

/** Returns null for an expired challenge. */
export function getSavedChallenge(): Challenge | null {
  const { challenge } = useSavedChallenge.getState();
  return challenge && challenge.expiresAtMs > Date.now() ? challenge : null;
}
