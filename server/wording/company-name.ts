import { getTicker, isolateLtr } from '@egx/rules/format';
import type { Localized } from '@egx/rules/language';
import type { Company } from '../model/company';
import { joinPhrases } from './phrases';

/** A company is feminine (شركة) unless its name makes it a bank or a fund. */
const MASCULINE_NAME = /^(?:ال)?(?:بنك|مصرف|صندوق) | بنك$/;

export function getCompanyName(company: Company): Localized {
  const ticker = getTicker(company.symbol);
  return {
    ar: `«${company.shortNameAr ?? company.nameAr ?? isolateLtr(ticker)}»`,
    en: company.shortNameEn ?? company.nameEn ?? ticker,
  };
}

/** Puts the company's name before `predicate`, whose Arabic starts with a feminine present-tense verb. */
export function composeCompanyClause(company: Company, predicate: Localized): Localized {
  const name = getCompanyName(company);
  const isMasculine = [company.shortNameAr, company.nameAr].some((text) => MASCULINE_NAME.test(text ?? ''));
  return {
    ar: `${name.ar} ${isMasculine ? predicate.ar.replace(/^ت/, 'ي') : predicate.ar}`,
    en: `${name.en} ${predicate.en}`,
  };
}

/** Names the company without giving it a role in `phrase`. */
export function prefixCompanyName(company: Company, phrase: Localized): Localized {
  return joinPhrases([getCompanyName(company), phrase], { ar: ' – ', en: ' – ' });
}
