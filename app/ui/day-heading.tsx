import type { IsoDate } from '@egx/rules/market-time';
import type { ReactNode } from 'react';
import { SectionHeading } from './screen';
import { useDateFormatter } from './use-date-formatter';

export function DayHeading({ day }: { day: IsoDate }): ReactNode {
  const { formatDayHeading } = useDateFormatter();
  return <SectionHeading>{formatDayHeading(day)}</SectionHeading>;
}
