import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { DiscardGuard } from '../../../ui/discard-guard';
import { ErrorText } from '../../../ui/field-frame';
import { BackHeader } from '../../../ui/header';
import { Column } from '../../../ui/layout';
import { Screen, ScreenScroll } from '../../../ui/screen';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme';
import type { SaveState } from '../use-editor-mutation';

interface FormScreenProps<Values extends FieldValues, Data> extends PropsWithChildren {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  saveState: SaveState<Data>;
  /** Stays above the fields while they scroll. */
  pinnedContent?: ReactNode;
  onSubmit: (values: Values) => unknown;
  /** Leaves the screen. It runs once the discard guard is off. */
  onSaved: (data: Data) => void;
}

/** The submit button is in the header, where the keyboard never covers it. */
export function FormScreen<Values extends FieldValues, Data>({
  title,
  submitLabel,
  form,
  saveState: { data, isSaving, errorMessage },
  pinnedContent,
  onSubmit,
  onSaved,
  children,
}: FormScreenProps<Values, Data>): ReactNode {
  const { t } = useLingui();
  const { errors, isDirty, isSubmitted } = form.formState;
  const hasInvalidFields = isSubmitted && Object.keys(errors).length > 0;

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (data) handleSaved(data);
  }, [data]);

  return (
    <Screen>
      <BackHeader title={title}>
        <Button
          label={submitLabel}
          isLoading={isSaving}
          style={styles.submitButton}
          onPress={() => void form.handleSubmit(onSubmit)()}
        />
      </BackHeader>
      <Column gap="sm" style={styles.pinned}>
        <ErrorText message={hasInvalidFields ? t`Correct the marked fields.` : errorMessage} />
        {pinnedContent}
      </Column>
      <ScreenScroll>{children}</ScreenScroll>
      <DiscardGuard hasUnsavedChanges={isDirty && !data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submitButton: { minHeight: MIN_TARGET_SIZE, marginHorizontal: SPACING.md, paddingHorizontal: SPACING.lg },
  pinned: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
