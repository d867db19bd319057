import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Notifications } from '../../device/notifications/notifications';
import { waitForPersistedStores } from '../../device/persisted-store';
import { FONT_SOURCES } from '../../ui/fonts';
import { startWatchlistLock } from '../account/locked-watchlist';
import { signOutPreviousInstallation } from '../account/previous-installation';
import { deferRefreshesForAlert } from '../alerts/open-alert';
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
export function StartupGate({
  notifications,
  children,
}: PropsWithChildren<{ notifications: Notifications }>): ReactNode {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const lockStart = waitForPersistedStores().then(signOutPreviousInstallation).then(startWatchlistLock);
    // A font that fails to load falls back to the system font.
    void Promise.allSettled([loadAsync(FONT_SOURCES), lockStart]).then(() => {
      // Before the first render, which would start the queries of the feed below the alert's screen.
      const pendingTap = notifications.getPendingTap();
      if (pendingTap) deferRefreshesForAlert(pendingTap);
      setIsReady(true);
    });
    return () => void lockStart.then((stopLock) => stopLock());
  }, [notifications]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady ? children : null;
}
