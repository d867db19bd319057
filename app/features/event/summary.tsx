import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { EventText, LanguageTag } from '../../components/event/event-text';
import { Card, CardHeading } from '../../ui/card';
import { Row } from '../../ui/layout';
import { CollapsedSection } from './collapsed-section';

export const SummaryFragment = graphql(`
  fragment Summary on Event {
    summaryAr
    summaryEn
    standing
    hasWithdrawnTerms
    facts {
      __typename
      ... on ResultsFacts {
        netProfit
      }
    }
  }
`);

export function Summary({ event }: { event: ResultOf<typeof SummaryFragment> }): ReactNode {
  const { t } = useLingui();
  const { summaryAr, summaryEn, facts } = event;
  if (!summaryAr && !summaryEn) return null;

  // The title and the facts card already have the profit that such a summary states.
  const hasProfit = facts?.__typename === 'ResultsFacts' && facts.netProfit !== null;
  const isRepetition = hasProfit && event.standing === 'official' && !event.hasWithdrawnTerms;
  return (
    <CollapsedSection label={t`Summary`} isCollapsed={isRepetition}>
      <Card>
        <Row gap="sm" justify="space-between" wraps>
          <CardHeading>{t`Summary`}</CardHeading>
          <LanguageTag ar={summaryAr} en={summaryEn} />
        </Row>
        <EventText selectable ar={summaryAr} en={summaryEn} />
      </Card>
    </CollapsedSection>
  );
}
