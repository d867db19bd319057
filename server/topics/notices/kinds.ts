import type { FilingKind } from '@egx/rules/events';
import { parseItemText } from '../../text/item-text';
import type { AnnotatedSentence } from '../../text/terms';
import { annotateText, assertsAny, mentionsAny, type AnnotatedText, type Concept } from '../lexicon';
import { ASSEMBLY_CONCEPTS } from '../stage';

/** A kind applies when the text asserts one concept of each of its lists. The first rule that applies wins. */
type KindRule = [FilingKind, ...(readonly Concept[])[]];

/** These say what a filing is about. */
const SUBJECT_RULES: KindRule[] = [
  ['fine', ['fine'], ['listingCommittee']],
  ['press_response', ['pressStory']],
  ['holder_trade', ['holderTrade']],
  ['treasury_shares', ['treasury'], ['board', 'intended', 'planned']],
  ['treasury_trade', ['treasury']],
  ['lawsuit', ['lawsuit']],
  ['price_move_statement', ['sharePrice']],
  ['contract', ['contract']],
  ['management_change', ['management', 'appointment']],
  ['budget', ['budget']],
];
/** These only say what paper it is. */
const PAPER_RULES: KindRule[] = [
  ['auditor_report', ['auditor']],
  ['periodic_form', ['periodicForm', 'unclaimed']],
  ['listing_decision', ['listingCommittee']],
  ['minutes', ['minutes'], [...ASSEMBLY_CONCEPTS, 'board']],
  ['assembly_decisions', ['resolutions'], ASSEMBLY_CONCEPTS],
  ['board_decisions', ['resolutions'], ['board']],
  ['board_meeting', ['call'], ['board']],
  ['financial_statements', ['statements']],
  ['regulator_statement', ['regulator']],
];
/** The subject that such a paper mentions is not its news. */
const SELF_CONTAINED_KINDS: (FilingKind | undefined)[] = [
  'auditor_report',
  'periodic_form',
  'listing_decision',
  'board_meeting',
];

/** Returns the kind of a filing, given each of its languages. A report about no company has one only as a holiday notice. */
export function findKind(
  texts: AnnotatedText[],
  attachmentNames: string[],
  hasIssuer: boolean,
): FilingKind | undefined {
  const titles = texts.map(({ title }) => title);
  if (!hasIssuer) return assertsAny(titles.flat(), 'holiday') ? 'holiday' : undefined;

  const wholeTexts = texts.map(({ sentences }) => sentences);
  const paper = applyRules(PAPER_RULES, titles);
  const subject =
    applyRules(SUBJECT_RULES, titles, wholeTexts) ?? applyRules(SUBJECT_RULES, wholeTexts.slice(0, 1));
  if (subject === 'fine' || subject === 'holder_trade') return subject;
  if (SELF_CONTAINED_KINDS.includes(paper)) return paper;
  const answersRumour = mentionsAny(
    wholeTexts.flat(),
    'intended',
    'acquisition',
    'merger',
    'tenderOffer',
    'offer',
    'increase',
  );
  if (!subject && !paper && !answersRumour && texts.some(statesNoMaterialNews)) return 'price_move_statement';
  const isBuyback = !subject && paper === 'board_decisions' && namesTreasuryShares(attachmentNames);
  return isBuyback
    ? 'treasury_shares'
    : (subject ?? paper ?? applyRules(PAPER_RULES, wholeTexts.slice(0, 1)) ?? 'statement');
}

export function statesNoMaterialNews({ body }: AnnotatedText): boolean {
  return body.some(({ terms }) =>
    terms.some(({ concept, context }) => concept === 'materialNews' && context === 'negated'),
  );
}

/** The first list of a rule must be in a language's `parts`, and the others in its `wholeTexts`. */
function applyRules(
  rules: KindRule[],
  parts: AnnotatedSentence[][],
  wholeTexts = parts,
): FilingKind | undefined {
  return parts
    .map((part, index) =>
      rules.find(
        ([, first = [], ...rest]) =>
          assertsAny(part, ...first) &&
          rest.every((concepts) => assertsAny(wholeTexts[index] ?? [], ...concepts)),
      ),
    )
    .find(Boolean)?.[0];
}

function namesTreasuryShares(attachmentNames: string[]): boolean {
  const { body } = annotateText(
    parseItemText({ title: '', body: attachmentNames.join('\n'), publishedAt: new Date(0) }),
  );
  return mentionsAny(body, 'treasury');
}
