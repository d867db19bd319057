import { compact, countBy, intersection, mapValues, uniq } from 'es-toolkit';
import { computeDigest } from '../../platform/digest';
import type { Entry } from './entries';

const WORDPRESS_GUID = /[?&]p=\d+$/;
const TRACKING_PARAMETER = /[?&]utm_[^&#]*/g;
/** In `/details/3091264/a-headline`, the number identifies the story and the rest follows its headline. */
const SLUG_AFTER_STORY_NUMBER = /(?<=\/\d{5,9})\/[^/?]+$/;
const TRAIT_DIGEST_LENGTH = 12;

/** Digests of an entry's values that no other entry of its response has. */
interface Traits {
  /** Of the guid, the link and the date. */
  identifiers: string[];
  /** Of the title and the summary. */
  texts: string[];
}

/** What a checkpoint keeps of an entry, to recognize it in the next response. */
export interface EntryIdentity extends Traits {
  /** Derived from the entry as it is now. */
  key: string;
  /** The first `key` that the entry had. */
  id: string;
}

/**
 * Returns an identity for each of `entries`. An entry with a new key is an edit of one that has just left the feed
 * if the two share an identifier and one more trait. It then keeps that entry's id.
 */
export function identifyEntries(entries: Entry[], previousIdentities: EntryIdentity[]): EntryIdentity[] {
  const getKey = createKeyGetter(entries);
  const getTraits = createTraitGetter(entries);
  const keys = new Set(entries.map(getKey));
  const idsByKey = new Map(previousIdentities.map(({ key, id }) => [key, id]));
  const missingIdentities = new Map(
    previousIdentities
      .filter(({ key }) => !keys.has(key))
      .flatMap((identity) => identity.identifiers.map((identifier) => [identifier, identity] as const)),
  );

  function claimOriginalId(traits: Traits): string | undefined {
    const candidates = compact(traits.identifiers.map((identifier) => missingIdentities.get(identifier)));
    const original = candidates.find((candidate) => countSharedTraits(candidate, traits) >= 2);
    for (const identifier of original?.identifiers ?? []) missingIdentities.delete(identifier);
    return original?.id;
  }

  return entries.map((entry) => {
    const key = getKey(entry);
    const traits = getTraits(entry);
    return { ...traits, key, id: idsByKey.get(key) ?? claimOriginalId(traits) ?? key };
  });
}

/** Feeds omit and reuse guids, and a shared id would overwrite a story, so only WordPress's guid is enough alone. */
function createKeyGetter(entries: Entry[]): (entry: Entry) => string {
  const guidCounts = countBy(entries, getGuidKey);
  const linkCounts = countBy(entries, getLinkKey);
  return (entry) => {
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
  return JSON.stringify([guid, link?.replace(TRACKING_PARAMETER, '')]);
}

function createTraitGetter(entries: Entry[]): (entry: Entry) => Traits {
  const digestCounts = countBy(entries.map(computeTraits).flatMap(listDigests), (digest) => digest);
  return (entry) =>
    mapValues(computeTraits(entry), (digests) => digests.filter((digest) => digestCounts[digest] === 1));
}

function computeTraits({ guid = '', link = '', date = '', title = '', summary = '' }: Entry): Traits {
  // A guid such as "latest", or a date without a time, also fits the next story.
  const storyGuid = /\d/.test(guid) ? guid : '';
  const timestamp = date.includes(':') ? date : '';
  return {
    identifiers: computeDigests([normalizeAddress(storyGuid), normalizeAddress(link), timestamp]),
    texts: computeDigests([title, summary]),
  };
}

function normalizeAddress(address: string): string {
  return address
    .replace(/^https?:\/\/(?:www\.)?/i, '')
    .replace(TRACKING_PARAMETER, '')
    .replace(/\/$/, '')
    .replace(SLUG_AFTER_STORY_NUMBER, '');
}

function computeDigests(values: string[]): string[] {
  return uniq(compact(values)).map((value) => computeDigest(value).slice(0, TRAIT_DIGEST_LENGTH));
}

function countSharedTraits(first: Traits, second: Traits): number {
  return intersection(listDigests(first), listDigests(second)).length;
}

function listDigests({ identifiers, texts }: Traits): string[] {
  return [...identifiers, ...texts];
}
