import { EXPLAINED_IMPORTANCE } from '@egx/rules/events';
import {
  createTextEditSchema,
  getFieldLanguage,
  isExplanationField,
  TEXT_FIELDS,
  type TextValues,
} from '@egx/rules/review';
import { useLingui } from '@lingui/react/macro';
import { pick } from 'es-toolkit';
import { Fragment, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language';
import { Button } from '../../../ui/button';
import { navigateBack } from '../../../ui/header';
import { showToast } from '../../../ui/toast';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { EditEventTextMutation } from '../event/mutations';
import { getEventVersion, type ReviewEventProps } from '../event/review-event';
import { ReviewEventLoader } from '../event/review-event-loader';
import { QuotedText } from '../quoted-text';
import { INPUT_ERROR_MESSAGES } from '../review-labels';
import { useEditorMutation } from '../use-editor-mutation';
import { EventTextField } from './event-text-field';
import { FormScreen } from './form-screen';
import { ReplacedText } from './replaced-text';
import { SourcePane } from './source-pane';
import { useEditBase } from './use-edit-base';

export function TextEditorScreen(): ReactNode {
  return <ReviewEventLoader content={TextEditor} />;
}

function TextEditor({ event, reloadEvent }: ReviewEventProps): ReactNode {
  const { t } = useLingui();
  const [sourceLanguage, setSourceLanguage] = useState(useLanguage());
  const { base, previousBase, acceptNextVersion } = useEditBase(
    event,
    ({ id, review }) => `${id}:${review.version}`,
  );
  const schema = useMemo(() => createTextEditSchema(base), [base]);
  const form = useSchemaForm<TextValues>(schema, INPUT_ERROR_MESSAGES, {
    mode: 'onChange',
    values: pick(base, TEXT_FIELDS),
    resetOptions: { keepDirtyValues: true },
  });
  const { saveChanges, ...saveState } = useEditorMutation(EditEventTextMutation, () => {
    acceptNextVersion();
    reloadEvent();
  });
  const {
    trigger,
    formState: { dirtyFields },
  } = form;
  // Marks and focuses the field whose advice keeps the event pending.
  useEffect(() => void trigger(TEXT_FIELDS, { shouldFocus: true }), [trigger]);

  const fields = TEXT_FIELDS.filter(
    (field) => base.importance >= EXPLAINED_IMPORTANCE || !isExplanationField(field),
  );
  return (
    <FormScreen
      title={t`Edit the text`}
      submitLabel={base.review.status === 'pending' ? t`Publish` : t`Save`}
      form={form}
      saveState={saveState}
      pinnedContent={<SourcePane event={event} language={sourceLanguage} />}
      onSubmit={(text) => saveChanges({ event: getEventVersion(base), text })}
      onSaved={() => {
        navigateBack();
        showToast({ message: t`The text is saved.` });
      }}
    >
      {fields.map((field) => (
        <Fragment key={field}>
          <EventTextField
            control={form.control}
            name={field}
            onFocus={() => setSourceLanguage(getFieldLanguage(field))}
          />
          {previousBase && dirtyFields[field] && previousBase[field] !== base[field] && (
            <ReplacedText>
              <QuotedText variant="label" text={base[field] ?? t`Removed`} />
            </ReplacedText>
          )}
        </Fragment>
      ))}
      {base.review.editedFields.length > 0 && (
        <Button
          variant="plain"
          label={t`Restore the automatic text`}
          disabled={saveState.isSaving}
          onPress={() => void saveChanges({ event: getEventVersion(base), text: null })}
        />
      )}
    </FormScreen>
  );
}
