import { isMaterialTopic, type FilingKind, type Stage } from '@egx/rules/events';
import { isEqual, pick, sortBy } from 'es-toolkit';
import type { DocumentFindings } from '../../model/document';
import { lacksSize, listActions, SIZE_FACTS, type Action, type Reading } from '../../model/reading';
import { getKind, mergeActions } from './actions';
import { isEqualAtStatedPrecision } from './results';

/** These recall a whole period's decisions, or a third party's, so their documents announce nothing. */
const RETROSPECTIVE_KINDS: (FilingKind | undefined)[] = [
  'periodic_form',
  'auditor_report',
  'financial_statements',
  'budget',
  'listing_decision',
  'fine',
  'board_meeting',
];
/** Of several actions in a document, the first of these is the main one. */
const TOPIC_ORDER = ['company', 'dividend', 'capital', 'deal', 'ipo', 'results', 'assembly'];
const STAGE_ORDER: Stage[] = ['intended', 'proposed', 'approved', 'declared', 'completed'];

/** Joins the findings of one filing's documents. Its releases in two languages may round the same results differently. */
export function mergeFindings(allFindings: readonly DocumentFindings[]): DocumentFindings {
  const actions = allFindings.flatMap((findings) => findings.actions);
  const firstResults = actions.find(({ topic }) => topic === 'results');
  const mergedActions = mergeActions(
    actions.filter((action) => action.topic !== 'results' || action === firstResults),
  );
  return {
    actions: mergedActions,
    hasNews: allFindings.some(({ hasNews }) => hasNews),
    excerpt: allFindings.reduceRight((later, { excerpt }) => ({ ...later, ...excerpt }), {}),
    hasUnconfirmedFigure:
      mergedActions.some(lacksSize) && allFindings.some((findings) => findings.hasUnconfirmedFigure),
  };
}

/** Removes what is no news: `reportedReadings` are those of the company's other recent official events. */
export function selectNewFindings(
  findings: DocumentFindings,
  { kind }: Reading,
  reportedReadings: readonly Reading[],
): DocumentFindings {
  if (RETROSPECTIVE_KINDS.includes(kind)) return mergeFindings([]);
  const reportedActions = reportedReadings.flatMap(listActions);
  const actions = findings.actions.filter(
    (action) =>
      !(
        (kind === 'minutes' || action.topic === 'results') &&
        reportedActions.some((reported) => isRepetition(action, reported))
      ),
  );
  const isReportedMeeting =
    kind === 'minutes' &&
    reportedReadings.some((reading) => ['minutes', 'assembly_decisions'].includes(reading.kind ?? ''));
  const hasNews =
    findings.hasNews && !isReportedMeeting && (actions.length > 0 || findings.actions.length === 0);
  return {
    actions,
    hasNews,
    excerpt: hasNews ? findings.excerpt : {},
    hasUnconfirmedFigure: findings.hasUnconfirmedFigure && actions.some(lacksSize),
  };
}

/** Adds a filing's documents to the reading of its text. The text wins wherever the two differ. */
export function applyFindings(reading: Reading, findings: DocumentFindings | null | undefined): Reading {
  if (!findings || reading.stage === 'denial') return reading;
  const { companyIds, kind, otherActions = [], ...mainAction } = reading;
  const ownActions = [mainAction, ...otherActions].filter(({ topic }) => isMaterialTopic(topic));
  // A form is whole, and the papers of an assembly or of results list matters that nobody has decided on today.
  const isClosed = ownActions.some(
    ({ topic, stage }) => ['results', 'assembly'].includes(topic) || stage === 'declared',
  );
  const newActions = findings.actions.filter(
    ({ topic }) =>
      !ownActions.some((own) => own.topic === topic) &&
      (ownActions.length === 0 || (!isClosed && topic !== 'company')),
  );
  const [main, ...others] = [
    ...ownActions.map((own) =>
      addFacts(
        own,
        findings.actions.find(({ topic }) => topic === own.topic),
      ),
    ),
    ...sortBy(newActions, [({ topic }) => TOPIC_ORDER.indexOf(topic)]),
  ];
  if (!main)
    return findings.hasNews && reading.topic === 'routine' ? { ...reading, topic: 'company' } : reading;
  if (main.stage === 'denial') return { ...reading, topic: 'company', stage: 'denial' } as Reading;
  const stage = reading.stage === 'correction' ? reading.stage : main.stage;
  return {
    ...main,
    stage,
    companyIds,
    ...(kind && { kind }),
    ...(others.length > 0 && { otherActions: others }),
  };
}

function addFacts(own: Action, documented: Action | undefined): Action {
  if (!documented) return own;
  if (own.topic === 'results' && documented.topic === 'results' && own.facts.netProfit !== undefined) {
    const isSameStatement =
      isEqualAtStatedPrecision(own.facts.netProfit, documented.facts.netProfit ?? NaN) &&
      own.facts.currency === documented.facts.currency;
    return isSameStatement
      ? { ...own, facts: { ...pick(documented.facts, ['revenue']), ...own.facts } }
      : own;
  }
  if (hasDifferentFact(own, documented, Object.keys(own.facts))) return own;
  return {
    ...own,
    stage: own.stage === 'unstated' ? documented.stage : own.stage,
    facts: { ...documented.facts, ...own.facts },
  } as Action;
}

function isRepetition(action: Action, reported: Action): boolean {
  if (action.topic === 'results' && reported.topic === 'results')
    return !action.facts.period?.end || action.facts.period.end === reported.facts.period?.end;
  return (
    action.topic === reported.topic &&
    (getKind(action) === getKind(reported) || getKind(action) === 'increase') &&
    STAGE_ORDER.indexOf(action.stage) <= STAGE_ORDER.indexOf(reported.stage) &&
    !hasDifferentFact(action, reported, SIZE_FACTS)
  );
}

function hasDifferentFact(first: Action, second: Action, names: string[]): boolean {
  const [firstFacts, secondFacts]: [Record<string, unknown>, Record<string, unknown>] = [
    { ...first.facts },
    { ...second.facts },
  ];
  return names.some(
    (name) =>
      firstFacts[name] !== undefined &&
      secondFacts[name] !== undefined &&
      !isEqual(firstFacts[name], secondFacts[name]),
  );
}
