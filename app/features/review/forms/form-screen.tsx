import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/button';
import { DiscardGuard } from '../../../ui/discard-guard';
import { ErrorText } from '../../../ui/field-frame';
import { BackHeader } from '../../../ui/header';
import { Column } from '../../../ui/layout';
import { Screen, ScreenScroll } from '../../../ui/screen';
import { MAX_TITLE_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import type { SaveState } from '../use-editor-mutation';

export interface FormScreenProps<Values extends FieldValues, Data> extends PropsWithChildren {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  saveState: SaveState<Data>;
  /** Stays above the fields while they scroll. */
  pinnedContent?: ReactNode;
  /** Follows the message of a failed save. */
  errorDetails?: ReactNode;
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
  errorDetails,
  onSubmit,
  onSaved,
  children,
}: FormScreenProps<Values, Data>): ReactNode {
  const { t } = useLingui();
  const { isDirty } = form.formState;
  const submitForm = form.handleSubmit(onSubmit, () => showToast({ message: t`Correct the marked fields.` }));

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
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.submitButton}
          onPress={() => void submitForm()}
        />
      </BackHeader>
      <Column grows>
        {errorMessage !== undefined && (
          <View style={styles.pinned}>
            <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.saveError}>
              <ErrorText message={errorMessage} />
              {errorDetails}
            </ScrollView>
          </View>
        )}
        {pinnedContent !== undefined && <View style={styles.pinned}>{pinnedContent}</View>}
        <ScreenScroll>{children}</ScreenScroll>
      </Column>
      <DiscardGuard hasUnsavedChanges={isDirty && !data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submitButton: { minHeight: MIN_TARGET_SIZE, marginHorizontal: SPACING.md, paddingHorizontal: SPACING.lg },
  // A percentage of the space above the keyboard, so that the focused field always has the rest.
  pinned: { maxHeight: '35%', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  saveError: { gap: SPACING.sm },
});
