import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../device/connectivity';
import { Callout } from '../../ui/callout';
import { MAX_TITLE_FONT_SCALE, SPACING } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { useEventStore } from '../event/event-store';

export function OfflineBanner(): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  const today = useToday();
  const isOffline = useIsOffline();
  const updatedAt = useEventStore((state) => state.updatedAt);
  if (!isOffline) return null;

  const time = updatedAt && formatTimestamp(updatedAt, today);
  return (
    <View style={styles.banner}>
      <Callout
        icon={WifiOff}
        tone="warning"
        text={time ? t`Offline, updated ${time}` : t`Offline`}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
