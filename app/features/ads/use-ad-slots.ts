import { findAdIndexes } from '@egx/rules/ads';
import { useMemo } from 'react';
import { useToday } from '../../ui/today';
import { useRetainedValue } from '../../ui/use-retained-value';
import type { Ad } from './ad';

/** Fixed for one run of the app, so that campaigns share the first slot evenly and no slot changes its ad. */
const ROTATION_FRACTION = Math.random();

export interface AdSlot {
  key: string;
  ad: Ad;
}

/** Returns the slots of a list by the id of the event that each follows. Campaigns rotate round-robin. */
export function useAdSlots(
  loadedAds: Ad[] | undefined,
  events: readonly { id: string; importance: number }[] | undefined,
  hasNextPage: boolean,
): Map<string, AdSlot> {
  const today = useToday();
  // `loadedAds` is undefined while the feed's variables change, but its events stay on screen.
  const lastLoadedAds = useRetainedValue(loadedAds);

  return useMemo(() => {
    const slots = new Map<string, AdSlot>();
    const ads = (lastLoadedAds ?? []).filter((ad) => ad.endDate >= today);
    if (!events || ads.length === 0) return slots;
    const firstAdIndex = Math.floor(ROTATION_FRACTION * ads.length);
    for (const [slotIndex, eventIndex] of findAdIndexes(events, hasNextPage).entries()) {
      const ad = ads[(firstAdIndex + slotIndex) % ads.length];
      const event = events[eventIndex];
      if (ad && event) slots.set(event.id, { key: `ad:${slotIndex}:${ad.id}`, ad });
    }
    return slots;
  }, [lastLoadedAds, events, hasNextPage, today]);
}
