import { isMaterialTopic } from '@egx/rules/events';
import { listActions, omitDisputedFacts, type Reading } from '@egx/server/model/reading';
import type { SourceItem } from '@egx/server/model/source-item';
import { isEqual } from 'es-toolkit';
import { FORMS } from './forms';

export interface ReportAudit {
  form: { name: string; isWhole: boolean } | undefined;
  /** Each names a class of fault and then its subject, such as "languages disagree: dividend.perShare". */
  findings: string[];
}

/** Finds the faults that need no labels in the readings of one filing's languages. */
export function auditReport(versions: SourceItem[], readings: Reading[]): ReportAudit {
  const [reading] = readings;
  if (!reading || reading.topic === 'debt') return { form: undefined, findings: [] };

  const findings = listActions(reading).flatMap(({ topic, disputedFacts = [] }, index) =>
    disputedFacts
      .filter(() => isMaterialTopic(topic))
      .map((name) => {
        const [first, ...others] = readings.map(
          (version) => (listActions(version)[index]?.facts as Record<string, unknown>)[name],
        );
        const cause = others.every((value) => isEqual(value, first))
          ? 'failed arithmetic'
          : 'languages disagree';
        return `${cause}: ${topic}.${name}`;
      }),
  );
  if (reading.hasImpossibleDate) findings.push(`impossible date: ${reading.topic}`);

  const form = FORMS.find(({ title }) => versions.some((version) => title.test(version.title)));
  if (!form) return { form, findings };
  const action = listActions(omitDisputedFacts(reading)).find(({ topic }) => topic === form.topic);
  const missingNames = form.facts.filter((name) => !action || !(name in action.facts));
  const gaps = action
    ? missingNames.map((name) => `form not whole: ${form.name}.${name}`)
    : [`form not recognised: ${form.name}`];
  return { form: { name: form.name, isWhole: gaps.length === 0 }, findings: [...findings, ...gaps] };
}
