import type { UserSettings } from '@egx/rules/accounts';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import List from 'lucide-react-native/icons/list';
import Sunrise from 'lucide-react-native/icons/sunrise';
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
  // A session that an earlier release stored lacks these until the viewer is reloaded.
  const {
    briefingAlerts: hasBriefingAlerts = false,
    largeMoveAlerts: hasLargeMoveAlerts = false,
  }: Partial<UserSettings> = settings;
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
      <SwitchRow
        icon={Sunrise}
        title={t`Briefing before the open`}
        subtitle={t`At 9:30 AM on trading days, when there is news about your stocks`}
        isOn={hasBriefingAlerts}
        onChange={(briefingAlerts) => saveSettings({ briefingAlerts })}
      />
      <SwitchRow
        icon={Activity}
        title={t`Large price moves`}
        subtitle={t`When one of your stocks rises or falls 5% or more in a day`}
        isOn={hasLargeMoveAlerts}
        onChange={(largeMoveAlerts) => saveSettings({ largeMoveAlerts })}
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
