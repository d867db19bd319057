import { isStoreAbsent } from '../../device/persisted-store';
import { signOut, useSession } from '../../stores/session-store';
import { saveChallenge } from './saved-challenge';

/**
 * Signs out the user of an uninstalled app, whose keychain items iOS keeps. AsyncStorage is deleted with the app, and
 * nobody can sign in before onboarding has saved a step there. Call it after the stores are restored.
 */
export async function signOutPreviousInstallation(): Promise<void> {
  if (!(await isStoreAbsent('onboarding'))) return;
  saveChallenge(null);
  const { session, expiredUser } = useSession.getState();
  if (session ?? expiredUser) signOut();
}
