import {
  ipoTermsSchema,
  manualEventSchema,
  SOURCE_ORIGINS,
  type IpoTermsInput,
  type ManualEventInput,
  type SourceOrigin,
} from '@egx/rules/manual-events';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { graphql } from '../../../api/graphql';
import { getReviewEventPath } from '../../../navigation/review-routes';
import { FieldFrame } from '../../../ui/field-frame';
import { FormChipGroup, FormDateTimeField, FormNumberField } from '../../../ui/form-fields';
import { Text } from '../../../ui/text';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { CompanyPicker } from '../company-picker';
import { INPUT_ERROR_MESSAGES } from '../review-labels';
import { useEditorMutation } from '../use-editor-mutation';
import { EventTextField } from './event-text-field';
import { FormScreen } from './form-screen';
import { OptionalHeading } from './optional-heading';
import { SourceLinkField } from './source-link-field';
import { getConflictingEvent, StatementConflict } from './statement-conflict';

const AddEventMutation = graphql(`
  mutation AddEvent($input: ManualEventInput!, $ipoTerms: IpoTermsInput, $replacedVersion: Int) {
    addEvent(input: $input, ipoTerms: $ipoTerms, replacedVersion: $replacedVersion) {
      id
    }
  }
`);

type FormValues = ManualEventInput & IpoTermsInput;

const formSchema = manualEventSchema.concat(ipoTermsSchema);

const ORIGIN_LABELS: Record<SourceOrigin, MessageDescriptor> = {
  egx: msg`The exchange`,
  fra: msg`The regulator`,
  cbe: msg`The central bank`,
  press: msg`The press`,
};

export function IpoScreen(): ReactNode {
  return <ManualEventForm isIpo />;
}

export function OtherEventScreen(): ReactNode {
  return <ManualEventForm isIpo={false} />;
}

function ManualEventForm({ isIpo }: { isIpo: boolean }): ReactNode {
  const { t } = useLingui();
  const form = useSchemaForm<FormValues>(formSchema, INPUT_ERROR_MESSAGES, {
    defaultValues: { companyIds: [] },
  });
  const { control } = form;
  const companies = useController({ control, name: 'companyIds' });
  const { saveChanges, error, ...saveState } = useEditorMutation(AddEventMutation);
  const conflictingEvent = getConflictingEvent(error);

  function publishEvent(values: FormValues): Promise<boolean> {
    return saveChanges({
      input: manualEventSchema.cast(values, { stripUnknown: true }),
      ipoTerms: isIpo ? ipoTermsSchema.cast(values, { stripUnknown: true }) : null,
      replacedVersion: conflictingEvent?.version,
    });
  }

  return (
    <FormScreen
      title={isIpo ? t`New share offering` : t`Other event`}
      submitLabel={t`Publish`}
      form={form}
      saveState={saveState}
      errorDetails={conflictingEvent && <StatementConflict event={conflictingEvent} />}
      onSubmit={publishEvent}
      onSaved={(data) => router.replace(getReviewEventPath(data.addEvent.id))}
    >
      <Text
        variant="label"
        color="muted"
      >{t`It is ranked, explained and alerted like any other event, and later reports join it.`}</Text>
      <EventTextField control={control} name="titleAr" />
      <FormChipGroup
        control={control}
        name="origin"
        label={t`Who published it`}
        options={SOURCE_ORIGINS.map((value) => ({ value, label: t(ORIGIN_LABELS[value]) }))}
      />
      <SourceLinkField control={control} name="url" />
      <OptionalHeading />
      <FieldFrame
        label={t`Companies`}
        hint={isIpo ? undefined : t`If you choose none, they are read from the text.`}
        error={companies.fieldState.error?.message}
      >
        <CompanyPicker companyIds={companies.field.value} onChange={companies.field.onChange} />
      </FieldFrame>
      {isIpo && <IpoTermFields control={control} />}
      <EventTextField control={control} name="summaryAr" />
      <EventTextField control={control} name="titleEn" />
      <EventTextField control={control} name="summaryEn" />
    </FormScreen>
  );
}

function IpoTermFields({ control }: { control: Control<FormValues> }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <FormNumberField control={control} name="pricePerShare" label={t`Price of a share (EGP)`} />
      <FormNumberField control={control} name="stakePercent" label={t`Stake on offer (%)`} />
      <FormDateTimeField
        control={control}
        name="subscriptionStart"
        mode="date"
        label={t`First day of subscription`}
      />
      <FormDateTimeField
        control={control}
        name="subscriptionEnd"
        mode="date"
        label={t`Last day of subscription`}
        hint={t`Dates from an official source also go on the calendar.`}
      />
    </>
  );
}
