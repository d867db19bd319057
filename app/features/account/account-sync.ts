import { getCalendars } from 'expo-localization';
import type { Client } from 'urql';
import { getErrorCode } from '../../api/errors';
import { graphql } from '../../api/graphql';
import { runMutation } from '../../api/requests';
import { startSyncTask } from '../../api/sync-task';
import { usePreferences } from '../../stores/preferences';
import { getViewer, useSession } from '../../stores/session-store';
import { reloadViewer, updateSettings } from '../../stores/viewer';
import { useWatchlist } from '../../stores/watchlist-store';
import { syncWatchlist } from '../watchlist/outbox';

const SignOutMutation = graphql(`
  mutation SignOut($refreshToken: String!) {
    signOut(refreshToken: $refreshToken)
  }
`);

/** Synchronises the watchlist, viewer and revocations until the returned function is called. */
export function startAccountSync(client: Client): () => void {
  const watchlistTask = startSyncTask(() => syncWatchlist(client));
  let syncedLanguage = usePreferences.getState().language;
  const viewerTask = startSyncTask(async () => {
    const { language } = usePreferences.getState();
    // The account's language is that of its mail. Only a choice changes it, and not a sign-in on another phone.
    if (language !== syncedLanguage && getViewer()) await updateSettings(client, { lang: language });
    syncedLanguage = language;
    await syncViewer(client);
  });
  const revocationTask = startSyncTask(() => revokeSessions(client));

  const stopFunctions = [
    watchlistTask.stop,
    viewerTask.stop,
    revocationTask.stop,
    useWatchlist.subscribe(({ outbox }, previous) => {
      if (outbox !== previous.outbox && outbox?.edits.length) watchlistTask.requestRun();
    }),
    usePreferences.subscribe(({ language }, previous) => {
      if (language !== previous.language) viewerTask.requestRun();
    }),
    useSession.subscribe(({ session }, previous) => {
      if (session?.viewer.id === previous.session?.viewer.id) return;
      for (const task of [watchlistTask, viewerTask, revocationTask]) task.requestRun();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** The time zone of quiet hours follows the phone that was used last. */
async function syncViewer(client: Client): Promise<void> {
  if (getViewer()) await reloadViewer(client);
  const viewer = getViewer();
  if (!viewer) return;

  const { timeZone } = getCalendars()[0];
  if (!timeZone || timeZone === viewer.timeZone) return;
  try {
    await updateSettings(client, { timeZone });
  } catch (error) {
    // A time zone that the server rejects is not retried.
    if (getErrorCode(error) !== 'INVALID_INPUT') throw error;
  }
}

async function revokeSessions(client: Client): Promise<void> {
  for (const family of useSession.getState().pendingRevocations) {
    await runMutation(client, SignOutMutation, { refreshToken: family });
    useSession.setState(({ pendingRevocations }) => ({
      pendingRevocations: pendingRevocations.filter((pendingFamily) => pendingFamily !== family),
    }));
  }
}
