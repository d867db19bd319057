import { string, ValidationError, type InferType, type Schema } from 'yup';
import { ApiError } from './errors';

export const companyIdSchema = string().matches(/^[\w.=-]{1,64}$/, '${path} must be a company id');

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
