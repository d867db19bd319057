import {
  CALENDAR_ENTRY_STATUSES,
  CALENDAR_ENTRY_TYPES,
  calendarEntrySchema,
  type CalendarEntryInput,
} from '@egx/rules/calendar';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { graphql, type ResultOf } from '../../../api/graphql';
import { CalendarEntryFragment } from '../../../components/calendar/calendar-query';
import { EventText } from '../../../components/event/event-text';
import { ErrorText, FieldFrame } from '../../../ui/field-frame';
import { FormChipGroup, FormDateTimeField, FormTextField } from '../../../ui/form-fields';
import { navigateBack } from '../../../ui/header';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { CompanyPicker } from '../company-picker';
import { EditorActionFragment, History } from '../history';
import {
  CALENDAR_FIELD_LABELS as LABELS,
  CALENDAR_VALUE_LABELS,
  INPUT_ERROR_MESSAGES,
} from '../review-labels';
import { useEditorMutation } from '../use-editor-mutation';
import { DeleteEntryButton } from './delete-entry-button';
import { FormScreen } from './form-screen';
import { OptionalHeading } from './optional-heading';
import { useEditBase } from './use-edit-base';

export const EditableEntryFragment = graphql(
  `
    fragment EditableEntry on CalendarEntry {
      ...CalendarEntry
      isManual
      history {
        ...EditorAction
      }
    }
  `,
  [CalendarEntryFragment, EditorActionFragment],
);

const SaveCalendarEntryMutation = graphql(`
  mutation SaveCalendarEntry($input: CalendarEntryInput!, $entry: CalendarEntryVersionInput) {
    saveCalendarEntry(input: $input, entry: $entry)
  }
`);

const DeleteCalendarEntryMutation = graphql(`
  mutation DeleteCalendarEntry($entry: CalendarEntryVersionInput!) {
    deleteCalendarEntry(entry: $entry)
  }
`);

type EditableEntry = ResultOf<typeof EditableEntryFragment>;

const TEXT_FIELDS = ['titleAr', 'detailsAr', 'titleEn', 'detailsEn'] as const;

/** By the names of the tests of `calendarEntrySchema`. */
const ERROR_MESSAGES = {
  required: INPUT_ERROR_MESSAGES.required,
  optionality: INPUT_ERROR_MESSAGES.required,
  nullable: INPUT_ERROR_MESSAGES.required,
  date: INPUT_ERROR_MESSAGES.date_invalid,
  max: INPUT_ERROR_MESSAGES.too_long,
  advice: INPUT_ERROR_MESSAGES.contains_advice,
  range: msg`Choose a day within a year after the first.`,
  'single-day': msg`An entry of several days has no time.`,
};

interface CalendarEntryFormProps {
  /** Null for a new entry. */
  entry: EditableEntry | null;
  reloadEntry?: () => void;
}

export function CalendarEntryForm({ entry, reloadEntry }: CalendarEntryFormProps): ReactNode {
  const { t } = useLingui();
  const { base, acceptNextVersion } = useEditBase(entry, (subject) => subject?.sequence ?? 0);
  const form = useSchemaForm<CalendarEntryInput>(calendarEntrySchema, ERROR_MESSAGES, {
    defaultValues: { status: 'scheduled' },
    values: base ? toFormValues(base) : undefined,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const company = useController({ control, name: 'companyId' });
  const { saveChanges, ...saveState } = useEditorMutation(SaveCalendarEntryMutation, loadNextVersion);
  const deletion = useEditorMutation(DeleteCalendarEntryMutation, loadNextVersion);

  function loadNextVersion(): void {
    acceptNextVersion();
    reloadEntry?.();
  }

  return (
    <FormScreen<CalendarEntryInput, unknown>
      title={t`Calendar entry`}
      submitLabel={t`Save`}
      form={form}
      saveState={deletion.data ? deletion : saveState}
      onSubmit={(input) => saveChanges({ input, entry: base && pick(base, ['id', 'sequence']) })}
      onSaved={() => {
        navigateBack();
        showToast({ message: t`The calendar is updated.` });
      }}
    >
      {base && <EventText variant="headline" ar={base.titleAr} en={base.titleEn} />}
      {base && !base.isManual && (
        <Text
          variant="label"
          color="muted"
        >{t`A new date or status also corrects the event that announced it.`}</Text>
      )}
      {base && (
        <FormChipGroup
          control={control}
          name="status"
          label={t(LABELS.status)}
          options={CALENDAR_ENTRY_STATUSES.map((value) => ({
            value,
            label: t(CALENDAR_VALUE_LABELS[value]),
          }))}
        />
      )}
      {(!base || base.isManual) && (
        <>
          <FormChipGroup
            control={control}
            name="type"
            label={t(LABELS.type)}
            options={CALENDAR_ENTRY_TYPES.map((value) => ({ value, label: t(CALENDAR_VALUE_LABELS[value]) }))}
          />
          <FieldFrame
            label={t`The company`}
            hint={t`Not needed for a rate decision, or for an IPO with a title.`}
            error={company.fieldState.error?.message}
          >
            <CompanyPicker
              companyIds={company.field.value ? [company.field.value] : []}
              onChange={(companyIds) => company.field.onChange(companyIds.at(-1) ?? null)}
            />
          </FieldFrame>
        </>
      )}
      <FormDateTimeField control={control} name="date" mode="date" label={t(LABELS.date)} />
      <OptionalHeading />
      <FormDateTimeField control={control} name="time" mode="time" label={t(LABELS.time)} />
      <FormDateTimeField control={control} name="endDate" mode="date" label={t(LABELS.endDate)} />
      {TEXT_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(LABELS[name])}
          direction={name.endsWith('Ar') ? 'rtl' : 'ltr'}
          multiline
        />
      ))}
      {base?.isManual && (
        <DeleteEntryButton
          onConfirm={() => void deletion.saveChanges({ entry: pick(base, ['id', 'sequence']) })}
        />
      )}
      <ErrorText message={deletion.errorMessage} />
      <History actions={entry?.history ?? []} />
    </FormScreen>
  );
}

function toFormValues(entry: EditableEntry): CalendarEntryInput {
  return {
    ...pick(entry, ['type', 'status', 'date', 'time', ...TEXT_FIELDS]),
    companyId: entry.companies[0]?.id ?? null,
    endDate: entry.endDate === entry.date ? null : entry.endDate,
  };
}
