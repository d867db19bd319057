export const ISIN_PATTERN = /^[A-Z]{2}[A-Z\d]{9}\d$/;
/** A subscription right trades as `CCAP_R2.CA`. */
const RIGHT_SUFFIX = /_R\d{0,2}\.CA$/;

export interface Company {
  /** The ISIN, or the first known symbol of a company that was first seen without one. It never changes. */
  id: string;
  /** The Reuters code, such as `COMI.CA`. */
  symbol: string;
  isin: string | null;
  nameAr: string | null;
  nameEn: string | null;
  /** The name that the press uses, for headlines. */
  shortNameAr: string | null;
  shortNameEn: string | null;
  sectorAr: string | null;
  sectorEn: string | null;
  /** The currency that the share trades in. */
  currency: string;
  isEgx30: boolean;
  isEgx70: boolean;
  isInShariaIndex: boolean;
  isListed: boolean;
  aliases: string[];
  /** Names that are also ordinary words or places: valid in a search, but in a headline only with context. */
  ambiguousAliases: string[];
  formerSymbols: string[];
}

/** An immutable snapshot of the company table. Indexes derived from it can be cached by its identity. */
export interface CompanyDirectory {
  companies: readonly Company[];
  findById(id: string): Company | undefined;
  findByIsin(isin: string): Company | undefined;
  /** Matches current and former symbols. */
  findBySymbol(symbol: string): Company | undefined;
}

/** The company table in memory: it has a few hundred rows, and every item and feed page reads it. */
export interface CompanyCache {
  getDirectory(): CompanyDirectory;
  reloadDirectory(): Promise<CompanyDirectory>;
}

export function createCompanyDirectory(companies: readonly Company[]): CompanyDirectory {
  const byId = new Map(companies.map((company) => [company.id, company]));
  const byIsin = new Map(companies.map((company) => [company.isin, company]));
  // Current symbols come last, so they win over a former symbol that was reassigned.
  const bySymbol = new Map([
    ...companies.flatMap((company) => company.formerSymbols.map((symbol) => [symbol, company] as const)),
    ...companies.map((company) => [company.symbol, company] as const),
  ]);
  return {
    companies,
    findById: (id) => byId.get(id),
    findByIsin: (isin) => byIsin.get(isin),
    findBySymbol: (symbol) => bySymbol.get(normalizeSymbol(symbol)),
  };
}

/** Converts `comi`, `comi.ca` or `COMI.CA.` to `COMI.CA`. */
export function normalizeSymbol(symbol: string): string {
  const [ticker, ...suffixes] = symbol.trim().toUpperCase().split('.');
  return [ticker, ...suffixes.filter((suffix) => suffix && suffix !== 'CA'), 'CA'].join('.');
}

export function isRightSymbol(normalizedSymbol: string): boolean {
  return RIGHT_SUFFIX.test(normalizedSymbol);
}

/** Returns the symbol of a right's parent, and any other symbol unchanged. */
export function getShareSymbol(normalizedSymbol: string): string {
  return normalizedSymbol.replace(RIGHT_SUFFIX, '.CA');
}

/** Looks up `companyIds` in order. */
export function listCompanies(directory: CompanyDirectory, companyIds: readonly string[]): Company[] {
  return companyIds
    .map((companyId) => directory.findById(companyId))
    .filter((company) => company !== undefined);
}
