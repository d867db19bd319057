import { LocaleProvider, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useDirection } from '../../i18n/language';
import { useColors } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';
import { OnboardingGate } from '../onboarding/onboarding-gate';
import { StockLimitSheet } from '../watchlist/stock-limit-sheet';

export function RootLayout(): ReactNode {
  const direction = useDirection();
  const colors = useColors();
  return (
    <LocaleProvider direction={direction}>
      <OnboardingGate>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
      </OnboardingGate>
      <StockLimitSheet />
      <ToastHost />
    </LocaleProvider>
  );
}
