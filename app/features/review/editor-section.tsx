import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useIsEditor } from '../../stores/session-store';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/screen';
import { useQueueSummary } from './queue/use-queue-summary';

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
