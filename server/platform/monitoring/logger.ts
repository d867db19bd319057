import { redactError } from '@egx/rules/redaction';
import { isPlainObject, isString } from 'es-toolkit';
import { levels, pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import type { ErrorReport, ErrorReporter } from './error-reporter';

const REPORT_LEVELS: Partial<Record<string, ErrorReport['level']>> = { error: 'error', fatal: 'critical' };

/** Returns a JSON logger that redacts `err` fields, and passes error-level entries to `errorReporter`. */
export function createLogger(
  level: string,
  { errorReporter, logDestination }: { errorReporter?: ErrorReporter; logDestination?: DestinationStream },
): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
      hooks: {
        logMethod(args, writeEntry, levelNumber) {
          writeEntry.apply(this, args);
          const reportLevel = REPORT_LEVELS[levels.labels[levelNumber] ?? ''];
          if (reportLevel) errorReporter?.sendReport(createReport(reportLevel, args));
        },
      },
    },
    logDestination,
  );
}

function serializeError(error: unknown): object | undefined {
  if (error === undefined) return undefined;
  // A SQLSTATE, or a system code such as ECONNREFUSED.
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return { ...toErrorFields(redactError(error)), code };
}

function toErrorFields({ name, message, stack, cause }: Error): object {
  return { type: name, message, stack, cause: cause instanceof Error ? toErrorFields(cause) : undefined };
}

function createReport(level: ErrorReport['level'], logArguments: unknown[]): ErrorReport {
  const { err, ...details }: Record<string, unknown> = logArguments.find(isPlainObject) ?? {};
  const message = logArguments.find(isString) ?? 'error';
  return { level, message, error: err ? redactError(err) : undefined, details };
}
