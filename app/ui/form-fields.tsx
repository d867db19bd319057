import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from './chip';
import { DateTimeInput } from './date-time-input';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { TextField } from './text-field';

interface FormFieldProps<Values extends FieldValues, Name = FieldPath<Values>> extends Omit<
  FieldFrameProps,
  'error'
> {
  control: Control<Values>;
  name: Name;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values> & ComponentProps<typeof TextField>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}

export function FormChipGroup<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  ...frameProps
}: FormFieldProps<Values, Name> & Pick<ChipGroupProps<FieldPathValue<Values, Name>>, 'options'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} {...frameProps}>
      <ChipGroup label={frameProps.label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function FormDateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  ...frameProps
}: FormFieldProps<Values> & Pick<ComponentProps<typeof DateTimeInput>, 'mode'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} {...frameProps}>
      <DateTimeInput
        label={frameProps.label}
        mode={mode}
        value={field.value ?? null}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
