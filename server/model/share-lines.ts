import { getIssuerKey } from '@egx/rules/issuers';
import type { Company, CompanyDirectory } from './company';

/** The share lines of one issuer, with its EGP ordinary line first. */
export type ShareLines = readonly Company[];

function compareShareLines(first: Company, second: Company): number {
  const currencyOrder = Number(second.currency === 'EGP') - Number(first.currency === 'EGP');
  // A preferred line's ticker is the ordinary line's plus a letter.
  return currencyOrder || first.symbol.length - second.symbol.length;
}

export function groupShareLines(companies: readonly Company[]): ShareLines[] {
  const linesByIssuer = new Map<string, Company[]>();
  for (const company of companies) {
    const key = getIssuerKey(company);
    linesByIssuer.set(key, [...(linesByIssuer.get(key) ?? []), company]);
  }
  return [...linesByIssuer.values()].map((lines) => lines.sort(compareShareLines));
}

/** Returns all share lines of the issuer of `company`. */
export function findShareLines(company: Company, directory: CompanyDirectory): ShareLines {
  const key = getIssuerKey(company);
  return directory.companies.filter((candidate) => getIssuerKey(candidate) === key).sort(compareShareLines);
}
