import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField } from '../../../ui/form-fields';

export function SourceLinkField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPath<Values>;
}): ReactNode {
  const { t } = useLingui();
  return (
    <FormTextField
      label={t`Link to the source`}
      direction="ltr"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
