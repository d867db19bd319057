import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18n } from '@lingui/core';
import { formatter } from '@lingui/format-po';
import { mapValues, once } from 'es-toolkit';

export const loadCatalogs = once(() => {
  const catalogPaths = readdirSync('app', { recursive: true }).filter((filePath) => filePath.endsWith('.po'));
  for (const catalogPath of catalogPaths) {
    const entries = formatter().parse(readFileSync(path.join('app', catalogPath), 'utf8'));
    i18n.load(
      path.basename(catalogPath, '.po'),
      mapValues(entries, (entry) => entry.translation),
    );
  }
});
