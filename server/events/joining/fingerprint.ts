import { DAY_MS } from '@egx/rules/durations';
import { isMaterialTopic, type Topic } from '@egx/rules/events';
import { foldText, tokenizeText } from '@egx/rules/folding';
import type { Language } from '@egx/rules/language';
import type { IsoDate } from '@egx/rules/market-time';
import { intersection, union, uniq } from 'es-toolkit';
import { listCompanies, type CompanyDirectory } from '../../model/company';
import { getLead } from '../../model/lead';
import type { Reading } from '../../model/reading';
import { isOfficialItem, type SourceItem } from '../../model/source-item';
import { computeDigest } from '../../platform/digest';
import { parseFiling } from '../../reading/filings/filing';
import { parseItemText } from '../../text/item-text';
import { listDeniedTerms } from './denied-claims';
import { listFigures } from './figures';
import { findSeries, isForecast, isSessionReport, type Series } from './series';
import { findStep } from './steps';
import { createNameFilter, isMatterTerm, isNameTerm, listQuotedNames, listTerms } from './terms';
import { listPhoneticKeys } from './transliteration';

/** How much of a body is compared. A filing states its subject within this length. */
const MAX_LEAD_LENGTH = 800;

/** What joining compares. It is computed once for each item and stored as JSON. */
export interface Fingerprint {
  reading: Reading;
  isOfficial: boolean;
  publisher: string;
  lang: Language;
  publishedAtMs: number;
  day: IsoDate;
  /** Covers the companies, the Cairo day, the title and the body. */
  contentHash: string;
  titleTokens: string[];
  /** `titleTokens` without the companies' names. */
  subjectTokens: string[];
  numberTokens: string[];
  /** The terms of each name that the title quotes, other than its listed companies. */
  names: string[][];
  /** The terms of the title. A filing whose title says nothing has those of its denied claim or first sentence. */
  headlineTerms: string[];
  /** The figures of the title, or all those of a filing, which has no background. */
  headlineFigures: number[];
  /** The terms of the title and the lead. */
  terms: string[];
  /** The figures of the title and the lead. */
  figures: number[];
  /** The transliterable words of a press headline. Absent from fingerprints that release 1.0.0 stored. */
  phoneticKeys?: string[];
  step?: string;
  series: Series | null;
  isSessionReport: boolean;
  isForecast: boolean;
}

/** A symmetric test on two items. */
export type PairRule = (first: Fingerprint, second: Fingerprint) => boolean;

export function createFingerprint(
  item: SourceItem,
  reading: Reading,
  directory: CompanyDirectory,
): Fingerprint {
  const isOfficial = isOfficialItem(item);
  const lead = (isOfficial ? item.body : getLead(item)).slice(0, MAX_LEAD_LENGTH);
  // `parseFiling` caches by the item's identity, and most filings are short.
  const excerpt = lead === item.body ? item : { ...item, body: lead };
  const {
    title,
    body,
    sentences,
    publicationDay: day,
  } = isOfficial ? parseFiling(excerpt).text : parseItemText(excerpt);
  const isOutsideName = createNameFilter(listCompanies(directory, reading.companyIds));
  const titleTokens = tokenizeText(item.title);
  const titleTerms = uniq(title.flatMap(({ tokens }) => listTerms(tokens, isOutsideName)));
  const termsBySentence = body.map(({ tokens }) => listTerms(tokens, isOutsideName));
  const hasClaimInBody = isOfficial && reading.stage === 'denial' && !titleTerms.some(isMatterTerm);
  const subjectTerms = hasClaimInBody ? union(titleTerms, listDeniedTerms(body, isOutsideName)) : titleTerms;
  const figures = listFigures(sentences);
  const series = reading.topic === 'market' ? findSeries(title, item.publishedAt) : null;
  return {
    reading,
    isOfficial,
    publisher: item.publisher,
    lang: item.lang,
    publishedAtMs: item.publishedAt.getTime(),
    day,
    contentHash: computeDigest(JSON.stringify([reading.companyIds, day, titleTokens, foldText(item.body)])),
    titleTokens: uniq(titleTokens),
    subjectTokens: uniq(titleTokens.filter(isOutsideName)),
    numberTokens: uniq(sentences.flatMap(({ tokens }) => tokens).filter((token) => /^\d/.test(token))),
    names: [
      ...listQuotedNames(item.title, isOutsideName),
      ...titleTerms.filter(isNameTerm).map((term) => [term]),
    ],
    headlineTerms: isOfficial && subjectTerms.length === 0 ? (termsBySentence[0] ?? []) : subjectTerms,
    headlineFigures: isOfficial ? figures : listFigures(title),
    terms: union(titleTerms, termsBySentence.flat()),
    figures,
    phoneticKeys: isOfficial ? [] : listPhoneticKeys(item.title, isOutsideName),
    step: findStep(title, reading.topic),
    series,
    isSessionReport: !isMaterialTopic(reading.topic) && isSessionReport(title),
    isForecast: reading.topic === 'company' && isForecast(title),
  };
}

export function isWithinDays(first: Fingerprint, second: Fingerprint, dayCount: number): boolean {
  return Math.abs(first.publishedAtMs - second.publishedAtMs) <= dayCount * DAY_MS;
}

/** True for two press items at most 24 hours apart. */
export function isSameDayCoverage(first: Fingerprint, second: Fingerprint): boolean {
  return !first.isOfficial && !second.isOfficial && isWithinDays(first, second, 1);
}

/** True when both items have the same topic, and it is one of `topics`. */
export function hasSharedTopic(first: Fingerprint, second: Fingerprint, topics: readonly Topic[]): boolean {
  return first.reading.topic === second.reading.topic && topics.includes(first.reading.topic);
}

export function countSharedCompanies(first: Fingerprint, second: Fingerprint): number {
  return intersection(first.reading.companyIds, second.reading.companyIds).length;
}

/** True when the items share a company, or neither names one. */
export function hasSameScope(first: Fingerprint, second: Fingerprint): boolean {
  const companyCount = first.reading.companyIds.length + second.reading.companyIds.length;
  return companyCount === 0 || countSharedCompanies(first, second) > 0;
}

/** True when `rule` holds for any item of `firstItems` with any item of `secondItems`. */
export function hasPair(firstItems: Fingerprint[], secondItems: Fingerprint[], rule: PairRule): boolean {
  return firstItems.some((first) => secondItems.some((second) => rule(first, second)));
}
