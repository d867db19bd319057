import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../device/connectivity';
import { Callout } from '../../ui/callout';
import { MAX_TITLE_FONT_SCALE, SPACING } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { useEventStore } from '../event/event-store';
import { useSyncStatus } from './sync';

/** Warns that the data on screen may be outdated: the server is unreachable, or answers with errors. */
export function OfflineBanner(): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  const today = useToday();
  const isOffline = useIsOffline();
  const updatedAt = useEventStore((state) => state.updatedAt);
  const { hasServerError } = useSyncStatus();
  if (!isOffline && !(hasServerError && updatedAt)) return null;

  const time = updatedAt ? formatTimestamp(updatedAt, today) : '';
  const offlineText = time ? t`Offline, updated ${time}` : t`Offline`;
  return (
    <View style={styles.banner}>
      <Callout
        icon={isOffline ? WifiOff : CircleAlert}
        tone="warning"
        text={isOffline ? offlineText : t`Service problem, last updated ${time}`}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
