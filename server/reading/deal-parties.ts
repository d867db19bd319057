import { tokenizeText } from '@egx/rules/folding';
import { compileVocabulary } from '@egx/rules/phrases';
import { difference, omit, union } from 'es-toolkit';
import type { CompanyDirectory } from '../market/company';
import { findMentions } from './companies/mentions';
import { parsePassage } from './companies/passage';
import type { Reading } from './reading';
import { findCueAfter, findCueBefore } from './text/cues';

/** Allows for "شركة" or "the" before the name. */
const MAX_ROLE_GAP = 1;

const ROLES_BEFORE_NAME = compileVocabulary({
  bidder: [
    'مقدم|مقدما|إجباري|اختياري|عرض-شراء من',
    'تقدمت|تقدم به',
    'submitted|made|presented|launched|filed|offer by|from',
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
    'board|directors|company approved|approves submitting|launching|making',
    'the company|bank submitted|submits|launched|launches a|an',
  ],
});

/** Adds the listed companies that a deal's filing names to its issuers. Bidder and target both file an offer. */
export function addDealParties(reading: Reading, text: string, directory: CompanyDirectory): Reading {
  if (reading.topic !== 'deal') return reading;
  const parties = findParties(text, directory).filter(({ role }) => role !== 'adviser');
  return {
    ...reading,
    companyIds: union(
      reading.companyIds,
      parties.map(({ id }) => id),
    ),
  };
}

/** Puts the target of a tender offer first. An offer for an unlisted company is its bidder's acquisition. */
export function orderOfferParties(reading: Reading, text: string, directory: CompanyDirectory): Reading {
  if (reading.topic !== 'deal' || reading.facts.action !== 'tender_offer') return reading;
  const bidderIds = findBidderIds(reading, text, directory);
  const targetIds = difference(reading.companyIds, bidderIds);
  if (targetIds.length > 0 || bidderIds.length === 0)
    return { ...reading, companyIds: union(targetIds, reading.companyIds) };
  // The offer's stake is an upper bound, and an acquisition's would read as exact.
  return { ...reading, facts: { ...omit(reading.facts, ['stakePercent']), action: 'acquisition' } };
}

function findBidderIds({ companyIds }: Reading, text: string, directory: CompanyDirectory): string[] {
  const namedIds = findParties(text, directory).flatMap(({ id, role }) => (role === 'bidder' ? id : []));
  const isOwnOffer = namedIds.length === 0 && OWN_OFFERS.findAll(tokenizeText(text)).length > 0;
  return isOwnOffer ? companyIds.slice(0, 1) : namedIds;
}

function findParties(text: string, directory: CompanyDirectory): { id: string; role: string | undefined }[] {
  const passage = parsePassage(text);
  const rolesBefore = ROLES_BEFORE_NAME.findLongest(passage.tokens);
  const rolesAfter = ROLES_AFTER_NAME.findLongest(passage.tokens);
  return findMentions(passage, directory)
    .filter(({ isCertain }) => isCertain)
    .flatMap((mention) => {
      const role = findCueBefore(rolesBefore, mention, MAX_ROLE_GAP) ?? findCueAfter(rolesAfter, mention, 0);
      return mention.lines.map(({ id }) => ({ id, role: role?.value }));
    });
}
