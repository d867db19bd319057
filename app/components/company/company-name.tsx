import { getTicker, isolateLtr } from '@egx/rules/format';
import { selectText, type Language } from '@egx/rules/language';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

export const CompanyNameFragment = graphql(`
  fragment CompanyName on Company {
    id
    symbol
    shortNameAr
    shortNameEn
    sectorAr
    sectorEn
  }
`);

export function getCompanyName(
  {
    symbol,
    shortNameAr,
    shortNameEn,
  }: Pick<ResultOf<typeof CompanyNameFragment>, 'symbol' | 'shortNameAr' | 'shortNameEn'>,
  language: Language,
): string {
  return selectText({ ar: shortNameAr, en: shortNameEn }, language)?.text ?? getTicker(symbol);
}

/** A company's name, above its symbol and sector. */
export function CompanyName({ company }: { company: ResultOf<typeof CompanyNameFragment> }): ReactNode {
  const language = useLanguage();
  const symbol = getTicker(company.symbol);
  const name = selectText({ ar: company.shortNameAr, en: company.shortNameEn }, language);
  const sector = selectText({ ar: company.sectorAr, en: company.sectorEn }, language);
  return (
    <Column grows>
      <Text variant="bodyStrong" language={name?.language}>
        {name?.text ?? symbol}
      </Text>
      <Text variant="caption" color="muted">
        {sector ? `${isolateLtr(symbol)} · ${sector.text}` : symbol}
      </Text>
    </Column>
  );
}
