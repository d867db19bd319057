export interface ErrorReport {
  level: 'error' | 'critical';
  message: string;
  /** Already redacted. */
  error?: Error;
  details: Record<string, unknown>;
}

/** Sends errors to a monitoring service. A report that cannot be sent is dropped silently. */
export interface ErrorReporter {
  sendReport(report: ErrorReport): void;
  /** Waits a bounded time for unsent reports. Call it before the process exits. */
  flushReports(): Promise<void>;
}
