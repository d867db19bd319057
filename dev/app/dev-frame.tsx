import { useLanguage } from '@egx/app/i18n/language';
import { Text } from '@egx/app/ui/text';
import { useColors } from '@egx/app/ui/theme';
import type { Localized } from '@egx/rules/language';
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

const RIBBON_TEXT: Localized =
  (globalThis.egxDev?.dataSource ?? process.env.EXPO_PUBLIC_DATA_SOURCE) === 'file'
    ? { ar: 'بيانات من ملف مسجَّل', en: 'Replayed file' }
    : { ar: 'بيانات تجريبية: الأخبار والأسعار غير حقيقية', en: 'Invented data: not real news or prices' };

/** Draws a ribbon above the app that says where its data comes from. */
export function DevFrame({ children }: PropsWithChildren): ReactNode {
  const language = useLanguage();
  const colors = useColors();
  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={{ backgroundColor: colors.warningSoft }}>
        <Text variant="caption" color="warning" align="center" maxFontSizeMultiplier={1}>
          {RIBBON_TEXT[language]}
        </Text>
      </SafeAreaView>
      {children}
    </SafeAreaProvider>
  );
}
