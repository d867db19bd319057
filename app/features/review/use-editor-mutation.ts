import type { ErrorCode } from '@egx/rules/errors';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation, type AnyVariables, type CombinedError, type DocumentInput } from 'urql';
import { getErrorCode } from '../../api/errors';

const SAVE_ERRORS: Partial<Record<ErrorCode, MessageDescriptor>> = {
  VERSION_CONFLICT: msg`Not saved: another editor or a source changed this meanwhile. Check the latest version, then try again.`,
  ALREADY_EXISTS: msg`Not saved: this entry already exists. Open it in the calendar to change it.`,
  FORBIDDEN: msg`Not saved: your account is no longer an editor’s.`,
  NOT_FOUND: msg`Not saved: this no longer exists.`,
  INVALID_INPUT: msg`Not saved: the server refused these values.`,
};
const DEFAULT_SAVE_ERROR = msg`Not saved. Check your connection and try again.`;

export interface SaveState<Data = unknown> {
  /** Defined once the mutation has succeeded. */
  data: Data | undefined;
  isSaving: boolean;
  errorMessage: string | undefined;
}

interface EditorMutation<Data, Variables> extends SaveState<Data> {
  error: CombinedError | undefined;
  /** Resolves to whether it succeeded. */
  save: (variables: Variables) => Promise<boolean>;
}

/** `onConflict` must load the latest version, which the next attempt then names. */
export function useEditorMutation<Data, Variables extends AnyVariables>(
  document: DocumentInput<Data, Variables>,
  onConflict?: () => void,
): EditorMutation<Data, Variables> {
  const { t } = useLingui();
  const [{ data, error, fetching }, executeMutation] = useMutation(document);

  async function save(variables: Variables): Promise<boolean> {
    const result = await executeMutation(variables);
    if (getErrorCode(result.error) === 'VERSION_CONFLICT') onConflict?.();
    return !result.error;
  }

  const errorMessage = error && t(SAVE_ERRORS[getErrorCode(error) ?? 'INTERNAL'] ?? DEFAULT_SAVE_ERROR);
  return { data: data ?? undefined, isSaving: fetching, error, errorMessage, save };
}
