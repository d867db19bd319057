// Must be the first import: it installs Fast Refresh on web.
import '@expo/metro-runtime';
import './i18n/polyfills';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { createApiClient } from './api/client';
import { syncActiveLanguage } from './features/settings/preferences';
import { AppProviders } from './features/shell/app-providers';
import { StartupGate } from './features/shell/startup-gate';
import { loadCatalogs } from './i18n/catalogs';
import { Router } from './router';
import type { Services } from './services';

/** Mounts the app. `Wrapper` renders inside the providers and around all routes. */
export function start(services: Services, Wrapper: ComponentType<PropsWithChildren> = Fragment): void {
  const apiClient = createApiClient(services.apiUrl);

  function App(): ReactNode {
    return (
      <StartupGate>
        <AppProviders services={services} apiClient={apiClient}>
          <Wrapper>
            <Router />
          </Wrapper>
        </AppProviders>
      </StartupGate>
    );
  }

  void preventAutoHideAsync();
  loadCatalogs();
  syncActiveLanguage();
  registerRootComponent(App);
}
