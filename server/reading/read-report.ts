import type { CompanyDirectory } from '../model/company';
import type { Reading } from '../model/reading';
import { isOfficialItem, type SourceItem } from '../model/source-item';
import { readFiling } from './filings/read-filing';
import { readPressItem } from './press/read-press-item';

/** Reads the language versions of one report together. Returns a reading for each version, in order. Pure. */
export function readReport(versions: readonly SourceItem[], directory: CompanyDirectory): Reading[] {
  if (versions.every(isOfficialItem)) return readFiling(versions, directory);
  return versions.map((item) => readPressItem(item, directory));
}

/** Reads `item` together with its translations among `relatedItems`. */
export function readItem(
  item: SourceItem,
  directory: CompanyDirectory,
  relatedItems: readonly SourceItem[] = [],
): Reading {
  const translations = relatedItems.filter(
    ({ publisher, sourceId, lang }) =>
      sourceId === item.sourceId && publisher === item.publisher && lang !== item.lang,
  );
  const [reading] = readReport([item, ...translations], directory);
  if (!reading) throw new Error(`readReport returned no reading for sourceId ${item.sourceId}`);
  return reading;
}
