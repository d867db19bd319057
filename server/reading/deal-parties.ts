import { compileVocabulary } from '@egx/rules/phrases';
import { omit, range, union } from 'es-toolkit';
import type { CompanyDirectory } from '../model/company';
import type { Reading } from '../model/reading';
import { findCueAfter, findCueBefore } from '../text/cues';
import { CLAUSE_BREAK } from '../text/sentences';
import { findMentions } from './companies/mentions';
import { parsePassage, type Passage } from './companies/passage';

type DealReading = Extract<Reading, { topic: 'deal' }>;

interface Party {
  /** One for each of the issuer's share lines. */
  companyIds: string[];
  role: 'bidder' | 'target' | 'adviser' | undefined;
}

/** Allows for "شركة" or "the" before the name. */
const MAX_ROLE_GAP = 1;

const ROLES_BEFORE_NAME = compileVocabulary({
  bidder: [
    'مقدم|مقدما|إجباري|اختياري|عرض-شراء من',
    'تقدمت|تقدم به',
    'submitted|made|presented|launched|filed|offer by|from',
  ],
  target: [
    'على|شراء|لشراء كامل|باقي| أسهم',
    'من|على إجمالي| أسهم| رأسمال|رأس-مال',
    'إجباري|اختياري|استحواذ على|لأسهم',
    'offer|bid for|on the-shares-of|shares-of|',
    'acquire',
  ],
  adviser: ['مستشار مالي مستقل|', 'عن طريق', 'adviser|advisor|broker|through'],
});
const ROLES_AFTER_NAME = compileVocabulary({
  bidder: [
    'تتقدم|يتقدم|تقدم|يقدم|تودع|يودع|ترفع|يرفع|تعتزم|يعتزم',
    'files|submits|launches|makes|raises|to-launch|to-submit',
  ],
});

/** The first-named company, which for a filing is its issuer, is the bidder without being named again. */
const OWN_OFFERS = compileVocabulary({
  ownOffer: [
    'المجلس|الإدارة|الشركة|البنك على التقدم|تقديم بعرض|عرض',
    'تقدمت|قدمت|تتقدم الشركة بعرض|عرض|عرضا',
    'الشركة|البنك بشأن|بخصوص|عن| تقدمها|تقدمه|تقديمها|تقديمه بعرض|عرض|عرضا',
    'مقدم من الشركة|البنك لشراء|للاستحواذ|على',
    'board|directors|company approved|approves submitting|launching|making',
    'the company|bank submitted|submits|launched|launches a|an',
    'submitted by the company|bank to|for|on',
  ],
});

/** Adds the listed companies that a deal's filing names to its issuers. Bidder and target both file an offer. */
export function resolveFilingParties(reading: Reading, text: string, directory: CompanyDirectory): Reading {
  if (reading.topic !== 'deal') return reading;
  const passage = parsePassage(text);
  const parties = findParties(passage, directory);
  const companyIds = union(
    reading.companyIds,
    parties.flatMap((party) => party.companyIds),
  );
  const deal = { ...reading, companyIds };
  return deal.facts.action === 'tender_offer' ? orderOfferParties(deal, passage, parties) : deal;
}

export function resolvePressParties(reading: Reading, text: string, directory: CompanyDirectory): Reading {
  if (reading.topic !== 'deal' || reading.facts.action !== 'tender_offer') return reading;
  const passage = parsePassage(text);
  return orderOfferParties(reading, passage, findParties(passage, directory));
}

/** Puts the target of a tender offer first. An offer for an unlisted company is its bidder's acquisition. */
function orderOfferParties(offer: DealReading, passage: Passage, parties: Party[]): DealReading {
  const { companyIds, facts } = offer;
  const bidderIds = findBidderIds(offer, passage, parties);
  const candidateIds = bidderIds.length > 0 ? companyIds : listRoleIds(parties, 'target');
  const targetIds = companyIds.filter((id) => candidateIds.includes(id) && !bidderIds.includes(id));
  if (targetIds.length > 0) return { ...offer, companyIds: union(targetIds, companyIds) };
  // The offer's stake is an upper bound, and an acquisition's would read as exact.
  if (bidderIds.length > 0)
    return { ...offer, facts: { ...omit(facts, ['stakePercent']), action: 'acquisition' } };

  const hasSecondIssuer = parties.some((party) => !isFirstCompany(party, offer));
  return hasSecondIssuer ? { ...offer, facts: { ...facts, hasUnknownTarget: true } } : offer;
}

function findBidderIds(offer: DealReading, passage: Passage, parties: Party[]): string[] {
  const namedIds = listRoleIds(parties, 'bidder');
  if (namedIds.length > 0 || !statesOwnOffer(passage)) return namedIds;
  return parties.find((party) => isFirstCompany(party, offer))?.companyIds ?? offer.companyIds.slice(0, 1);
}

/** In "Gulf Dairy, which owns 35% of the company, submitted an offer", the company is not the verb's subject. */
function statesOwnOffer(passage: Passage): boolean {
  return OWN_OFFERS.findAll(passage.tokens).some(
    ({ start, end }) =>
      !range(start + 1, end).some((index) => CLAUSE_BREAK.test(passage.getSeparator(index))),
  );
}

function isFirstCompany({ companyIds }: Party, offer: DealReading): boolean {
  return companyIds.some((id) => id === offer.companyIds[0]);
}

function listRoleIds(parties: Party[], role: Party['role']): string[] {
  return parties.flatMap((party) => (party.role === role ? party.companyIds : []));
}

/** Returns the listed companies that `passage` names, except advisers. */
function findParties(passage: Passage, directory: CompanyDirectory): Party[] {
  const rolesBefore = ROLES_BEFORE_NAME.findLongest(passage.tokens);
  const rolesAfter = ROLES_AFTER_NAME.findLongest(passage.tokens);
  return findMentions(passage, directory)
    .filter(({ isCertain }) => isCertain)
    .map((mention) => {
      const role = findCueBefore(rolesBefore, mention, MAX_ROLE_GAP) ?? findCueAfter(rolesAfter, mention, 0);
      return { companyIds: mention.lines.map(({ id }) => id), role: role?.value };
    })
    .filter(({ role }) => role !== 'adviser');
}
