import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/screen';
import { useIsEditor } from '../account/session-store';
import { useQueueSummary } from './queue/use-queue-summary';
import { openReviewEvent } from './review-routes';

/** The editors' section of Settings. */
export function EditorSection(): ReactNode {
  const { t } = useLingui();
  if (!useIsEditor()) return null;
  return (
    <>
      <SectionHeading>{t`For editors`}</SectionHeading>
      <ListCard>
        <QueueRow />
      </ListCard>
    </>
  );
}

function QueueRow(): ReactNode {
  const { t } = useLingui();
  const flaggedCount = useQueueSummary().summary?.flaggedCount;
  const subtitle =
    flaggedCount === undefined
      ? undefined
      : t`${plural(flaggedCount, { 0: 'No flagged events', one: '# flagged event', other: '# flagged events' })}`;
  return (
    <ListRow
      icon={ClipboardCheck}
      title={t`Review queue`}
      subtitle={subtitle}
      onPress={() => router.navigate('/review')}
    />
  );
}

export function EditEventButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useLingui();
  if (!useIsEditor()) return null;
  return <IconButton icon={Pencil} size={22} label={t`Edit`} onPress={() => openReviewEvent(eventId)} />;
}

export function EditEntryButton({ entryId, onPress }: { entryId: string; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  if (!useIsEditor()) return null;

  function openForm(): void {
    onPress();
    router.navigate(`/review/calendar/${entryId}`);
  }

  return <Button variant="plain" icon={Pencil} label={t`Move or cancel`} onPress={openForm} />;
}
