import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Text } from '../../../ui/text';

export function DeleteEntryButton({ onConfirm }: { onConfirm: () => void }): ReactNode {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmDeletion(): void {
    setIsSheetOpen(false);
    onConfirm();
  }

  return (
    <>
      <Button variant="plain" label={t`Delete the entry`} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        title={t`Delete the entry`}
        confirmLabel={t`Delete`}
        isDestructive
        isOpen={isSheetOpen}
        onConfirm={confirmDeletion}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="muted">{t`Delete only an entry that was added by mistake. If the company called it off, mark it as cancelled instead.`}</Text>
      </ConfirmSheet>
    </>
  );
}
