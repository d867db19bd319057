import { yupResolver } from '@hookform/resolvers/yup';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  useForm,
  type UseFormProps,
  type FieldError,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, ISchema } from 'yup';

/** User-facing messages, by a schema's message key or by the name of its test. */
type ErrorMessages = Partial<Record<string, MessageDescriptor>>;

const FALLBACK_MESSAGE = msg`Check this value.`;

/** A form that `schema` validates. Its errors carry the translated text of `errorMessages`. */
export function useSchemaForm<Values extends FieldValues>(
  schema: ISchema<Values>,
  errorMessages: ErrorMessages,
  options: UseFormProps<Values>,
): UseFormReturn<Values> {
  const { t } = useLingui();
  const validateValues = yupResolver(schema as AnyObjectSchema) as Resolver<Values>;
  const resolver: Resolver<Values> = async (...resolverArguments) => {
    const result = await validateValues(...resolverArguments);
    for (const error of listFieldErrors(result.errors)) {
      error.message = t(errorMessages[error.message ?? ''] ?? errorMessages[error.type] ?? FALLBACK_MESSAGE);
    }
    return result;
  };
  return useForm({ resolver, mode: 'onTouched', ...options });
}

/** The errors of nested fields are nested in the same way. */
function listFieldErrors(errors: object): FieldError[] {
  return (Object.values(errors) as FieldError[]).flatMap((error) =>
    typeof error.message === 'string' ? error : listFieldErrors(error),
  );
}
