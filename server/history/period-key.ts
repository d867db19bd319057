import { getMonthEnd } from '@egx/rules/months';
import type { Statement } from '../model/history';

type StatementPeriod = Pick<Statement, 'basis' | 'currency' | 'end' | 'monthCount'>;

/** Statements with the same key give the same measure. `monthOffset` shifts the period. */
export function getPeriodKey({ basis, currency, end, monthCount }: StatementPeriod, monthOffset = 0): string {
  return `${basis} ${currency} ${monthOffset ? getMonthEnd(end, monthOffset) : end} ${monthCount}`;
}

/** Statements with the same key can be subtracted from each other. */
export function getFiscalYearKey({ basis, currency, end, monthCount }: StatementPeriod): string {
  return `${basis} ${currency} ${getMonthEnd(end, -monthCount)}`;
}

/** Keeps the last statement of each period. */
export function indexByPeriod(statements: Statement[]): Map<string, Statement> {
  return new Map(statements.map((statement) => [getPeriodKey(statement), statement]));
}
