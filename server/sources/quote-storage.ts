import { partition, uniqBy } from 'es-toolkit';
import { registerCompany } from '../market/companies';
import { storeQuotes } from '../market/quotes';
import { storeRightQuotes } from '../market/right-quotes';
import { getShareSymbol, isRightSymbol, type CompanyDirectory } from '../model/company';
import type { Runtime } from '../runtime';
import type { ParsedQuote } from './records';

type QuoteRuntime = Pick<Runtime, 'db' | 'companies' | 'now'>;

/** An unknown share becomes a company. A subscription right is stored with its parent, or dropped without one. */
export async function storeQuoteRecords(
  runtime: QuoteRuntime,
  knownDirectory: CompanyDirectory,
  records: ParsedQuote[],
): Promise<void> {
  const [rightRecords, shareRecords] = partition(records, ({ symbol }) => isRightSymbol(symbol));
  const directory = await registerUnknownShares(runtime, knownDirectory, shareRecords);
  const shareQuotes = shareRecords.flatMap(({ symbol, currency, ...figures }) => {
    const company = directory.findBySymbol(symbol);
    return company ? { ...figures, companyId: company.id, currency: currency ?? company.currency } : [];
  });
  const rightQuotes = rightRecords.flatMap(({ symbol, currency, last, changePct, asOf }) => {
    const parent = directory.findBySymbol(getShareSymbol(symbol));
    return parent
      ? { companyId: parent.id, symbol, last, changePct, asOf, currency: currency ?? parent.currency }
      : [];
  });
  await storeQuotes(runtime.db, shareQuotes);
  await storeRightQuotes(runtime.db, rightQuotes, runtime.now());
}

async function registerUnknownShares(
  { db, companies }: QuoteRuntime,
  directory: CompanyDirectory,
  records: ParsedQuote[],
): Promise<CompanyDirectory> {
  const unknownRecords = records.filter(({ symbol }) => !directory.findBySymbol(symbol));
  for (const { symbol, currency } of uniqBy(unknownRecords, (record) => record.symbol)) {
    await registerCompany(db, { id: symbol, symbol, currency: currency ?? undefined });
  }
  return unknownRecords.length > 0 ? companies.reloadDirectory() : directory;
}
