import { ValidationError, type InferType, type Schema } from 'yup';
import { ApiError } from './errors';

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
