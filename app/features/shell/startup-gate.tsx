import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { waitForPersistedStores } from '../../device/persisted-store';
import { FONT_SOURCES } from '../../ui/fonts';
import { startWatchlistLock } from '../account/locked-watchlist';
import { signOutPreviousInstallation } from '../account/previous-installation';
// Routes load lazily, so their stores are imported here to be restored before the first screen.
import '../account/saved-challenge';
import '../alerts/opt-in-store';
import '../../components/calendar/calendar-query';
import '../feed/briefing/briefing-store';
import '../market/market-query';
import '../offline/sync';
import '../../stores/onboarding-store';
import '../../stores/preferences';

/** Keeps the splash screen up until the fonts and the stored state are loaded. It waits for no API request. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const lockStart = waitForPersistedStores().then(signOutPreviousInstallation).then(startWatchlistLock);
    // A font that fails to load falls back to the system font.
    void Promise.allSettled([loadAsync(FONT_SOURCES), lockStart]).then(() => setIsReady(true));
    return () => void lockStart.then((stopLock) => stopLock());
  }, []);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady ? children : null;
}
