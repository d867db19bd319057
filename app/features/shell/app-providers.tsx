import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import type { PropsWithChildren, ReactNode } from 'react';
import { Provider as UrqlProvider, type Client } from 'urql';
import { ServicesContext, type Services } from '../../services';
import { usePreferences } from '../../stores/preferences';
import { AppFrame } from '../../ui/app-frame';
import { NO_UI_OVERRIDES, UiOverridesContext } from '../../ui/overrides';
import { ThemeProvider } from '../../ui/theme-provider';
import { TodayProvider } from '../../ui/today';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  apiClient: Client;
}

export function AppProviders({ services, apiClient, children }: AppProvidersProps): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <ServicesContext value={services}>
      <UiOverridesContext value={services.uiOverrides ?? NO_UI_OVERRIDES}>
        <I18nProvider i18n={i18n}>
          <ThemeProvider appearance={appearance}>
            <UrqlProvider value={apiClient}>
              <TodayProvider>
                <AppFrame>{children}</AppFrame>
              </TodayProvider>
            </UrqlProvider>
          </ThemeProvider>
        </I18nProvider>
      </UiOverridesContext>
    </ServicesContext>
  );
}
