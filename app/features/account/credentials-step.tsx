import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/field-frame';
import { FormTextField } from '../../ui/form-fields';
import { Column } from '../../ui/layout';
import type { SignInFlow } from './challenge';
import { FormHeading } from './form-heading';
import { PasswordField } from './password-field';
import type { AccountForm } from './use-account-form';

const FLOWS = {
  sign_in: {
    icon: UserRound,
    title: msg`Sign in`,
    message: msg`We will e-mail you a code to confirm that it is you.`,
    alternative: { flow: 'sign_up', label: msg`Create an account` },
  },
  sign_up: {
    icon: UserRoundPlus,
    title: msg`Create an account`,
    message: msg`Get alerts for your stocks, and keep your list on every phone.`,
    alternative: { flow: 'sign_in', label: msg`I have an account` },
  },
  password_reset: {
    icon: KeyRound,
    title: msg`Reset your password`,
    message: msg`Choose a new password, then confirm it with the code that we e-mail you.`,
    alternative: { flow: 'sign_in', label: msg`Back to sign-in` },
  },
} as const;

interface CredentialsStepProps {
  flow: SignInFlow;
  form: AccountForm<{ email: string; password: string }>;
  onChangeFlow: (flow: SignInFlow) => void;
}

export function CredentialsStep({ flow, form, onChangeFlow }: CredentialsStepProps): ReactNode {
  const { t } = useLingui();
  const { icon, title, message, alternative } = FLOWS[flow];
  return (
    <>
      <FormHeading icon={icon} title={t(title)} message={t(message)} />
      <FormTextField
        control={form.control}
        name="email"
        label={t`E-mail address`}
        direction="ltr"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={flow === 'password_reset' ? t`New password` : t`Password`}
        isNew={flow !== 'sign_in'}
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      <Button
        label={form.errorMessage ? t`Try again` : t`Send the code`}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {flow === 'sign_in' && (
        <Button
          variant="plain"
          label={t`Forgot your password?`}
          onPress={() => onChangeFlow('password_reset')}
        />
      )}
      {flow === 'sign_up' && (
        <Button
          variant="plain"
          label={t`Privacy and legal notice`}
          onPress={() => router.navigate('/privacy')}
        />
      )}
      <Column grows />
      <Button
        variant="secondary"
        label={t(alternative.label)}
        onPress={() => onChangeFlow(alternative.flow)}
      />
    </>
  );
}
