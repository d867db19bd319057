import { useLingui } from '@lingui/react/macro';
import { useSegments } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services';
import type { Viewer } from '../../stores/session-store';
import { useWatchItems } from '../../stores/watchlist-store';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { refreshPermission, useDeviceStatus } from './device-status';
import { closeOptInSheet, useOptInHistory, useOptInRequest } from './opt-in-store';
import { RateAlertsRow } from './rate-alerts-row';
import { useAlertSettings } from './use-alert-settings';

/** Explains alerts before the system dialog. It opens by itself once per phone, and after that only on request. */
export function OptInSheet({ viewer }: { viewer: Viewer }): ReactNode {
  const { t } = useLingui();
  const { notifications } = useServices();
  const { isRequested } = useOptInRequest();
  const isDue = useIsOptInDue();
  // Android 12 and earlier grant the permission at installation.
  const isGranted = useDeviceStatus(({ permission }) => permission === 'granted');
  const { saveSettings } = useAlertSettings(viewer);
  const [selectedRateAlerts, setSelectedRateAlerts] = useState<boolean | null>(null);

  function closeSheet(): void {
    closeOptInSheet();
    setSelectedRateAlerts(null);
  }

  async function enableAlerts(): Promise<void> {
    closeSheet();
    if (selectedRateAlerts !== null) saveSettings({ rateAlerts: selectedRateAlerts });
    if (isGranted) return;
    await notifications.requestPermission();
    await refreshPermission(notifications);
  }

  return (
    <Sheet
      title={isGranted ? t`Alerts are on` : t`Get alerts for your stocks?`}
      isOpen={isRequested || isDue}
      onClose={closeSheet}
    >
      <Text color="muted">
        {t`We alert you only to important official news about the stocks that you follow, such as a tender offer or a trading halt, and once for each event. You can change this in Settings.`}
      </Text>
      <ListCard>
        <RateAlertsRow isOn={selectedRateAlerts ?? viewer.rateAlerts} onChange={setSelectedRateAlerts} />
      </ListCard>
      {isGranted ? (
        <Button label={t`OK`} onPress={() => void enableAlerts()} />
      ) : (
        <>
          <Button icon={Bell} label={t`Turn on alerts`} onPress={() => void enableAlerts()} />
          <Button variant="plain" label={t`Not now`} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}

function useIsOptInDue(): boolean {
  const { isAnswered } = useOptInHistory();
  const { permission } = useDeviceStatus();
  const hasStocks = useWatchItems().length > 0;
  // On a pushed screen, the sheet would interrupt signing in or picking stocks.
  const isOnTab = useSegments()[0] === '(tabs)';
  return !isAnswered && hasStocks && isOnTab && (permission === 'requestable' || permission === 'granted');
}
