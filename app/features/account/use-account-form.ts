import type { ErrorCode } from '@egx/rules/errors';
import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { ISchema } from 'yup';
import { describeRequestError, getErrorCode } from '../../api/errors';
import { useSchemaForm } from '../../ui/use-schema-form';
import { API_ERROR_MESSAGES, INPUT_ERROR_MESSAGES } from './error-messages';

interface AccountFormOptions<Values extends FieldValues> {
  schema: ISchema<Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** The field beside which an API error is shown. Any other error becomes `errorMessage`. */
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<NoInfer<Values>>>>;
  sendRequest: (values: NoInfer<Values>) => Promise<void>;
}

export interface AccountForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submitForm: () => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

/** A form that sends one request, and keeps its values if the request fails. */
export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  fieldsByErrorCode,
  sendRequest,
}: AccountFormOptions<Values>): AccountForm<Values> {
  // An error shown on blur would move the link that the user is about to tap.
  const form = useSchemaForm<Values>(schema, INPUT_ERROR_MESSAGES, { defaultValues, mode: 'onSubmit' });
  const { isSubmitting, errors } = form.formState;

  async function sendValues(values: Values): Promise<void> {
    try {
      await sendRequest(values);
    } catch (error) {
      const code = getErrorCode(error);
      form.setError((code && fieldsByErrorCode[code]) ?? 'root', {
        message: describeRequestError(error, API_ERROR_MESSAGES),
      });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(sendValues)();
  }

  return { ...form, submitForm, isSubmitting, errorMessage: errors.root?.message };
}
