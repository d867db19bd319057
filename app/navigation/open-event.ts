import { router } from 'expo-router';

/** Opens an event's detail screen. A second call for the same event adds no second screen. */
export function openEvent(eventId: string): void {
  router.push({ pathname: '/event/[id]', params: { id: eventId } }, { dangerouslySingular: true });
}
