import type { ReactNode } from 'react';
import type { CombinedError } from 'urql';
import { EventText } from '../../../components/event/event-text';
import { ReplacedText } from '../forms/replaced-text';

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
  return (
    <ReplacedText>
      <EventText variant="label" ar={event.titleAr} en={event.titleEn} />
    </ReplacedText>
  );
}
