import { msg } from '@lingui/core/macro';
import { useMutation, type AnyVariables, type CombinedError, type DocumentInput } from 'urql';
import { describeRequestError, getErrorCode, type ApiErrorMessages } from '../../api/errors';

const API_ERROR_MESSAGES: ApiErrorMessages = {
  VERSION_CONFLICT: msg`Not saved: another editor or a source changed this meanwhile. Check the latest version, then try again.`,
  ALREADY_EXISTS: msg`Not saved: this entry already exists. Open it in the calendar to change it.`,
  FORBIDDEN: msg`Not saved: your account is no longer an editor’s.`,
  NOT_FOUND: msg`Not saved: this no longer exists.`,
  INVALID_INPUT: msg`Not saved: the server refused these values.`,
};

export interface SaveState<Data = unknown> {
  /** Defined once the mutation has succeeded. */
  data: Data | undefined;
  isSaving: boolean;
  errorMessage: string | undefined;
}

interface EditorMutation<Data, Variables> extends SaveState<Data> {
  error: CombinedError | undefined;
  /** Resolves to whether it succeeded. */
  saveChanges: (variables: Variables) => Promise<boolean>;
}

export function describeSaveError(error: CombinedError): string {
  return describeRequestError(error, API_ERROR_MESSAGES);
}

/** `onConflict` must load the latest version, which the next attempt then names. */
export function useEditorMutation<Data, Variables extends AnyVariables>(
  document: DocumentInput<Data, Variables>,
  onConflict?: () => void,
): EditorMutation<Data, Variables> {
  const [{ data, error, fetching }, executeMutation] = useMutation(document);

  async function saveChanges(variables: Variables): Promise<boolean> {
    const result = await executeMutation(variables);
    if (getErrorCode(result.error) === 'VERSION_CONFLICT') onConflict?.();
    return !result.error;
  }

  const errorMessage = error && describeSaveError(error);
  return { data: data ?? undefined, isSaving: fetching, error, errorMessage, saveChanges };
}
