import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { openSignIn } from '../../../navigation/open-sign-in';
import { useViewer, type Viewer } from '../../../stores/session-store';
import { ListCard } from '../../../ui/card';
import { ChoiceRow } from '../../../ui/choice-row';
import { ListRow } from '../../../ui/list-row';
import { SectionHeading } from '../../../ui/screen';
import { SwitchRow } from '../../../ui/switch';
import { DeviceNotice } from '../device-notice';
import { RateAlertsRow } from '../rate-alerts-row';
import { useAlertSettings } from '../use-alert-settings';
import { QuietHoursRow } from './quiet-hours-row';

export function AlertsSection(): ReactNode {
  const { t } = useLingui();
  const viewer = useViewer();
  return (
    <>
      <SectionHeading>{t`Alerts`}</SectionHeading>
      {viewer ? (
        <>
          <DeviceNotice />
          <AlertSettingsCard viewer={viewer} />
        </>
      ) : (
        <ListCard>
          <ListRow
            icon={Bell}
            title={t`Alerts need an account`}
            subtitle={t`Hear of important events even when the app is closed`}
            onPress={openSignIn}
          />
        </ListCard>
      )}
    </>
  );
}

function AlertSettingsCard({ viewer }: { viewer: Viewer }): ReactNode {
  const { t } = useLingui();
  const { settings, saveSettings } = useAlertSettings(viewer);
  return (
    <ListCard>
      <ChoiceRow
        icon={Bell}
        label={t`Alert threshold`}
        subtitle={
          settings.alertThreshold === 5
            ? t`Only the biggest events, such as a tender offer or a delisting`
            : t`Important events, such as a trading halt, bonus shares or a tender offer`
        }
        options={[
          { value: 4, label: t`Importance 4+` },
          { value: 5, label: t`5 only` },
        ]}
        value={settings.alertThreshold}
        onChange={(alertThreshold) => saveSettings({ alertThreshold })}
      />
      <QuietHoursRow quietStart={settings.quietStart} quietEnd={settings.quietEnd} />
      <RateAlertsRow isOn={settings.rateAlerts} onChange={(rateAlerts) => saveSettings({ rateAlerts })} />
      <SwitchRow
        icon={CalendarClock}
        title={t`Cut-off reminders`}
        subtitle={t`On the trading day before a cut-off, for the stocks that you own`}
        isOn={settings.cutOffReminders}
        onChange={(cutOffReminders) => saveSettings({ cutOffReminders })}
      />
      <ListRow
        icon={List}
        isIconDirectional
        title={t`Alerts for each stock`}
        onPress={() => router.navigate('/alerts/stocks')}
      />
      <ListRow
        icon={BellRing}
        title={t`Test your alerts`}
        subtitle={t`And what to do if they are late or missing`}
        onPress={() => router.navigate('/alerts/help')}
      />
    </ListCard>
  );
}
