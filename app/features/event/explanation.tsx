import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { EventText } from '../../components/event/event-text';
import { OwnerLine, OwnerLineFragment } from '../../components/event/owner-line';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

export const ExplanationFragment = graphql(
  `
    fragment Explanation on Event {
      whyAr
      whyEn
      ...OwnerLine
    }
  `,
  [OwnerLineFragment],
);

export function Explanation({ event }: { event: ResultOf<typeof ExplanationFragment> }): ReactNode {
  const { t } = useLingui();
  if (!event.whyAr && !event.whyEn) return <OwnerLine event={event} />;
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="bodyStrong" color="brand">{t`Why it matters`}</Text>
      <EventText selectable ar={event.whyAr} en={event.whyEn} />
      <OwnerLine event={event} />
    </Card>
  );
}
