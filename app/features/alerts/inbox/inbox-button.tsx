import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from 'urql';
import { graphql } from '../../../api/graphql';
import { useServices } from '../../../services';
import { useViewer } from '../../../stores/session-store';
import { CountBadge } from '../../../ui/count-badge';
import { IconButton } from '../../../ui/icon-button';

const UnreadAlertCountQuery = graphql(`
  query UnreadAlertCount {
    viewer {
      id
      unreadAlertCount
    }
  }
`);

export function InboxButton(): ReactNode {
  return useViewer() ? <ViewerBellButton /> : <BellButton unreadCount={0} />;
}

/** The count has its own query, so the feed never waits for it. */
function ViewerBellButton(): ReactNode {
  const { notifications } = useServices();
  const [{ data }, reexecuteQuery] = useQuery({
    query: UnreadAlertCountQuery,
    requestPolicy: 'cache-and-network',
  });
  useFocusEffect(
    useCallback(() => {
      reexecuteQuery();
      return notifications.onReceive(() => reexecuteQuery());
    }, [notifications, reexecuteQuery]),
  );
  return <BellButton unreadCount={data?.viewer?.unreadAlertCount ?? 0} />;
}

function BellButton({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useLingui();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={t`${plural(unreadCount, { 0: 'Alerts', one: 'Alerts, # unread', other: 'Alerts, # unread' })}`}
        onPress={() => router.navigate('/alerts')}
      />
      {unreadCount > 0 && <CountBadge aria-hidden count={unreadCount} style={styles.badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, end: 0, pointerEvents: 'none' },
});
