import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Company } from '../../components/company/companies-query';
import { CompanyName } from '../../components/company/company-name';
import { openStock } from '../../navigation/open-stock';
import { PressableCard } from '../../ui/card';
import { ForwardChevron } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { SectionHeading } from '../../ui/screen';

export function MatchingStocks({ companies }: { companies: Company[] }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <SectionHeading>{t`Stocks`}</SectionHeading>
      {companies.map((company) => (
        <PressableCard key={company.id} onPress={() => openStock(company.id)}>
          <Row gap="sm">
            <CompanyName company={company} />
            <ForwardChevron />
          </Row>
        </PressableCard>
      ))}
    </>
  );
}
