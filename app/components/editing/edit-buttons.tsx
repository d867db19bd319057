import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { openCalendarEntryForm, openReviewEvent } from '../../navigation/review-routes';
import { useIsEditor } from '../../stores/session-store';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';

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
    openCalendarEntryForm(entryId);
  }

  return <Button variant="plain" icon={Pencil} label={t`Move or cancel`} onPress={openForm} />;
}
