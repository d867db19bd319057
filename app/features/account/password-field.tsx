import { MIN_PASSWORD_LENGTH } from '@egx/rules/accounts';
import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../../ui/form-fields';
import { IconButton } from '../../ui/icon-button';

type PasswordFieldProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values>> & {
  /** Shows the password rule, and lets a password manager suggest a value. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: PasswordFieldProps<Values>): ReactNode {
  const { t } = useLingui();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      direction="ltr"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      enterKeyHint="done"
      hint={
        isNew
          ? t`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words make a strong one.`
          : undefined
      }
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          size={20}
          color="muted"
          label={isRevealed ? t`Hide password` : t`Show password`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
