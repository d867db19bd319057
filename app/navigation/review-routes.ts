import { router } from 'expo-router';

export function getReviewEventPath(eventId: string): string {
  return `/review/event/${eventId}`;
}

export function openReviewEvent(eventId: string): void {
  router.navigate(getReviewEventPath(eventId));
}

export function openTextEditor(eventId: string): void {
  router.navigate(`${getReviewEventPath(eventId)}/text`);
}

/** `topic` selects one of the event's actions. */
export function openFactsForm(eventId: string, topic?: string): void {
  router.navigate({ pathname: `${getReviewEventPath(eventId)}/facts`, params: topic ? { topic } : {} });
}

export function openCalendarEntryForm(entryId: string): void {
  router.navigate(`/review/calendar/${entryId}`);
}

export function openMergeTargets(eventId: string): void {
  router.navigate(`${getReviewEventPath(eventId)}/merge`);
}

export function openSourceHealth(): void {
  router.navigate('/review/sources');
}

export function openCampaigns(): void {
  router.navigate('/review/ads');
}
