import { DAY_MS } from '@egx/rules/durations';
import { foldText, tokenizeText } from '@egx/rules/folding';
import type { Language } from '@egx/rules/language';
import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { intersection, uniq } from 'es-toolkit';
import { computeDigest } from '../../digest';
import { listCompanies, type CompanyDirectory } from '../../market/company';
import type { Reading } from '../../reading/reading';
import { isOfficialItem, type SourceItem } from '../../sources/source-item';
import { listFigures } from './figures';
import { findSeries, type Series } from './series';
import { createNameFilter, listTerms } from './terms';

/** How much of a body is compared. A filing states its subject within this length. */
const MAX_LEAD_LENGTH = 800;

/** What joining compares. It is computed once for each item and stored as JSON. */
export interface Fingerprint {
  reading: Reading;
  isOfficial: boolean;
  lang: Language;
  publishedAtMs: number;
  day: IsoDate;
  /** Covers the companies, the Cairo day, the title and the body. */
  contentHash: string;
  titleTokens: string[];
  /** `titleTokens` without the companies' names. */
  subjectTokens: string[];
  titleTerms: string[];
  titleFigures: number[];
  /** The terms of the title and the lead. */
  terms: string[];
  /** The figures of the title and the lead. */
  figures: number[];
  series: Series | null;
}

/** A symmetric test on two items. */
export type PairRule = (first: Fingerprint, second: Fingerprint) => boolean;

export function createFingerprint(
  item: SourceItem & { reading: Reading },
  directory: CompanyDirectory,
): Fingerprint {
  const { reading, title, body } = item;
  const day = getMarketDay(item.publishedAt);
  const lead = body.slice(0, MAX_LEAD_LENGTH);
  const isOutsideName = createNameFilter(listCompanies(directory, reading.companyIds));
  const titleTokens = tokenizeText(title);
  const titleTerms = listTerms(titleTokens, isOutsideName);
  const titleFigures = listFigures(title);
  const figures = uniq([...titleFigures, ...listFigures(lead)]);
  return {
    reading,
    isOfficial: isOfficialItem(item),
    lang: item.lang,
    publishedAtMs: item.publishedAt.getTime(),
    day,
    contentHash: computeDigest(JSON.stringify([reading.companyIds, day, titleTokens, foldText(body)])),
    titleTokens: uniq(titleTokens),
    subjectTokens: uniq(titleTokens.filter(isOutsideName)),
    titleTerms,
    titleFigures,
    terms: uniq([...titleTerms, ...listTerms(tokenizeText(lead), isOutsideName)]),
    figures,
    series: reading.topic === 'market' ? findSeries(titleTokens, figures.length > 0) : null,
  };
}

export function isWithinDays(first: Fingerprint, second: Fingerprint, dayCount: number): boolean {
  return Math.abs(first.publishedAtMs - second.publishedAtMs) <= dayCount * DAY_MS;
}

export function countSharedCompanies(first: Fingerprint, second: Fingerprint): number {
  return intersection(first.reading.companyIds, second.reading.companyIds).length;
}

/** True when `rule` holds for any item of `firstItems` with any item of `secondItems`. */
export function hasPair(firstItems: Fingerprint[], secondItems: Fingerprint[], rule: PairRule): boolean {
  return firstItems.some((first) => secondItems.some((second) => rule(first, second)));
}
