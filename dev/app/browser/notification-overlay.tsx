import { useLanguage } from '@egx/app/i18n/language';
import { Button } from '@egx/app/ui/button';
import { IconButton } from '@egx/app/ui/icon-button';
import { Column, Row } from '@egx/app/ui/layout';
import { Sheet } from '@egx/app/ui/sheet';
import { Text } from '@egx/app/ui/text';
import { createThemedStyles, RADIUS, SPACING } from '@egx/app/ui/theme';
import { Touchable } from '@egx/app/ui/touchable';
import type { PushNotification } from '@egx/rules/alerts';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  removeBanner,
  tapBuffer,
  useBanners,
  usePermissionDialog,
  usePermissionStore,
} from './notification-stores';

const MAX_VISIBLE_BANNERS = 3;

const TEXTS = {
  ar: {
    banner: 'إشعار',
    dismiss: 'إخفاء الإشعار',
    question: 'السماح بالإشعارات؟',
    note: 'هذه النافذة بديل في المتصفح لنافذة الهاتف وإعداداته.',
    allow: 'السماح',
    refuse: 'عدم السماح',
  },
  en: {
    banner: 'Notification',
    dismiss: 'Dismiss the notification',
    question: 'Allow notifications?',
    note: "In the browser, this stands in for the phone's own dialog and settings.",
    allow: 'Allow',
    refuse: "Don't allow",
  },
};

/** Draws the browser stand-in's banners and permission dialog. */
export function NotificationOverlay(): ReactNode {
  const styles = useStyles();
  const { banners } = useBanners();
  return (
    <>
      <Column gap="xs" style={styles.banners}>
        {banners.slice(0, MAX_VISIBLE_BANNERS).map((notification) => (
          <Banner key={notification.id} notification={notification} />
        ))}
      </Column>
      <PermissionDialog />
    </>
  );
}

function Banner({ notification }: { notification: PushNotification }): ReactNode {
  const styles = useStyles();
  const texts = TEXTS[useLanguage()];

  function handleTap(): void {
    removeBanner(notification.id);
    tapBuffer.reportTap(`${notification.id}@${Date.now()}`, notification.data);
  }

  return (
    <Row role="alert" aria-label={texts.banner} align="flex-start" style={styles.banner}>
      <Touchable style={styles.content} onPress={handleTap}>
        <Text variant="labelStrong" color="brandOnInverse">
          {notification.title}
        </Text>
        <Text variant="label" color="onInverse" numberOfLines={3}>
          {notification.body}
        </Text>
      </Touchable>
      <IconButton
        icon={X}
        size={20}
        color="onInverse"
        label={texts.dismiss}
        onPress={() => removeBanner(notification.id)}
      />
    </Row>
  );
}

function PermissionDialog(): ReactNode {
  const texts = TEXTS[useLanguage()];
  const { permission } = usePermissionStore();
  const { onAnswer } = usePermissionDialog();
  if (!onAnswer) return null;
  return (
    <Sheet title={texts.question} isOpen onClose={() => onAnswer(permission)}>
      <Text color="muted">{texts.note}</Text>
      <Button label={texts.allow} onPress={() => onAnswer('granted')} />
      <Button variant="plain" label={texts.refuse} onPress={() => onAnswer('blocked')} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banners: { position: 'absolute', top: SPACING.xl, start: SPACING.sm, end: SPACING.sm },
  banner: { borderRadius: RADIUS.lg, backgroundColor: colors.inverse },
  content: { flex: 1, paddingVertical: SPACING.md, paddingStart: SPACING.lg },
}));
