import type { EventChange } from '../events/change';
import { unlistCompanies } from '../market/companies';
import { addHolidaysOnce } from '../market/holidays';
import { listCompanies } from '../model/company';
import { groupShareLines } from '../model/share-lines';
import type { Transaction } from '../platform/db/database';
import type { PipelineRuntime } from '../runtime';

/** Applies the exchange's holiday notices and final delistings to the market's tables. */
export async function updateMarket(
  transaction: Transaction,
  { companies }: PipelineRuntime,
  changes: EventChange[],
): Promise<void> {
  for (const { current, items } of changes) {
    const { status, standing, reading } = current;
    if (status !== 'published' || standing !== 'official') continue;
    if (reading.topic === 'market' && reading.facts.holidays)
      await addHolidaysOnce(transaction, reading.facts.holidays);

    const isFinalDelisting =
      reading.topic === 'halt' && reading.facts.action === 'delisting' && reading.stage === 'declared';
    // A company that history delists may have been listed again since.
    if (!isFinalDelisting || items.every(({ isBackfill }) => isBackfill)) continue;
    const [lines, ...otherIssuers] = groupShareLines(
      listCompanies(companies.getDirectory(), reading.companyIds),
    );
    if (lines && otherIssuers.length === 0)
      await unlistCompanies(
        transaction,
        lines.map(({ id }) => id),
        current.rankedAt,
      );
  }
}
