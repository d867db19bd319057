import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import type { PropsWithChildren, ReactNode } from 'react';
import { ApiProvider } from '../../api/api-provider';
import { ServicesContext, type Services } from '../../services';
import { AppFrame } from '../../ui/app-frame';
import { ThemeProvider } from '../../ui/theme-provider';
import { TodayProvider } from '../../ui/today';
import { usePreferences } from '../settings/preferences';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <ServicesContext value={services}>
      <I18nProvider i18n={i18n}>
        <ThemeProvider appearance={appearance}>
          <ApiProvider>
            <TodayProvider>
              <AppFrame>{children}</AppFrame>
            </TodayProvider>
          </ApiProvider>
        </ThemeProvider>
      </I18nProvider>
    </ServicesContext>
  );
}
