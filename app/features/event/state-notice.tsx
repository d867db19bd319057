import { useLingui } from '@lingui/react/macro';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { openEvent } from '../../navigation/open-event';
import { bindFigures } from '../../ui/bind-figures';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Column } from '../../ui/layout';

export const StateNoticeFragment = graphql(`
  fragment StateNotice on Event {
    stateNoteAr
    stateNoteEn
    latestEventId
  }
`);

/** Says what changed in the event's matter, and leads to the event that changed it. */
export function StateNotice({ event }: { event: ResultOf<typeof StateNoticeFragment> }): ReactNode {
  const { t } = useLingui();
  const note = useLanguage() === 'ar' ? event.stateNoteAr : event.stateNoteEn;
  const { latestEventId } = event;
  if (note === null) return null;
  return (
    <Column gap="sm">
      <Callout icon={History} tone="warning" text={bindFigures(note)} />
      {latestEventId !== null && (
        <Button
          variant="secondary"
          label={t`Read the latest update`}
          onPress={() => openEvent(latestEventId)}
        />
      )}
    </Column>
  );
}
