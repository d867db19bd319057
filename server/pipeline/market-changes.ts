import { difference } from 'es-toolkit';
import type { EventRow } from '../events/tables';
import { deleteDelistings, unlistCompanies } from '../market/companies';
import { addHolidaysOnce } from '../market/holidays';
import { listCompanies } from '../model/company';
import type { Matter } from '../model/matter';
import { groupShareLines } from '../model/share-lines';
import type { Transaction } from '../platform/db/database';
import type { PipelineRuntime } from '../runtime';
import type { Derivation } from './present-events';

/** Applies the exchange's holiday notices and final delistings to the market's tables. */
export async function updateMarket(
  transaction: Transaction,
  { companies }: PipelineRuntime,
  { changes, matterUpdate }: Derivation,
  isSilent: boolean,
): Promise<void> {
  await deleteDelistings(
    transaction,
    difference(listDelistedIds(matterUpdate.previous), listDelistedIds(matterUpdate.current)),
  );
  for (const { previous, current, items } of changes) {
    const { status, standing, reading } = current;
    if (status !== 'published' || standing !== 'official') continue;
    if (reading.topic === 'market' && reading.facts.holidays)
      await addHolidaysOnce(transaction, reading.facts.holidays);

    // A company that an imported or reread filing delists may have been listed again since.
    if (!isFinalDelisting(current) || isSilent || items.every(({ isBackfill }) => isBackfill)) continue;
    const appliedIds = isFinalDelisting(previous) ? previous.reading.companyIds : [];
    const [lines, ...otherIssuers] = groupShareLines(
      listCompanies(companies.getDirectory(), reading.companyIds),
    );
    const newIds = difference(lines?.map(({ id }) => id) ?? [], appliedIds);
    if (newIds.length > 0 && otherIssuers.length === 0)
      await unlistCompanies(transaction, newIds, current.rankedAt);
  }
}

function isFinalDelisting({ status, standing, reading }: EventRow): boolean {
  const isDelisting = reading.topic === 'halt' && reading.facts.action === 'delisting';
  return isDelisting && reading.stage === 'declared' && status === 'published' && standing === 'official';
}

function listDelistedIds(matters: Matter[]): string[] {
  return matters.flatMap(({ terms, standing, status, stage, companyIds }) => {
    const isInForce =
      standing === 'official' && status === 'active' && ['declared', 'completed'].includes(stage);
    return terms.action === 'delisting' && isInForce ? companyIds : [];
  });
}
