import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { array, string, ValidationError, type InferType, type Schema } from 'yup';
import { ApiError } from './errors';

const COMPANY_ID_PATTERN = /^[\w.=-]{1,64}$/;

export const companyIdSchema = string().matches(COMPANY_ID_PATTERN, '${path} must be a company id');

/** For an `[ID!]` argument. One test covers the list, because yup's pass over each element slows the feed. */
export const companyIdsSchema = array()
  .max(MAX_USER_STOCKS)
  .nullable()
  .test('ids', '${path} must contain only company ids', (ids) =>
    (ids ?? []).every((id: string) => COMPANY_ID_PATTERN.test(id)),
  );

/** Validates resolver arguments. A failure is an `INVALID_INPUT` error with the argument's name in `field`. */
export function parseInput<InputSchema extends Schema>(
  schema: InputSchema,
  input: unknown,
): InferType<InputSchema> {
  try {
    return schema.validateSync(input);
  } catch (error) {
    if (error instanceof ValidationError)
      throw new ApiError('INVALID_INPUT', error.message, { field: error.path });
    throw error;
  }
}
