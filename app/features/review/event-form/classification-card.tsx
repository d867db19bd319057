import { toFactValues } from '@egx/rules/corrections';
import { STAGES, type Topic } from '@egx/rules/events';
import { listFactFields } from '@egx/rules/fact-fields';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip';
import { FieldFrame } from '../../../ui/field-frame';
import { FormChipGroup } from '../../../ui/form-fields';
import { Collapsible } from '../collapsible';
import { CompanyPicker } from '../company-picker';
import { STAGE_LABELS, useFactLabels } from '../fact-labels';
import type { EventFormValues, ReviewedAction } from './form-values';

export interface ClassificationCardProps {
  form: UseFormReturn<EventFormValues>;
  /** What the event has now. Choosing the topic of one of them brings its facts. */
  actions: ReviewedAction[];
  topicOptions: { value: Topic | null; label: string }[];
  isInitiallyOpen: boolean;
}

/** Collapses to one line, so that the facts are in view without scrolling. */
export function ClassificationCard({
  form: { control, setValue },
  actions,
  topicOptions,
  isInitiallyOpen,
}: ClassificationCardProps): ReactNode {
  const { t } = useLingui();
  const { describeAction } = useFactLabels();
  const [topic, stage] = useWatch({ control, name: ['topic', 'stage'] });
  const companies = useController({ control, name: 'companyIds' });

  function selectTopic(newTopic: Topic | null): void {
    if (newTopic === topic) return;
    const values = toFactValues(actions.find((action) => action.topic === newTopic)?.facts ?? []);
    for (const { name } of listFactFields(newTopic)) setValue(`facts.${name}`, values[name] ?? null);
    setValue('topic', newTopic, { shouldDirty: true });
  }

  return (
    <Card>
      <Collapsible
        title={t`Companies, topic and stage`}
        subtitle={topic ? describeAction({ topic, stage }) : undefined}
        isInitiallyOpen={isInitiallyOpen}
      >
        {topic !== 'rate' && (
          <FieldFrame
            label={t`Companies`}
            hint={
              topic
                ? t`The first company is the subject of the news. The followers of an added one may be alerted.`
                : t`If you choose none, they are read from the text.`
            }
            error={companies.fieldState.error?.message}
          >
            <CompanyPicker companyIds={companies.field.value} onChange={companies.field.onChange} />
          </FieldFrame>
        )}
        <FieldFrame label={t`Topic`}>
          <ChipGroup label={t`Topic`} options={topicOptions} value={topic} onChange={selectTopic} />
        </FieldFrame>
        {topic !== null && (
          <FormChipGroup
            control={control}
            name="stage"
            label={t`Stage`}
            options={STAGES.map((value) => ({ value, label: t(STAGE_LABELS[value]) }))}
          />
        )}
      </Collapsible>
    </Card>
  );
}
