import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** True while the screen has focus and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  return isFocused && !isInBackground;
}

/** Calls `onPoll` every `intervalMs` while the screen is visible. */
export function usePolling(onPoll: () => void, intervalMs: number): void {
  const isVisible = useIsScreenVisible();
  const handlePoll = useEffectEvent(onPoll);
  useEffect(() => {
    if (!isVisible) return;
    const timer = setInterval(() => handlePoll(), intervalMs);
    return () => clearInterval(timer);
  }, [isVisible, intervalMs]);
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
