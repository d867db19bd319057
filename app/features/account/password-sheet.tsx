import { credentialsSchema } from '@egx/rules/accounts';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Text } from '../../ui/text';
import { PasswordField } from './password-field';
import { useAccountForm } from './use-account-form';

const passwordFormSchema = credentialsSchema.pick(['password']);

interface PasswordSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isOpen: boolean;
  sendRequest: (password: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for the password before a sensitive request, and closes when it succeeds. */
export function PasswordSheet({
  message,
  sendRequest,
  onClose,
  ...sheetProps
}: PasswordSheetProps): ReactNode {
  const { t } = useLingui();
  const form = useAccountForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    fieldsByErrorCode: { INVALID_CREDENTIALS: 'password' },
    sendRequest: async ({ password }) => {
      await sendRequest(password);
      closeSheet();
    },
  });

  function closeSheet(): void {
    form.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={closeSheet}
      {...sheetProps}
    >
      <Text color="muted">{message}</Text>
      <PasswordField control={form.control} name="password" label={t`Password`} />
    </ConfirmSheet>
  );
}
