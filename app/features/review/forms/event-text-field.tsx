import { getFieldLanguage, MAX_TEXT_LENGTHS, type TextField } from '@egx/rules/review';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { DIRECTIONS } from '../../../i18n/language';
import { FormTextField } from '../../../ui/form-fields';
import { TEXT_FIELD_LABELS } from '../review-labels';

interface EventTextFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values> & TextField;
  onFocus?: () => void;
}

export function EventTextField<Values extends FieldValues>(props: EventTextFieldProps<Values>): ReactNode {
  const { t } = useLingui();
  return (
    <FormTextField
      multiline
      label={t(TEXT_FIELD_LABELS[props.name])}
      direction={DIRECTIONS[getFieldLanguage(props.name)]}
      characterLimit={MAX_TEXT_LENGTHS[props.name]}
      {...props}
    />
  );
}
