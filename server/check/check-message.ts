import type { Localized } from '@egx/rules/language';
import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import type { Verdict } from '@egx/rules/message-check';
import { compact, uniq } from 'es-toolkit';
import type { Company } from '../model/company';
import type { SourceSpan } from '../model/reading';
import type { Database } from '../platform/db/database';
import type { Runtime } from '../runtime';
import { annotateMessage, locateTerm, type MessageTerm } from './annotate';
import { listClaims, type Claim } from './claims';
import { loadEvidence } from './evidence';
import { SUBJECTS, type SubjectDefinition } from './subjects';
import { judgeClaim, type Finding } from './verdict';
import { composeHeadline, wordDifferences, type WordedDifference } from './wording';

export interface MessageCheck {
  verdict: Verdict;
  headline: Localized;
  /** One share line for each company in the message. The first is the one that the verdict is about. */
  companies: Company[];
  subject?: SubjectDefinition;
  /** The parts of the message that the verdict is about, in order and without overlap. */
  highlights: SourceSpan[];
  differences: WordedDifference[];
  eventId?: string;
  /** Newest first. */
  threadEventIds: string[];
}

export const MAX_CLAIM_COUNT = 4;
const MAX_TERM_COUNT = 100;
export const MAX_HIGHLIGHT_COUNT = 20;
export const MAX_THREAD_EVENT_COUNT = 10;
const UNCHECKED_CONCEPTS: MessageTerm['concept'][] = [
  'word',
  'market',
  'onto',
  'from',
  'to',
  'tentative',
  'TIME',
];

/** Compares a chat message with what was published. The verdict is that of its first claim that is not official. */
export async function checkMessage(
  { db, companies, now }: Pick<Runtime, 'db' | 'companies' | 'now'>,
  text: string,
): Promise<MessageCheck> {
  const today = getMarketDay(now());
  const terms = annotateMessage(text, companies.getDirectory(), today);
  const claims = listClaims(text, terms.slice(0, MAX_TERM_COUNT));
  const finding = markUnchecked(
    await judgeClaims(db, claims.slice(0, MAX_CLAIM_COUNT), today),
    claims[MAX_CLAIM_COUNT]?.terms[0] ?? terms[MAX_TERM_COUNT],
  );
  const { verdict = 'unclear', differences = [], claim, evidence } = finding ?? {};
  const issuers = uniq(compact([claim?.lines, ...terms.map(({ lines }) => lines)]));
  return {
    verdict,
    headline: composeHeadline(verdict, differences, evidence?.stage),
    companies: compact(issuers.slice(0, MAX_CLAIM_COUNT).map(([company]) => company)),
    subject: claim?.subject && SUBJECTS[claim.subject],
    highlights: claim ? listHighlights(terms, claim) : [],
    differences: wordDifferences(text, differences),
    eventId: evidence?.latestEventId,
    threadEventIds: evidence?.eventIds.toReversed().slice(0, MAX_THREAD_EVENT_COUNT) ?? [],
  };
}

async function judgeClaims(db: Database, claims: Claim[], today: IsoDate): Promise<Finding | undefined> {
  let firstFinding: Finding | undefined;
  for (const claim of claims) {
    const evidence = await loadEvidence(db, claim.lines, claim.subject && SUBJECTS[claim.subject].topic);
    const finding = judgeClaim(claim, evidence, today);
    if (finding.verdict !== 'official') return finding;
    firstFinding ??= finding;
  }
  return firstFinding;
}

/** A message with a term past the limits is not official, whatever its other claims are. */
function markUnchecked(
  finding: Finding | undefined,
  uncheckedTerm: MessageTerm | undefined,
): Finding | undefined {
  if (finding?.verdict !== 'official' || !uncheckedTerm) return finding;
  return { ...finding, verdict: 'differs', differences: [{ kind: 'wording', term: uncheckedTerm }] };
}

function listHighlights(terms: MessageTerm[], claim: Claim): SourceSpan[] {
  const checkedTerms = terms.filter(
    (term) =>
      term.lines === claim.lines ||
      (claim.terms.includes(term) && !UNCHECKED_CONCEPTS.includes(term.concept)),
  );
  const highlights: SourceSpan[] = [];
  for (const [start, end] of checkedTerms.slice(0, MAX_HIGHLIGHT_COUNT).map(locateTerm)) {
    const previous = highlights.at(-1);
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else highlights.push([start, end]);
  }
  return highlights;
}
