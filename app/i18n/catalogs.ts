import { LANGUAGES } from '@egx/rules/language';
import { i18n, type Messages } from '@lingui/core';

const catalogs = require.context(
  '..',
  true,
  /^\.\/(api|device|ui|(components|features)\/[\w-]+)\/locales\/\w+\.po$/,
);

/** Merges the catalog of every folder into Lingui. Metro compiles the .po files. */
export function loadCatalogs(): void {
  for (const language of LANGUAGES) {
    for (const path of catalogs.keys().filter((key) => key.endsWith(`/${language}.po`))) {
      i18n.load(language, catalogs<{ messages: Messages }>(path).messages);
    }
  }
}
