import type { Language, Localized } from '@egx/rules/language';
import { useLingui } from '@lingui/react';

export type Direction = 'ltr' | 'rtl';

export const DIRECTIONS: Localized<Direction> = { ar: 'rtl', en: 'ltr' };

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Localized = { ar: 'العربية', en: 'English' };

export function useLanguage(): Language {
  return useLingui().i18n.locale as Language;
}

export function useDirection(): Direction {
  return DIRECTIONS[useLanguage()];
}
