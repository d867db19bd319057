import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import type { CalendarEntry } from './calendar-query';
import { useOwnerAmount } from './use-owner-amount';

export function OwnerAmount({ entry }: { entry: CalendarEntry }): ReactNode {
  const text = useOwnerAmount(entry);
  if (text === null) return null;
  return (
    <Text variant="labelStrong" color="brand">
      {text}
    </Text>
  );
}
