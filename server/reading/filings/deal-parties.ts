import { compileVocabulary } from '@egx/rules/phrases';
import { partition, uniq } from 'es-toolkit';
import type { Company, CompanyDirectory } from '../../market/company';
import { findMentions } from '../companies/mentions';
import { parsePassage } from '../companies/passage';
import { findCueBefore } from '../text/cues';

export interface DealParties {
  /** The bidder comes last. */
  companies: Company[];
  /** False when the only listed party is the bidder. */
  hasListedTarget: boolean;
}

/** Allows for "شركة" or "the" before the name. */
const MAX_ROLE_GAP = 1;

const PARTY_ROLES = compileVocabulary({
  bidder: [
    'المقدم|مقدم|مقدما من',
    'تقدمت|تقدم به',
    'submitted|made|presented|launched|filed by|from',
    'offer by|from',
  ],
  adviser: ['مستشار مالي مستقل|', 'عن طريق', 'adviser|advisor|broker|through'],
});

/** Adds the listed companies that a deal's filing names to its issuers. Bidder and target both file an offer. */
export function findDealParties(
  content: string,
  issuers: Company[],
  directory: CompanyDirectory,
): DealParties {
  const passage = parsePassage(content);
  const roles = PARTY_ROLES.findLongest(passage.tokens);
  const parties = findMentions(passage, directory)
    .map((mention) => ({ ...mention, role: findCueBefore(roles, mention, MAX_ROLE_GAP)?.value }))
    .filter(({ isCertain, role }) => isCertain && role !== 'adviser');
  const [bidders, others] = partition(
    uniq([...issuers, ...parties.flatMap(({ lines }) => lines)]),
    (company) => parties.some(({ role, lines }) => role === 'bidder' && lines.includes(company)),
  );
  return { companies: [...others, ...bidders], hasListedTarget: others.length > 0 || bidders.length === 0 };
}
