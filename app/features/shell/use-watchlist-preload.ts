import { SECOND_MS } from '@egx/rules/durations';
import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';

/** Leaves the start to the feed and its requests. */
const PRELOAD_DELAY_MS = 3 * SECOND_MS;

/** Mounts the watchlist behind the feed, because its gestures and charts make it the slowest tab to mount. */
export function useWatchlistPreload(navigation: BottomTabBarProps['navigation']): void {
  const areTabsFocused = useIsFocused();
  useEffect(() => {
    if (!areTabsFocused) return;
    const timer = setTimeout(() => navigation.preload('watchlist'), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [areTabsFocused, navigation]);
}
