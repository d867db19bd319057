// Fails when a catalog is out of date or incomplete. It writes no file.
import { relative } from 'node:path';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

const config = getConfig();
const errors: string[] = [];
// The catalogs are merged at run time, so a message must have the same translation in all of them.
const translationByKey = new Map<string, string>();

for (const catalog of await getCatalogs(config)) {
  const sourceMessages = await catalog.collect();
  if (!sourceMessages) throw new Error(`Message extraction failed for ${catalog.path}`);

  for (const locale of config.locales) {
    const entries = (await catalog.read(locale)) ?? {};
    for (const [id, { message }] of Object.entries({ ...entries, ...sourceMessages })) {
      const error =
        id in sourceMessages
          ? checkTranslation(`${locale}:${id}`, entries[id]?.translation)
          : 'is unused; run `npm run i18n:extract`';
      if (error) errors.push(`${relative('.', catalog.getFilename(locale))}: "${message}" ${error}`);
    }
  }
}

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
}

function checkTranslation(key: string, translation: string | undefined): string | null {
  if (translation === undefined) return 'is not extracted; run `npm run i18n:extract`';
  if (translation === '') return 'has no translation';
  const firstTranslation = translationByKey.get(key) ?? translation;
  translationByKey.set(key, firstTranslation);
  if (translation === firstTranslation) return null;
  return `is "${firstTranslation}" in another catalog; use that, or give the message a context`;
}
