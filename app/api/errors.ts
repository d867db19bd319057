import type { ErrorCode } from '@egx/rules/errors';
import type { CombinedError } from 'urql';

/** Returns undefined for a network error. */
export function getErrorCode(error: CombinedError | undefined): ErrorCode | undefined {
  return error?.graphQLErrors[0]?.extensions.code as ErrorCode | undefined;
}
