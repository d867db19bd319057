import { passwordChangeSchema } from '@egx/rules/accounts';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useClient } from 'urql';
import { graphql } from '../../api/graphql';
import { runMutation } from '../../api/requests';
import { useViewer } from '../../stores/session-store';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/field-frame';
import { BackHeader, navigateBack } from '../../ui/header';
import { Screen, ScreenScroll } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { FormHeading } from './form-heading';
import { PasswordField } from './password-field';
import { useAccountForm } from './use-account-form';

const ChangePasswordMutation = graphql(`
  mutation ChangePassword($currentPassword: String!, $newPassword: String!) {
    changePassword(currentPassword: $currentPassword, newPassword: $newPassword)
  }
`);

export function ChangePasswordScreen(): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const viewer = useViewer();
  const form = useAccountForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { INVALID_CREDENTIALS: 'currentPassword', PASSWORD_TOO_COMMON: 'newPassword' },
    sendRequest: async (passwords) => {
      await runMutation(client, ChangePasswordMutation, passwords);
      showToast({ message: t`Your password is changed` });
      navigateBack();
    },
  });

  if (!viewer) return <Redirect href="/sign-in" />;
  return (
    <Screen>
      <BackHeader />
      <ScreenScroll>
        <FormHeading
          icon={KeyRound}
          title={t`Change password`}
          message={t`You stay signed in here, and your other phones are signed out.`}
        />
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t`Current password`}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t`New password`}
          isNew
          onSubmitEditing={form.submitForm}
        />
        <ErrorText message={form.errorMessage} />
        <Button label={t`Save the new password`} isLoading={form.isSubmitting} onPress={form.submitForm} />
      </ScreenScroll>
    </Screen>
  );
}
