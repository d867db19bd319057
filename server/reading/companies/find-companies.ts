import type { Company, CompanyDirectory } from '../../market/company';
import type { SourceItem } from '../../sources/source-item';
import { findMentions, type Mention } from './mentions';
import { parsePassage, type Passage } from './passage';
import { findShareLines } from './share-lines';

/** A lead names the parties at its start; later names are background. */
const LEAD_WORD_COUNT = 30;
const FINANCIAL_SECTORS = new Set(['Banks', 'Non-bank financial services']);

/** Tells whether `mention` is a financial firm giving its view of the economy or of another company. */
function isResearchHouse({ lines, start, end }: Mention, passage: Passage, issuerCount: number): boolean {
  if (!lines.some(({ sectorEn }) => FINANCIAL_SECTORS.has(sectorEn ?? ''))) return false;
  const givesOpinion = passage.hasCueEndingAt('opinion', start) || passage.hasCueStartingAt('opinion', end);
  const isSpeaker = passage.getSeparator(end).includes(':');
  return passage.hasCue('researchSubject') ? givesOpinion || isSpeaker : givesOpinion && issuerCount > 1;
}

function removePassingMentions(mentions: readonly Mention[], passage: Passage): Mention[] {
  const firstNameIndex = mentions[0]?.start ?? Infinity;
  if (isRoundup(passage, firstNameIndex)) {
    return mentions.filter(({ start }) => passage.hasCueEndingAt('financials', start));
  }
  const issuerCount = new Set(mentions.map(({ lines }) => lines)).size;
  return mentions.filter((mention) => !isResearchHouse(mention, passage, issuerCount));
}

/** Tells whether `passage` is a market wrap, a ranking or a price list. */
function isRoundup(passage: Passage, firstNameIndex: number): boolean {
  return passage.hasCue('listing') || passage.findCue('overview') < firstNameIndex;
}

/** The subject is the first company named, except that a tender offer's subject is its target. */
function findSubject(parties: readonly Mention[], headline: Passage): Mention | undefined {
  return parties.find(({ start }) => start > headline.findCue('tenderOffer')) ?? parties[0];
}

function findParties(headline: Passage, lead: Passage, directory: CompanyDirectory): Mention[] {
  const headlineMentions = findMentions(headline, directory);
  const leadMentions = findMentions(lead, directory).filter(({ isCertain }) => isCertain);
  const leadIssuers = new Set(leadMentions.map(({ lines }) => lines));
  const confirmedMentions = headlineMentions.filter(
    ({ isCertain, lines }) => isCertain || leadIssuers.has(lines),
  );
  const headlineParties = removePassingMentions(confirmedMentions, headline);
  if (isRoundup(headline, confirmedMentions[0]?.start ?? Infinity)) return headlineParties;

  const headlineIssuers = new Set(confirmedMentions.map(({ lines }) => lines));
  const leadParties = removePassingMentions(leadMentions, lead).filter(
    ({ lines, start }) => !headlineIssuers.has(lines) && start < lead.findCue('commentator'),
  );
  const subject = findSubject(headlineParties, headline);
  return [...(subject ? [subject] : []), ...headlineParties, ...leadParties];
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
