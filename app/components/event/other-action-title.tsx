import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { EventText } from './event-text';

export const OtherActionTitleFragment = graphql(`
  fragment OtherActionTitle on EventAction {
    topic
    titleAr
    titleEn
  }
`);

export function OtherActionTitle({
  action,
}: {
  action: ResultOf<typeof OtherActionTitleFragment>;
}): ReactNode {
  const { t } = useLingui();
  if (!action.titleAr && !action.titleEn) return null;
  return (
    <Column>
      <Text variant="caption" color="muted">{t`In the same filing`}</Text>
      <EventText variant="bodyStrong" ar={action.titleAr} en={action.titleEn} />
    </Column>
  );
}
