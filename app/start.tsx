// Must be the first import, as in expo-router's own entry.
import '@expo/metro-runtime';
import './i18n/polyfills';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import type { Client } from 'urql';
import { create } from 'zustand';
import { createApiClient } from './api/client';
import { setSecureStorage } from './device/persisted-store';
import { AppProviders } from './features/shell/app-providers';
import { StartupGate } from './features/shell/startup-gate';
import { loadCatalogs } from './i18n/catalogs';
import { Router } from './router';
import type { Services } from './services';
import { createAuthExchange } from './stores/auth-exchange';
import { syncActiveLanguage } from './stores/preferences';
import { onSignOut } from './stores/session-store';
import { hideToast } from './ui/toast';

/** Mounts the app. `Wrapper` renders inside the providers and around all routes. */
export function start(services: Services, Wrapper: ComponentType<PropsWithChildren> = Fragment): void {
  const createSessionClient = (): Client => createApiClient(services.apiUrl, createAuthExchange());
  const useApiClient = create(() => ({ apiClient: createSessionClient() }));
  // A new client is urql's way to drop its cache.
  onSignOut(() => useApiClient.setState({ apiClient: createSessionClient() }));
  onSignOut(services.sharing.deleteSharedFiles);
  // A toast's Undo would add the user's stock to the guest's watchlist.
  onSignOut(hideToast);
  onSignOut(() => void services.notifications.dismissNotifications());

  // Separate from `App`, because a second render of `Router` would reset the navigation history.
  function Providers({ children }: PropsWithChildren): ReactNode {
    const { apiClient } = useApiClient();
    return (
      <AppProviders services={services} apiClient={apiClient}>
        {children}
      </AppProviders>
    );
  }

  function App(): ReactNode {
    return (
      <StartupGate notifications={services.notifications}>
        <Providers>
          <Wrapper>
            <Router />
          </Wrapper>
        </Providers>
      </StartupGate>
    );
  }

  void preventAutoHideAsync();
  setSecureStorage(services.secureStorage);
  loadCatalogs();
  syncActiveLanguage();
  registerRootComponent(App);
}
