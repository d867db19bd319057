import type { Stage } from '@egx/rules/events';
import { countDaysBetween } from '@egx/rules/market-time';
import { compact } from 'es-toolkit';
import type { AppliedStatement, Matter, MatterStep, StepKind } from '../../model/matter';
import { isTentative } from '../../wording/stage';

export const MAX_STEP_COUNT = 6;
/** The assembly that votes on a proposed dividend meets within this time. */
const MAX_DAYS_TO_ASSEMBLY = 120;

type OptionalStep = MatterStep | false | undefined;

/** Lists what has happened in `matter` and what is still to come. `companyMatters` give a proposal its assembly. */
export function listSteps(matter: Matter, companyMatters: Matter[]): MatterStep[] {
  // An undated step before a dated one is not pending: its date was not read.
  const steps = compact(listTopicSteps(matter, companyMatters)).filter(
    (step, index, allSteps) => step.date !== undefined || allSteps.slice(index).every(({ date }) => !date),
  );
  if (matter.status === 'cancelled' || matter.status === 'postponed') {
    const kind = matter.status === 'cancelled' ? 'cancellation' : 'postponement';
    const date = listFilings(matter).findLast(({ stage }) => stage === matter.status)?.day ?? '';
    const pastSteps = steps.filter((step) => step.isDone ?? (step.date !== undefined && step.date < date));
    return pastSteps.length > 0 ? [...pastSteps, { kind, date, isDone: true }] : [];
  }
  return steps.length > 1 && steps.some(({ date }) => date) ? steps : [];
}

function listFilings({ statements }: Matter): AppliedStatement[] {
  return statements.filter(({ isOfficial, effect }) => isOfficial && effect !== 'context');
}

/** Returns the step of the filing that brought `matter` to `stage`. */
function findStageStep(matter: Matter, stage: Stage, kind: StepKind, firstDay = ''): MatterStep | undefined {
  const filing = listFilings(matter).find(
    (statement) => statement.day >= firstDay && (statement.stage === stage || statement.stage === 'declared'),
  );
  return filing?.stage === stage ? { kind, date: filing.day, isDone: true } : undefined;
}

/** A decision that was never filed is left out once the matter is past it. */
function listDecisionSteps(matter: Matter, proposalKind: StepKind, approval: MatterStep): OptionalStep[] {
  const proposal = findStageStep(matter, 'proposed', proposalKind);
  const filedApproval = findStageStep(matter, 'approved', approval.kind, proposal?.date);
  return [
    proposal,
    filedApproval ?? ((isTentative(matter.stage) || approval.date !== undefined) && approval),
  ];
}

function listTopicSteps(matter: Matter, companyMatters: Matter[]): OptionalStep[] {
  const { topic, terms } = matter;
  if (topic === 'dividend') return listDividendSteps(matter, companyMatters);
  const firstDay = listFilings(matter)[0]?.day;
  if (topic === 'assembly' && terms.date)
    return [
      { kind: 'call', date: firstDay, isDone: true },
      { kind: 'assembly', date: terms.date, time: terms.time },
    ];

  const decisions = listDecisionSteps(matter, topic === 'capital' ? 'proposal' : 'request', {
    kind: 'approval',
  });
  const cutOff: MatterStep = { kind: 'cut_off', date: terms.cutOffDate };
  switch (terms.action) {
    case 'bonus':
      return [...decisions, cutOff, { kind: 'distribution', date: terms.paymentDate }];
    case 'rights':
      return [
        ...decisions,
        cutOff,
        { kind: 'subscription_start', date: terms.subscriptionStart },
        { kind: 'subscription_end', date: terms.subscriptionEnd },
      ];
    case 'tender_offer':
      return matter.status === 'ended'
        ? [...decisions, { kind: 'completion', date: listFilings(matter).at(-1)?.day, isDone: true }]
        : [
            ...decisions,
            { kind: 'offer_start', date: terms.offerStart },
            { kind: 'offer_end', date: terms.offerEnd },
          ];
    case 'delisting':
      return [...decisions, { kind: 'delisting', date: terms.date }];
    case 'suspension':
      return [
        !isTentative(matter.stage) && {
          kind: 'suspension',
          date: terms.date ?? firstDay,
          time: terms.time,
          isDone: true,
        },
        { kind: 'resumption', date: terms.endDate, time: terms.endTime, isDone: matter.status === 'ended' },
      ];
    default:
      return [];
  }
}

function listDividendSteps(matter: Matter, companyMatters: Matter[]): OptionalStep[] {
  const { cutOffDate, paymentDate, instalments = [] } = matter.terms;
  const payments: MatterStep[] =
    instalments.length > 1
      ? [
          { kind: 'first_instalment', date: instalments[0]?.paymentDate },
          { kind: 'last_instalment', date: instalments.at(-1)?.paymentDate },
        ]
      : [{ kind: 'payment', date: paymentDate }];
  const date = findAssemblyDate(matter, companyMatters);
  const [proposal, assembly] = listDecisionSteps(matter, 'proposal', { kind: 'assembly', date });
  // The resolutions can be filed days after the meeting.
  return [
    proposal,
    assembly && { ...assembly, date: date ?? assembly.date },
    { kind: 'cut_off', date: cutOffDate },
    ...payments,
  ];
}

/** Returns the date of the first ordinary assembly between a dividend's proposal and its approval. */
function findAssemblyDate(dividend: Matter, companyMatters: Matter[]): string | undefined {
  const proposalDay = findStageStep(dividend, 'proposed', 'proposal')?.date;
  if (!proposalDay) return undefined;
  const decisionDay = listFilings(dividend).find(
    ({ stage }) => stage === 'approved' || stage === 'declared',
  )?.day;
  return companyMatters
    .filter(
      ({ topic, status, terms }) =>
        topic === 'assembly' && status === 'active' && terms.type !== 'extraordinary',
    )
    .flatMap(({ terms }) => terms.date ?? [])
    .sort()
    .find(
      (date) =>
        date > proposalDay &&
        date <= (decisionDay ?? date) &&
        countDaysBetween(proposalDay, date) <= MAX_DAYS_TO_ASSEMBLY,
    );
}
