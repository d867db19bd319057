import { LocaleProvider, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useDirection } from '../../i18n/language';

export function RootLayout(): ReactNode {
  return (
    <LocaleProvider direction={useDirection()}>
      <Stack screenOptions={{ headerShown: false }} />
    </LocaleProvider>
  );
}
