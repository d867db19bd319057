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

export function openMergeTargets(eventId: string): void {
  router.navigate(`${getReviewEventPath(eventId)}/merge`);
}

export function openSourceHealth(): void {
  router.navigate('/review/sources');
}

export function openCampaigns(): void {
  router.navigate('/review/ads');
}
