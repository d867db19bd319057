import { useEffect, type ReactNode } from 'react';
import { useClient } from 'urql';
import { useServices } from '../../services';
import { useViewer } from '../../stores/session-store';
import { startDeviceSync } from './device-sync';
import { openAlert } from './open-alert';
import { OptInSheet } from './opt-in-sheet';

/** Registers the phone, routes taps and offers alerts. It must mount with the root navigator, which taps need. */
export function AlertsHost(): ReactNode {
  const client = useClient();
  const { notifications } = useServices();
  const viewer = useViewer();
  useEffect(() => startDeviceSync(client, notifications), [client, notifications]);
  useEffect(() => notifications.onTap((data) => openAlert(client, data)), [client, notifications]);
  return viewer && <OptInSheet viewer={viewer} />;
}
