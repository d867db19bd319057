import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useClient } from 'urql';
import { refetchActiveQueries } from '../../api/offline-exchanges';
import { useResumeEffect } from '../../device/connectivity';
import { ScreenBannerContext } from '../../ui/screen';
import { OfflineBanner } from './offline-banner';
import { startOfflineSync } from './sync';
import { useServerProbe } from './use-server-probe';

const BANNER = <OfflineBanner />;

/** Keeps the screens and the saved data up to date, and shows the offline banner on every screen. */
export function OfflineProvider({ children }: PropsWithChildren): ReactNode {
  const client = useClient();
  useServerProbe();
  useEffect(() => startOfflineSync(client), [client]);
  useResumeEffect(() => refetchActiveQueries(client));
  return <ScreenBannerContext value={BANNER}>{children}</ScreenBannerContext>;
}
