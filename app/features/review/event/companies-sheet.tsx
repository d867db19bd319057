import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Text } from '../../../ui/text';
import { CompanyPicker } from '../company-picker';
import { useEditorMutation } from '../use-editor-mutation';
import { SetEventCompaniesMutation } from './mutations';
import { getEventVersion, type ReviewEventProps } from './review-event';

export function CompaniesSheet({
  event,
  reloadEvent,
  onClose,
}: ReviewEventProps & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const [selectedIds, setSelectedIds] = useState(event.companies.map(({ id }) => id));
  const { saveChanges, isSaving, errorMessage } = useEditorMutation(SetEventCompaniesMutation, reloadEvent);

  async function saveCompanies(companyIds: string[] | null): Promise<void> {
    if (await saveChanges({ event: getEventVersion(event), companyIds })) onClose();
  }

  return (
    <ConfirmSheet
      title={t`Fix the companies`}
      confirmLabel={t`Save`}
      isOpen
      isLoading={isSaving}
      errorMessage={errorMessage}
      onConfirm={() => void saveCompanies(selectedIds)}
      onClose={onClose}
    >
      <CompanyPicker companyIds={selectedIds} onChange={setSelectedIds} />
      <Text
        variant="label"
        color="muted"
      >{t`The first company is the subject of the news. The followers of an added one may be alerted.`}</Text>
      {event.review.hasEditedCompanies && (
        <Button
          variant="secondary"
          label={t`Use the sources’ companies`}
          disabled={isSaving}
          onPress={() => void saveCompanies(null)}
        />
      )}
    </ConfirmSheet>
  );
}
