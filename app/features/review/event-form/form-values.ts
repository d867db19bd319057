import { createFactsSchema, type FactValues } from '@egx/rules/corrections';
import type { Stage, Topic } from '@egx/rules/events';
import { createStatementSchema, type StatementInput } from '@egx/rules/manual-events';
import { eventCompanyIdsSchema } from '@egx/rules/review';
import type { UseFormProps, UseFormReturn } from 'react-hook-form';
import { lazy, object, type AnyObjectSchema, type ISchema } from 'yup';
import { useSchemaForm } from '../../../ui/use-schema-form';
import type { ReviewEvent } from '../event/review-event';
import { INPUT_ERROR_MESSAGES } from '../review-labels';

export type ReviewedAction = ReviewEvent['review']['actions'][number];

/** Only a manual event has the fields of a statement. */
export interface EventFormValues extends Partial<StatementInput> {
  companyIds: string[];
  /** Null when the topic of a manual event is to be read from its text. */
  topic: Topic | null;
  stage: Stage;
  facts: FactValues;
}

export function useEventForm({
  isManual,
  ...options
}: UseFormProps<EventFormValues> & { isManual: boolean }): UseFormReturn<EventFormValues> {
  const schema = lazy(({ topic }: EventFormValues) =>
    createFormSchema(topic, isManual),
  ) as ISchema<EventFormValues>;
  return useSchemaForm<EventFormValues>(schema, INPUT_ERROR_MESSAGES, options);
}

function createFormSchema(topic: Topic | null, isManual: boolean): AnyObjectSchema {
  const schema = object({ companyIds: eventCompanyIdsSchema, facts: createFactsSchema(topic, { isManual }) });
  return isManual ? schema.concat(createStatementSchema(topic)) : schema;
}
