import { usePathname } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useClient } from 'urql';
import { endRefreshDeferral, useRefreshDeferral } from '../../device/refresh-deferral';
import { useServices } from '../../services';
import { useViewer } from '../../stores/session-store';
import { startDeviceSync } from './device-sync';
import { deferRefreshesForAlert, openAlert } from './open-alert';
import { OptInSheet } from './opt-in-sheet';

/** Registers the phone, routes taps and offers alerts. It must mount with the root navigator, which taps need. */
export function AlertsHost(): ReactNode {
  const client = useClient();
  const { notifications } = useServices();
  const viewer = useViewer();
  useEffect(() => startDeviceSync(client, notifications), [client, notifications]);
  useEffect(
    () =>
      notifications.onTap((data) => {
        deferRefreshesForAlert(data);
        openAlert(client, data);
      }),
    [client, notifications],
  );
  useDeferralEndOnNavigation();
  return viewer && <OptInSheet viewer={viewer} />;
}

function useDeferralEndOnNavigation(): void {
  const pathname = usePathname();
  const previousPathname = useRef(pathname);
  useEffect(() => {
    if (pathname === previousPathname.current) return;
    previousPathname.current = pathname;
    if (pathname !== useRefreshDeferral.getState().pathname) endRefreshDeferral();
  }, [pathname]);
}
