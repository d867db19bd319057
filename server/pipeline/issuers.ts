import { registerCompany } from '../market/companies';
import type { CompanyDirectory } from '../model/company';
import { isHistoricalItem, type ReceivedItem } from '../model/source-item';
import { readUnregisteredIssuer } from '../reading/issuer';
import type { PipelineRuntime } from '../runtime';

/**
 * Adds the issuers of `filings` that the company list lacks, and returns the new directory. One that only history
 * names is unlisted until the exchange's list has it. History gives a listed company no name, which may be obsolete.
 */
export async function registerIssuers(
  { db, companies }: PipelineRuntime,
  filings: ReceivedItem[],
): Promise<CompanyDirectory> {
  let directory = companies.getDirectory();
  for (const filing of filings) {
    const issuer = readUnregisteredIssuer(filing, directory);
    const isHistorical = isHistoricalItem(filing);
    if (!issuer || (isHistorical && directory.findById(issuer.id)?.isListed)) continue;
    await registerCompany(db, { ...issuer, isListed: !isHistorical });
    directory = await companies.reloadDirectory();
  }
  return directory;
}
