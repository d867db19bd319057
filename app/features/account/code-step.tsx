import { CODE_LIFETIME_MINUTES, codeSchema } from '@egx/rules/accounts';
import { useLingui } from '@lingui/react/macro';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useClient } from 'urql';
import { object } from 'yup';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/field-frame';
import { FormTextField } from '../../ui/form-fields';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { signInWithCode, type Challenge } from './challenge';
import { EmailText } from './email-text';
import { FormHeading } from './form-heading';
import { ResendButton } from './resend-button';
import { useAccountForm } from './use-account-form';

const codeFormSchema = object({ code: codeSchema });

interface CodeStepProps {
  challenge: Challenge;
  onResend: (challenge: Challenge) => void;
  onBack: () => void;
}

export function CodeStep({ challenge, onResend, onBack }: CodeStepProps): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const { codeLength, email } = challenge;
  const form = useAccountForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    fieldsByErrorCode: { INVALID_CODE: 'code', CODE_EXPIRED: 'code' },
    sendRequest: async ({ code }) => {
      await signInWithCode(client, challenge, code);
      showToast({ message: t`You are signed in` });
    },
  });

  function changeCode(text: string): void {
    form.setValue('code', text);
    form.clearErrors();
    if (codeSchema.cast(text).length === codeLength) form.submitForm();
  }

  return (
    <>
      <FormHeading icon={MailCheck} title={t`Check your inbox`} message={t`We sent a message to:`} />
      <EmailText email={email} />
      <FormTextField
        control={form.control}
        name="code"
        label={t`Code`}
        hint={t`${codeLength} digits, valid for ${CODE_LIFETIME_MINUTES} minutes`}
        direction="ltr"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={changeCode}
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      <Button
        label={form.errorMessage ? t`Try again` : t`Confirm the code`}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Text variant="label" color="muted" align="center">{t`No message? Look in the spam folder.`}</Text>
      <ResendButton challenge={challenge} onResend={onResend} onPasswordRequired={onBack} />
      <Column grows />
      <Button variant="secondary" label={t`Change the address`} onPress={onBack} />
    </>
  );
}
