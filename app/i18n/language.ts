import type { Language, Localized } from '@egx/rules/language';
import { i18n } from '@lingui/core';
import { useLingui } from '@lingui/react';

export type Direction = 'ltr' | 'rtl';

export const DIRECTIONS: Localized<Direction> = { ar: 'rtl', en: 'ltr' };

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Localized = { ar: 'العربية', en: 'English' };

/** For code outside components. */
export function getLanguage(): Language {
  return i18n.locale as Language;
}

export function useLanguage(): Language {
  return useLingui().i18n.locale as Language;
}

export function useDirection(): Direction {
  return DIRECTIONS[useLanguage()];
}
