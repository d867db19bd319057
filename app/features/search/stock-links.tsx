import type { ReactNode } from 'react';
import type { Company } from '../../components/company/companies-query';
import { CompanyBadge } from '../../components/company/company-badge';
import { CompanyName } from '../../components/company/company-name';
import { DollarTag } from '../../components/company/dollar-tag';
import { openStock } from '../../navigation/open-stock';
import { PressableCard } from '../../ui/card';
import { ForwardChevron } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SectionHeading } from '../../ui/screen';

export function StockLinks({ heading, companies }: { heading: string; companies: Company[] }): ReactNode {
  if (companies.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeading>{heading}</SectionHeading>
      {companies.map((company) => (
        <PressableCard key={company.id} onPress={() => openStock(company.id)}>
          <Row gap="md">
            <CompanyBadge symbol={company.symbol} />
            <CompanyName company={company} />
            <DollarTag currency={company.currency} />
            <ForwardChevron />
          </Row>
        </PressableCard>
      ))}
    </Column>
  );
}
