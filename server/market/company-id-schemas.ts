import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { array, string } from 'yup';

const COMPANY_ID_PATTERN = /^[\w.=-]{1,64}$/;

export const companyIdSchema = string().matches(COMPANY_ID_PATTERN, '${path} must be a company id');

/** For an `[ID!]` argument. One test covers the list, because yup's pass over each element slows the feed. */
export const companyIdsSchema = array()
  .max(MAX_USER_STOCKS)
  .nullable()
  .test('ids', '${path} must contain only company ids', (ids) =>
    (ids ?? []).every((id: string) => COMPANY_ID_PATTERN.test(id)),
  );
