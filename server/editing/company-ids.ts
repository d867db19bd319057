import { eventCompanyIdsSchema } from '@egx/rules/review';
import { uniq } from 'es-toolkit';
import { ApiError } from '../platform/errors';
import { parseInput } from '../platform/validation';
import type { Runtime } from '../runtime';

/** Returns the distinct ids in their order. Throws `INVALID_INPUT` for an id that no company has. */
export function parseCompanyIds({ companies }: Runtime, input: string[]): string[] {
  const companyIds = uniq(parseInput(eventCompanyIdsSchema, input));
  if (companyIds.some((companyId) => !companies.getDirectory().findById(companyId)))
    throw new ApiError('INVALID_INPUT', 'companyIds must hold company ids', { field: 'companyIds' });
  return companyIds;
}
