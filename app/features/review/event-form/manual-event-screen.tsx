import { EDITABLE_TOPICS, toFactEntries } from '@egx/rules/corrections';
import {
  createStatementSchema,
  SOURCE_ORIGINS,
  STATEMENT_TEXT_FIELDS,
  type SourceOrigin,
} from '@egx/rules/manual-events';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { graphql } from '../../../api/graphql';
import { getReviewEventPath } from '../../../navigation/review-routes';
import { FormChipGroup, FormTextField } from '../../../ui/form-fields';
import { Text } from '../../../ui/text';
import { EventTextField } from '../forms/event-text-field';
import { OptionalHeading } from '../forms/optional-heading';
import { useEditorMutation } from '../use-editor-mutation';
import { EventForm } from './event-form';
import { useEventForm, type EventFormValues } from './form-values';
import { getConflictingEvent, StatementConflict } from './statement-conflict';

const AddEventMutation = graphql(`
  mutation AddEvent($input: ManualEventInput!, $action: ManualActionInput, $replacedVersion: Int) {
    addEvent(input: $input, action: $action, replacedVersion: $replacedVersion) {
      id
    }
  }
`);

const ORIGIN_LABELS: Record<SourceOrigin, MessageDescriptor> = {
  egx: msg`The exchange`,
  fra: msg`The regulator`,
  cbe: msg`The central bank`,
  press: msg`The press`,
};

/** The route's `topic` is the one that is selected at first. */
export function ManualEventScreen(): ReactNode {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ topic?: string }>();
  const initialTopic = EDITABLE_TOPICS.find((topic) => topic === params.topic) ?? null;
  const form = useEventForm({
    isManual: true,
    defaultValues: {
      companyIds: [],
      topic: initialTopic,
      stage: 'unstated',
      facts: {},
      origin: initialTopic === 'rate' ? 'cbe' : undefined,
    },
  });
  const { saveChanges, error, ...saveState } = useEditorMutation(AddEventMutation);
  const conflictingEvent = getConflictingEvent(error);

  function publishEvent({
    companyIds,
    topic,
    stage,
    facts,
    ...statement
  }: EventFormValues): Promise<boolean> {
    return saveChanges({
      input: { ...createStatementSchema(topic).cast(statement), companyIds },
      action: topic && { topic, stage, facts: toFactEntries(topic, facts) },
      replacedVersion: conflictingEvent?.version,
    });
  }

  return (
    <EventForm
      title={t`Add an event`}
      submitLabel={t`Publish`}
      form={form}
      extraTopicOption={{ value: null, label: t`Read it from the text` }}
      saveState={saveState}
      introduction={
        <Text
          variant="label"
          color="muted"
        >{t`It is ranked, explained and alerted like any other event, and later reports join it.`}</Text>
      }
      errorDetails={conflictingEvent && <StatementConflict event={conflictingEvent} />}
      onSubmit={publishEvent}
      onSaved={(data) => router.replace(getReviewEventPath(data.addEvent.id))}
    >
      <StatementInputs control={form.control} />
    </EventForm>
  );
}

function StatementInputs({ control }: { control: Control<EventFormValues> }): ReactNode {
  const { t } = useLingui();
  const topic = useWatch({ control, name: 'topic' });
  const [titleField, ...optionalFields] = STATEMENT_TEXT_FIELDS;
  return (
    <>
      <FormChipGroup
        control={control}
        name="origin"
        label={t`Who published it`}
        options={SOURCE_ORIGINS.map((value) => ({ value, label: t(ORIGIN_LABELS[value]) }))}
      />
      <FormTextField
        control={control}
        name="url"
        label={t`Link to the source`}
        direction="ltr"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {topic !== 'rate' && (
        <>
          <EventTextField control={control} name={titleField} />
          <OptionalHeading />
          {optionalFields.map((name) => (
            <EventTextField key={name} control={control} name={name} />
          ))}
        </>
      )}
    </>
  );
}
