import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useClient } from 'urql';
import { graphql, type ResultOf } from '../../../api/graphql';
import { useEventPages, type EventPages } from '../../../api/use-event-pages';
import { useServices } from '../../../services';
import { AlertCardFragment, type InboxAlert } from './alert-card';

const InboxQuery = graphql(
  `
    query Inbox($after: String) {
      viewer {
        id
        unreadAlertCount
        inbox(after: $after) {
          alerts {
            ...AlertCard
          }
          nextCursor
        }
      }
    }
  `,
  [AlertCardFragment],
);

// It does not select `isRead`, so the alerts on screen keep their "New" tag until the list is reloaded.
const MarkAlertsReadMutation = graphql(`
  mutation MarkAlertsRead($upTo: ID!) {
    markAlertsRead(upTo: $upTo) {
      id
      unreadAlertCount
    }
  }
`);

interface Inbox extends EventPages<ResultOf<typeof InboxQuery>> {
  /** Newest first. Undefined until the first page has loaded. */
  alerts: InboxAlert[] | undefined;
}

/** Pages through the inbox, reloads it when a push arrives, and marks it as read while its screen has focus. */
export function useInbox(): Inbox {
  const client = useClient();
  const { notifications } = useServices();
  const isFocused = useIsFocused();
  const pages = useEventPages(InboxQuery, {}, (data) => data.viewer?.inbox.nextCursor ?? null);
  const viewer = pages.result.data?.viewer;
  const alerts = viewer?.inbox.alerts;
  const newestAlertId = alerts?.[0]?.id;
  const hasUnreadAlerts = Boolean(viewer?.unreadAlertCount);

  const refreshInbox = useEffectEvent(pages.refreshPages);
  useEffect(() => notifications.onReceive(() => void refreshInbox()), [notifications]);

  useEffect(() => {
    if (!isFocused || !hasUnreadAlerts || !newestAlertId) return;
    // After a failure the alerts stay unread, and the next visit marks them.
    void client.mutation(MarkAlertsReadMutation, { upTo: newestAlertId }).toPromise();
  }, [client, isFocused, hasUnreadAlerts, newestAlertId]);

  return { ...pages, alerts };
}
