import type { Language } from '@egx/rules/language';
import { i18n } from '@lingui/core';
import { createPersistedStore } from '../device/persisted-store';
import type { ColorScheme } from '../ui/theme';

interface Preferences {
  language: Language;
  appearance: ColorScheme | 'system';
  showsRoutineEvents: boolean;
  /** Hides share counts and every amount that is computed from them. */
  hidesAmounts: boolean;
}

export const usePreferences = createPersistedStore<Preferences>({
  name: 'preferences',
  version: 1,
  initialState: { language: 'ar', appearance: 'system', showsRoutineEvents: false, hidesAmounts: false },
});

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

function activateLanguage({ language }: Preferences): void {
  // `nu-latn` keeps the digits of plurals Western; Android defaults to Arabic-Indic ones.
  if (i18n.locale !== language) i18n.activate(language, `${language}-u-nu-latn`);
}

/** Keeps Lingui's active locale equal to the `language` preference. */
export function syncActiveLanguage(): void {
  activateLanguage(usePreferences.getState());
  usePreferences.subscribe(activateLanguage);
}
