import type { FactValues } from '@egx/rules/corrections';
import { ENTITLEMENT_DATES, listFactFields, type FactValue } from '@egx/rules/fact-fields';
import { cloneDeep, isPlainObject, omit, omitBy, pick } from 'es-toolkit';
import { get, isEmpty, set, unset } from 'es-toolkit/compat';
import type { DividendFacts } from '../model/facts';
import type { TopicFacts } from '../model/reading';

/** The paths of the facts that restate a field and have none of their own. They go when it changes. */
const RESTATING_PATHS: Partial<Record<string, string[]>> = {
  netProfit: ['direction', 'statedChangePercent'],
  priorNetProfit: ['direction', 'statedChangePercent'],
  period_start: ['period.monthCount', 'priorPeriod'],
  period_end: ['period.monthCount', 'priorPeriod'],
};

/** Returns the stated facts that have a field. */
export function getFactValues({ topic, facts }: TopicFacts): FactValues {
  const entries = listFactFields(topic).map(
    ({ name }) => [name, get(facts, name.split('_')) as FactValue | undefined] as const,
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Returns `action` with `values` in place of its own. A null value removes its fact. */
export function setFactValues<Action extends TopicFacts>(action: Action, values: FactValues): Action {
  const facts = cloneDeep(action.facts) as Record<string, unknown>;
  for (const [name, value] of Object.entries(values)) {
    if (value === null) unset(facts, name.split('_'));
    else set(facts, name.split('_'), value);
    for (const path of RESTATING_PATHS[name] ?? []) unset(facts, path);
  }
  const statedFacts = omitBy(facts, (fact) => isPlainObject(fact) && isEmpty(fact));
  return { ...action, facts: alignInstalments(statedFacts) };
}

/** Drops the instalments without an amount, and gives the first one the dates of the dividend. */
function alignInstalments({ instalments = [], ...facts }: DividendFacts): DividendFacts {
  const [first, ...others] = instalments.filter(({ perShare }) => perShare);
  if (!first) return facts;
  const datedFirst = { ...omit(first, ENTITLEMENT_DATES), ...pick(facts, ENTITLEMENT_DATES) };
  return { ...facts, instalments: [datedFirst, ...others] };
}
