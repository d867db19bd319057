import { LocaleProvider, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useClient } from 'urql';
import { DeferredMount } from '../../api/deferred-mount';
import { StockLimitSheet } from '../../components/watchlist/stock-limit-sheet';
import { useDirection } from '../../i18n/language';
import { closeSheets } from '../../ui/sheet-queue';
import { useColors } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';
import { startAccountSync } from '../account/account-sync';
import { ExpiredSessionSheet } from '../account/expired-session-sheet';
import { SignInRecovery } from '../account/sign-in-recovery';
import { AlertsHost } from '../alerts/alerts-host';
import { CalendarSync } from '../calendar/calendar-sync';
import { EntrySheetHost } from '../calendar/entry-sheet';
import { OfflineProvider } from '../offline/offline-provider';
import { OnboardingGate } from '../onboarding/onboarding-gate';

export function RootLayout(): ReactNode {
  const direction = useDirection();
  const colors = useColors();
  const client = useClient();
  useEffect(() => startAccountSync(client), [client]);
  useEffect(() => {
    const subscription = Linking.addEventListener('url', closeSheets);
    return () => subscription.remove();
  }, []);
  return (
    <LocaleProvider direction={direction}>
      <OfflineProvider>
        <OnboardingGate>
          <Stack
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
          />
          <AlertsHost />
          <SignInRecovery />
        </OnboardingGate>
      </OfflineProvider>
      <StockLimitSheet />
      <ExpiredSessionSheet />
      <EntrySheetHost />
      <DeferredMount>
        <CalendarSync />
      </DeferredMount>
      <ToastHost />
    </LocaleProvider>
  );
}
