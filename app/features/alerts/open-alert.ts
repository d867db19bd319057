import type { PushData } from '@egx/rules/alerts';
import { router } from 'expo-router';
import { openEvent } from '../event/open-event';
import { openReviewEvent } from '../review/review-routes';

/** Opens the event of a tapped notification on top of the feed. A push without an event only opens the app. */
export function openAlert({ kind, eventId }: PushData): void {
  if (!eventId) return;
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
  if (kind === 'held_event') openReviewEvent(eventId);
  else openEvent(eventId);
}
