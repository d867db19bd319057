import type { Company, CompanyDirectory } from '../../model/company';
import { findShareLines, type ShareLines } from '../../model/share-lines';
import type { SourceItem } from '../../model/source-item';
import type { Span } from '../../text/sentences';
import { findMentions, type Mention } from './mentions';
import { parsePassage, type Passage } from './passage';

/** A lead names the parties at its start; later names are background. */
const LEAD_OPENING_TOKEN_COUNT = 30;
/** How far into the lead a full name can confirm an ambiguous one in the headline. */
const LEAD_WORD_COUNT = 80;
/** A lead that adds more companies than this to its headline's is giving examples. */
const MAX_LEAD_PARTY_COUNT = 2;
const INVESTMENT_BANK_SECTOR = 'Non-bank financial services';
const FINANCIAL_SECTORS = new Set(['Banks', INVESTMENT_BANK_SECTOR]);

/** Tells whether `mention` is a financial firm giving its view of the economy or of another company. */
function isResearchHouse({ lines, start, end }: Mention, passage: Passage, issuerCount: number): boolean {
  if (!lines.some(({ sectorEn }) => FINANCIAL_SECTORS.has(sectorEn ?? ''))) return false;
  const givesOpinion = passage.hasCueEndingAt('opinion', start) || passage.hasCueStartingAt('opinion', end);
  const isSpeaker = passage.getSeparator(end).includes(':');
  return passage.hasCue('researchSubject') ? givesOpinion || isSpeaker : givesOpinion && issuerCount > 1;
}

/** Tells whether `mention` is an investment bank in a passage that names a transaction's arranger or broker. */
function isArranger({ lines }: Mention, passage: Passage): boolean {
  return passage.hasCue('arranger') && lines.some(({ sectorEn }) => sectorEn === INVESTMENT_BANK_SECTOR);
}

function collectIssuers(mentions: readonly Mention[]): Set<ShareLines> {
  return new Set(mentions.map(({ lines }) => lines));
}

/** Tells whether `passage` is a market wrap, a ranking or a price list. */
function isRoundup(passage: Passage, mentions: readonly Mention[]): boolean {
  return passage.hasCue('listing') || passage.findCue('overview') < (mentions[0]?.start ?? Infinity);
}

function removePassingMentions(mentions: readonly Mention[], passage: Passage): Mention[] {
  if (isRoundup(passage, mentions)) {
    return mentions.filter(({ start }) => passage.hasCueEndingAt('financials', start));
  }
  const issuerCount = collectIssuers(mentions).size;
  return mentions.filter((mention) => !isResearchHouse(mention, passage, issuerCount));
}

/** The subject is the first company named, except for a tender offer's target and the owner of a capital. */
function moveSubjectFirst(parties: readonly Mention[], headline: Passage): readonly Mention[] {
  const target = parties.find(
    ({ start }) => start > headline.findCue('tenderOffer') || headline.hasCueEndingAt('capitalOf', start),
  );
  return target ? [target, ...parties.filter((party) => party !== target)] : parties;
}

function findParties(headline: Passage, lead: Passage, directory: CompanyDirectory): Mention[] {
  const leadMentions = findMentions(lead, directory).filter(({ isCertain }) => isCertain);
  const leadIssuers = collectIssuers(leadMentions);
  const headlineMentions = findMentions(headline, directory).filter(
    ({ isCertain, lines }) => isCertain || leadIssuers.has(lines),
  );
  const headlineIssuers = collectIssuers(headlineMentions);
  if (headlineIssuers.size > 1 && lead.findCue('listing') < LEAD_OPENING_TOKEN_COUNT) return [];

  const headlineParties = removePassingMentions(headlineMentions, headline);
  if (isRoundup(headline, headlineMentions)) return headlineParties;

  const openingEnd = Math.min(LEAD_OPENING_TOKEN_COUNT, lead.findCue('commentator'), lead.findCue('aside'));
  const leadParties = removePassingMentions(leadMentions, lead)
    .filter(({ lines, start }) => start < openingEnd && !headlineIssuers.has(lines))
    .filter((mention) => !isArranger(mention, lead) && !lead.hasCueStartingAt('opinion', mention.end))
    // In a story about another company, an ambiguous name is usually one of its projects or subsidiaries.
    .filter(({ isAmbiguous }) => !isAmbiguous || headlineParties.length === 0);
  const isList = headlineParties.length === 0 && collectIssuers(leadParties).size > MAX_LEAD_PARTY_COUNT;
  return isList ? [] : [...moveSubjectFirst(headlineParties, headline), ...leadParties];
}

/**
 * Returns the companies that are a party to a press item, the subject first.
 * An issuer with several share lines contributes all of them, its EGP ordinary line first.
 */
export function findCompanies(
  item: Pick<SourceItem, 'title' | 'body' | 'symbol'>,
  directory: CompanyDirectory,
): Company[] {
  const taggedCompany = item.symbol ? directory.findBySymbol(item.symbol) : undefined;
  const taggedLines = taggedCompany ? findShareLines(taggedCompany, directory) : [];
  const lead = item.body.split(/\s+/, LEAD_WORD_COUNT).join(' ');
  const parties = findParties(parsePassage(item.title), parsePassage(lead), directory);
  return [...new Set([...taggedLines, ...parties.flatMap(({ lines }) => lines)])];
}

/** Returns the token ranges of `text` that name one of `companies`. */
export function findNameSpans(
  text: string,
  companies: readonly Company[],
  directory: CompanyDirectory,
): Span[] {
  if (companies.length === 0) return [];
  return findMentions(parsePassage(text), directory).filter(({ lines }) =>
    lines.some((line) => companies.includes(line)),
  );
}
