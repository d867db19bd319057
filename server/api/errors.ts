import type { ErrorCode } from '@egx/rules/errors';
import type { FastifyBaseLogger } from 'fastify';
import { GraphQLError } from 'graphql';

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
