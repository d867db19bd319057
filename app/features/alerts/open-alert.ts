import type { PushData } from '@egx/rules/alerts';
import { router } from 'expo-router';
import type { Client } from 'urql';
import { graphql } from '../../api/graphql';
import { deferRefreshes } from '../../device/refresh-deferral';
import { openEvent } from '../../navigation/open-event';
import { openStock } from '../../navigation/open-stock';
import { openReviewEvent } from '../../navigation/review-routes';
import { getViewer } from '../../stores/session-store';
import { closeSheets } from '../../ui/sheet-queue';

const MarkEventAlertsReadMutation = graphql(`
  mutation MarkEventAlertsRead($eventId: ID!) {
    markEventAlertsRead(eventId: $eventId) {
      id
      unreadAlertCount
    }
  }
`);

/** Limits requests to those of the alert's event or stock, until the user leaves that screen. */
export function deferRefreshesForAlert({ kind, eventId, companyId }: PushData): void {
  if (kind === 'held_event') return;
  if (eventId) deferRefreshes(`/event/${eventId}`);
  else if (companyId) deferRefreshes(`/stock/${companyId}`);
}

/** Opens the event or the stock of a tapped notification on top of the feed. */
export function openAlert(client: Client, { kind, eventId, companyId }: PushData): void {
  closeSheets();
  // The reminder of a manual calendar entry has no event. The inbox links to the entry.
  if (!eventId && kind === 'cut_off_reminder') router.navigate('/alerts');
  if (!eventId && !companyId && kind !== 'briefing') return;
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
  if (companyId) openStock(companyId);
  if (!eventId) return;
  if (kind === 'held_event') openReviewEvent(eventId);
  else openEvent(eventId);
  // After a failure the alert stays unread until the inbox is opened.
  if (getViewer()) void client.mutation(MarkEventAlertsReadMutation, { eventId }).toPromise();
}
