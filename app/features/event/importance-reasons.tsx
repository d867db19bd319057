import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { getImportanceReasonLabel } from '../../components/event/event-labels';
import { Card, CardHeading } from '../../ui/card';
import { Text } from '../../ui/text';

export const ImportanceReasonsFragment = graphql(`
  fragment ImportanceReasons on Event {
    importance
    importanceReasons {
      code
      points
    }
  }
`);

export function ImportanceReasons({
  event,
}: {
  event: ResultOf<typeof ImportanceReasonsFragment>;
}): ReactNode {
  const { t } = useLingui();
  const { importance, importanceReasons } = event;
  const terms = importanceReasons.map(
    ({ code, points }) => `${t(getImportanceReasonLabel(code))}\u00a0(${points})`,
  );
  return (
    <Card>
      <CardHeading>{t`Why importance ${importance}?`}</CardHeading>
      <Text>{terms.join(' + ')}</Text>
    </Card>
  );
}
