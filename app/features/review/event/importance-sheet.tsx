import { EXPLAINED_IMPORTANCE, MAX_IMPORTANCE, MIN_IMPORTANCE } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import { range } from 'es-toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { Callout } from '../../../ui/callout';
import { ChipGroup } from '../../../ui/chip';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Text } from '../../../ui/text';
import { useEditorMutation } from '../use-editor-mutation';
import { SetEventImportanceMutation } from './mutations';
import { getEventVersion, type ReviewEventProps } from './review-event';

const IMPORTANCE_OPTIONS = range(MIN_IMPORTANCE, MAX_IMPORTANCE + 1).map((value) => ({
  value,
  label: String(value),
}));

export function ImportanceSheet({
  event,
  reloadEvent,
  onClose,
}: ReviewEventProps & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const [importance, setImportance] = useState(event.review.hasEditedImportance ? event.importance : null);
  const { saveChanges, isSaving, errorMessage } = useEditorMutation(SetEventImportanceMutation, reloadEvent);
  const currentImportance = event.importance;
  const mayAlert =
    importance !== null && importance > currentImportance && importance >= EXPLAINED_IMPORTANCE;

  async function saveImportance(): Promise<void> {
    if (await saveChanges({ event: getEventVersion(event), importance })) onClose();
  }

  return (
    <ConfirmSheet
      title={t`Set the importance`}
      confirmLabel={t`Save`}
      isOpen
      isLoading={isSaving}
      errorMessage={errorMessage}
      onConfirm={() => void saveImportance()}
      onClose={onClose}
    >
      <ChipGroup
        label={t`Set the importance`}
        options={[...IMPORTANCE_OPTIONS, { value: null, label: t`By the formula` }]}
        value={importance}
        onChange={setImportance}
      />
      <Text variant="label" color="muted">
        {t`It is now ${currentImportance}. The feed shows an event from 2, and explains why it matters from 3.`}
      </Text>
      {mayAlert && (
        <Callout tone="warning" icon={BellRing} text={t`Readers who now qualify are alerted at once.`} />
      )}
    </ConfirmSheet>
  );
}
