import { useLingui } from '@lingui/react/macro';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useDeviceStatus } from './device-status';
import { openOptInSheet } from './opt-in-store';

type NoticeProps = Pick<ViewProps, 'style'>;

/** Says why this phone gets no alerts, and how to change that. Renders nothing when it gets them. */
export function DeviceNotice({ style }: NoticeProps): ReactNode {
  const { t } = useLingui();
  const { notifications } = useServices();
  const { permission, hasTokenError } = useDeviceStatus();

  if (permission === 'requestable') {
    return (
      <NoticeCard
        style={style}
        title={t`Alerts are off on this phone`}
        message={t`Turn them on to hear of important events while the app is closed.`}
      >
        <Button variant="secondary" label={t`Set up alerts`} onPress={openOptInSheet} />
      </NoticeCard>
    );
  }
  if (permission === 'blocked') {
    return (
      <NoticeCard
        style={style}
        title={t`Your phone is blocking alerts`}
        message={t`Allow notifications for this app in the phone's settings, then come back here.`}
      >
        <Button
          variant="secondary"
          label={t`Open notification settings`}
          onPress={() => void notifications.openNotificationSettings()}
        />
      </NoticeCard>
    );
  }
  if (!hasTokenError) return null;
  return (
    <NoticeCard
      style={style}
      title={t`Alerts cannot reach this phone yet`}
      message={t`Its notification service did not answer, and we keep trying. Check your connection. An Android phone also needs Google Play services.`}
    />
  );
}

function NoticeCard({
  title,
  message,
  style,
  children,
}: PropsWithChildren<NoticeProps & { title: string; message: string }>): ReactNode {
  return (
    <Card style={style}>
      <Row gap="md">
        <Icon source={BellOff} color="warning" />
        <Text variant="bodyStrong">{title}</Text>
      </Row>
      <Text variant="label" color="muted">
        {message}
      </Text>
      {children}
    </Card>
  );
}
