import {
  MAX_REPORT_NOTE_LENGTH,
  reportSchema,
  type ReportInput,
  type ReportInputError,
  type ReportReason,
} from '@egx/rules/reports';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { CombinedError } from 'urql';
import { describeRequestError, type ApiErrorMessages } from '../../api/errors';
import { openSignIn } from '../../navigation/open-sign-in';
import { useViewer } from '../../stores/session-store';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { CheckMark } from '../../ui/check-mark';
import { ErrorText } from '../../ui/field-frame';
import { FormTextField } from '../../ui/form-fields';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { useSchemaForm } from '../../ui/use-schema-form';
import { REPORT_REASON_LABELS } from './report-reasons';

const INPUT_ERROR_MESSAGES: Record<ReportInputError, MessageDescriptor> = {
  reason_required: msg`Choose what the problem is.`,
  note_required: msg`Describe the problem in a few words.`,
  note_too_long: msg`The limit is ${MAX_REPORT_NOTE_LENGTH} characters.`,
};

const API_ERROR_MESSAGES: ApiErrorMessages = { NOT_FOUND: msg`This has already been withdrawn.` };

interface ReportSheetProps {
  reasons: readonly ReportReason[];
  isOpen: boolean;
  sendReport: (report: ReportInput) => Promise<{ error?: CombinedError }>;
  onClose: () => void;
}

/** "Report a problem", for any subject. Keep it mounted while closed, so that a typed note survives. */
export function ReportSheet({ reasons, isOpen, sendReport, onClose }: ReportSheetProps): ReactNode {
  const { t } = useLingui();
  const viewer = useViewer();
  const { control, formState, handleSubmit, reset, setError } = useSchemaForm<ReportInput>(
    reportSchema,
    INPUT_ERROR_MESSAGES,
    { defaultValues: { note: '' } },
  );

  const submitReport = handleSubmit(async (report) => {
    const { error } = await sendReport(report);
    if (error) {
      const reason = describeRequestError(error, API_ERROR_MESSAGES);
      setError('root', { message: t`The report was not sent. ${reason}` });
      return;
    }
    onClose();
    reset();
    showToast({ message: t`Thank you. Your report has reached our editors.` });
  });

  function signIn(): void {
    onClose();
    openSignIn();
  }

  return (
    <Sheet title={t`Report a problem`} isOpen={isOpen} onClose={onClose}>
      {viewer ? (
        <>
          <ReasonOptions control={control} reasons={reasons} />
          <FormTextField
            control={control}
            name="note"
            label={t`Details`}
            characterLimit={MAX_REPORT_NOTE_LENGTH}
            multiline
          />
          <ErrorText message={formState.errors.root?.message} />
          <Button
            label={t`Send report`}
            isLoading={formState.isSubmitting}
            onPress={() => void submitReport()}
          />
        </>
      ) : (
        <>
          <Text color="muted">{t`Sign in to send a report. Our editors do not see who sent it.`}</Text>
          <Button label={t`Sign in`} onPress={signIn} />
        </>
      )}
    </Sheet>
  );
}

function ReasonOptions({
  control,
  reasons,
}: { control: Control<ReportInput> } & Pick<ReportSheetProps, 'reasons'>): ReactNode {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <>
      <Column role="radiogroup" aria-label={t`The problem`}>
        <ListCard>
          {reasons.map((reason) => (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={field.value === reason}
              onPress={() => field.onChange(reason)}
            >
              <Row gap="md" style={styles.option}>
                <CheckMark isChecked={field.value === reason} />
                <Text>{t(REPORT_REASON_LABELS[reason])}</Text>
              </Row>
            </Touchable>
          ))}
        </ListCard>
      </Column>
      <ErrorText message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
