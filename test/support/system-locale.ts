import { Settings } from 'luxon';

/** Locales with Arabic-Indic digits or another calendar. */
export const SYSTEM_LOCALES = ['ar-EG', 'ar-EG-u-fw-sat', 'ar-AE-u-nu-arab', 'ar-SA-u-ca-islamic-umalqura'];

/** Runs `action` while `Intl` reports `locale` as the system's, and returns its result. */
export function runWithSystemLocale(locale, action) {
  const { DateTimeFormat } = Intl;
  Intl.DateTimeFormat = function (locales, options) {
    return locales ? new DateTimeFormat(locales, options) : { resolvedOptions: () => ({ locale }) };
  };
  Settings.resetCaches();
  try {
    return action();
  } finally {
    Intl.DateTimeFormat = DateTimeFormat;
    Settings.resetCaches();
  }
}
