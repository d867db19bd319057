import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { EventText, LanguageTag } from '../../components/event/event-text';
import { Card, CardHeading } from '../../ui/card';
import { Row } from '../../ui/layout';

export const SummaryFragment = graphql(`
  fragment Summary on Event {
    summaryAr
    summaryEn
  }
`);

export function Summary({ event }: { event: ResultOf<typeof SummaryFragment> }): ReactNode {
  const { t } = useLingui();
  const { summaryAr, summaryEn } = event;
  if (!summaryAr && !summaryEn) return null;
  return (
    <Card>
      <Row gap="sm" justify="space-between" wraps>
        <CardHeading>{t`Summary`}</CardHeading>
        <LanguageTag ar={summaryAr} en={summaryEn} />
      </Row>
      <EventText selectable ar={summaryAr} en={summaryEn} />
    </Card>
  );
}
