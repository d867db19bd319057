import { countBy } from 'es-toolkit';
import { computeDigest } from '../../platform/digest';
import type { Entry } from './entries';

const WORDPRESS_GUID = /[?&]p=\d+$/;

/**
 * Returns a function that gives each of `entries` an id that is stable across polls and edits. Feeds omit and
 * reuse guids, and a shared id would overwrite another story, so a guid alone is trusted only from WordPress.
 */
export function createEntryIdGetter(entries: Entry[]): (entry: Entry) => string {
  const guidCounts = countBy(entries, getGuidKey);
  const linkCounts = countBy(entries, getLinkKey);
  return (entry) => {
    // WordPress keeps the guid when an edited headline changes the link.
    if (WORDPRESS_GUID.test(entry.guid ?? '') && guidCounts[getGuidKey(entry)] === 1)
      return computeDigest(getGuidKey(entry));
    const linkKey = getLinkKey(entry);
    const isDistinct = Boolean(entry.guid ?? entry.link) && linkCounts[linkKey] === 1;
    return computeDigest(isDistinct ? linkKey : `${linkKey}${entry.title ?? entry.summary}`);
  };
}

function getGuidKey({ guid }: Entry): string {
  return JSON.stringify([guid]);
}

function getLinkKey({ guid, link }: Entry): string {
  return JSON.stringify([guid, link?.replace(/[?&]utm_[^&#]*/g, '')]);
}
