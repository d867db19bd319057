import { selectText } from '@egx/rules/language';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { CompanyNameFragment } from '../../components/company/company-name';
import { DelayedQuote, DelayedQuoteFragment } from '../../components/company/delayed-quote';
import { useLanguage } from '../../i18n/language';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

export const StockHeaderFragment = graphql(
  `
    fragment StockHeader on Company {
      ...CompanyName
      ...DelayedQuote
    }
  `,
  [CompanyNameFragment, DelayedQuoteFragment],
);

export function StockHeader({ company }: { company: ResultOf<typeof StockHeaderFragment> }): ReactNode {
  const language = useLanguage();
  const name = selectText({ ar: company.shortNameAr, en: company.shortNameEn }, language);
  const sector = selectText({ ar: company.sectorAr, en: company.sectorEn }, language);
  return (
    <Column gap="xs">
      <Column>
        {name && (
          <Text role="heading" aria-level={2} variant="title" language={name.language}>
            {name.text}
          </Text>
        )}
        {sector && (
          <Text variant="label" color="muted" language={sector.language}>
            {sector.text}
          </Text>
        )}
      </Column>
      <DelayedQuote company={company} variant="display" />
    </Column>
  );
}
