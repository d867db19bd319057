import { object, string } from 'yup';
import { INDEX_CODES, type IndexQuote, type MarketSummary } from '../model/market-index';
import { finiteNumberSchema, timestampSchema, TYPE_ERROR } from './records';

const MAX_SHARE_LINE_COUNT = 10_000;

const countSchema = finiteNumberSchema.integer().min(0).max(MAX_SHARE_LINE_COUNT).required();

const indexQuoteSchema = object({
  indexCode: string().typeError(TYPE_ERROR).oneOf(INDEX_CODES).required(),
  last: finiteNumberSchema.positive().required(),
  changePct: finiteNumberSchema.required(),
  asOf: timestampSchema,
})
  .label('record')
  .typeError('record must be a JSON object');

const summarySchema = object({
  risingCount: countSchema,
  fallingCount: countSchema,
  unchangedCount: countSchema,
  turnoverEgp: finiteNumberSchema.min(0).nullable().default(null),
  asOf: timestampSchema,
})
  .label('record')
  .typeError('record must be a JSON object');

/** @throws ValidationError naming the invalid field. */
export function parseIndexRecord(input: unknown): IndexQuote {
  return indexQuoteSchema.validateSync(input, { stripUnknown: true });
}

/** @throws ValidationError naming the invalid field. */
export function parseSummaryRecord(input: unknown): MarketSummary {
  return summarySchema.validateSync(input, { stripUnknown: true });
}
