import type { ErrorCode } from '@egx/rules/errors';
import { CombinedError } from 'urql';

/** Returns undefined for a network error, and for an error that is not from the API. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  if (!(error instanceof CombinedError)) return undefined;
  return error.graphQLErrors[0]?.extensions.code as ErrorCode | undefined;
}
