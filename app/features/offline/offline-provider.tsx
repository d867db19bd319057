import { t } from '@lingui/core/macro';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useClient } from 'urql';
import { refetchActiveQueries } from '../../api/offline-exchanges';
import { useIsOffline, useResumeEffect } from '../../device/connectivity';
import { ScreenBannerContext } from '../../ui/screen';
import { OfflineBanner } from './offline-banner';
import { startOfflineSync } from './sync';
import { useServerProbe } from './use-server-probe';

const BANNER = <OfflineBanner />;

/** Keeps the screens and the saved data up to date, and shows the offline banner on every screen. */
export function OfflineProvider({ children }: PropsWithChildren): ReactNode {
  const client = useClient();
  const isOffline = useIsOffline();
  useServerProbe();
  useEffect(() => startOfflineSync(client), [client]);
  useResumeEffect(() => refetchActiveQueries(client));

  // Every mounted screen has its own banner, so a live region there would announce it several times.
  useEffect(() => {
    if (isOffline) AccessibilityInfo.announceForAccessibility(t`Offline`);
  }, [isOffline]);

  return <ScreenBannerContext value={BANNER}>{children}</ScreenBannerContext>;
}
