import NetInfo from '@react-native-community/netinfo';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { isRefreshDeferred, useRefreshDeferral } from './refresh-deferral';

// By default NetInfo probes a Google host. The app's own requests show whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `isOffline` is true from a lost network or an unanswered request until the server answers again. */
export const useConnectivity = create(() => ({ isOffline: false }));

export function reportReachability(isReachable: boolean): void {
  useConnectivity.setState({ isOffline: !isReachable });
}

/** Calls `listener` when the phone loses or regains its network. Returns the function that unsubscribes. */
export function onNetworkChange(listener: (isConnected: boolean) => void): () => void {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === wasConnected) return;
    wasConnected = isConnected;
    listener(isConnected);
  });
}

/**
 * Calls `listener` when the server answers again after being unreachable, and when the app returns to the
 * foreground or, if an alert opened it, when `deferRefreshes` ends. Returns the function that unsubscribes.
 */
export function onResume(listener: () => void): () => void {
  const unsubscribeFromStore = useConnectivity.subscribe((current, previous) => {
    if (previous.isOffline && !current.isOffline) listener();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && !isRefreshDeferred()) listener();
  });
  const unsubscribeFromDeferral = useRefreshDeferral.subscribe((current, previous) => {
    if (previous.pathname !== null && current.pathname === null) listener();
  });
  return () => {
    unsubscribeFromStore();
    unsubscribeFromDeferral();
    appStateSubscription.remove();
  };
}

/** `onResume` for the lifetime of a component. */
export function useResumeEffect(listener: () => void): void {
  const handleResume = useEffectEvent(listener);
  useEffect(() => onResume(() => handleResume()), []);
}

export function useIsOffline(): boolean {
  return useConnectivity(({ isOffline }) => isOffline);
}
