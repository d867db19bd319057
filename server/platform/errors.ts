import type { ErrorCode } from '@egx/rules/errors';
import { sanitizeLine } from '@egx/rules/sanitize';
import type { FastifyBaseLogger } from 'fastify';
import { GraphQLError } from 'graphql';

const MAX_DESCRIPTION_LENGTH = 500;

/** An expected failure. Clients branch on `code`; `message` is for developers. */
export class ApiError extends GraphQLError {
  constructor(code: ErrorCode, message: string, details: Record<string, unknown> = {}) {
    super(message, { extensions: { code, ...details } });
  }
}

/** Logs an unexpected resolver error and replaces its message, which can contain SQL or user data. */
export function maskUnexpectedError(error: GraphQLError, log: FastifyBaseLogger): GraphQLError {
  if (!error.path || error.originalError instanceof ApiError) return error;
  log.error({ err: error.originalError ?? error, path: error.path }, 'resolver failed');
  return new GraphQLError('Internal server error', { path: error.path, extensions: { code: 'INTERNAL' } });
}

/** Returns the message of `error` as one line that is safe to store. */
export function describeError(error: unknown): string {
  // A failed connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  const message = error instanceof Error ? error.message : String(error);
  return sanitizeLine(message.slice(0, MAX_DESCRIPTION_LENGTH));
}
