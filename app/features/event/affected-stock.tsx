import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { Card, Divider } from '../../ui/card';
import { Row } from '../../ui/layout';
import { CompanyName, CompanyNameFragment } from '../company/company-name';
import { DelayedQuote, DelayedQuoteFragment } from '../company/delayed-quote';
import { FollowButton } from '../watchlist/follow-button';

export const AffectedStockFragment = graphql(
  `
    fragment AffectedStock on Company {
      ...CompanyName
      quote {
        ...DelayedQuote
      }
    }
  `,
  [CompanyNameFragment, DelayedQuoteFragment],
);

export function AffectedStock({ company }: { company: ResultOf<typeof AffectedStockFragment> }): ReactNode {
  return (
    <Card>
      <Row gap="sm">
        <CompanyName company={company} />
        <FollowButton company={company} />
      </Row>
      <Divider />
      <DelayedQuote quote={company.quote} />
    </Card>
  );
}
