import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { CombinedError } from 'urql';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { EventText } from '../../event/event-text';

/** The event of a statement that another editor has already entered. */
interface ConflictingEvent {
  version: number;
  titleAr: string | null;
  titleEn: string | null;
}

export function getConflictingEvent(error: CombinedError | undefined): ConflictingEvent | undefined {
  return error?.graphQLErrors[0]?.extensions.currentEvent as ConflictingEvent | undefined;
}

export function StatementConflict({ event }: { event: ConflictingEvent }): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Text
        variant="captionStrong"
        color="warning"
      >{t`Changed meanwhile. Saving replaces this text with yours:`}</Text>
      <EventText variant="label" ar={event.titleAr} en={event.titleEn} />
    </Card>
  );
}
