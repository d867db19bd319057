import type { IsoDate } from '@egx/rules/market-time';
import type { ReactNode } from 'react';
import { useHasLargeText, useIsNarrowWindow } from '../../../ui/font-scale';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { getStepState, HorizontalStep, VerticalStep } from '../../../ui/timeline';
import { useToday } from '../../../ui/today';
import { useDateFormatter } from '../../../ui/use-date-formatter';

/** `milestones` are in date order. The next one to come is emphasised. */
export function DateTimeline({ milestones }: { milestones: { label: string; date: IsoDate }[] }): ReactNode {
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const maxColumnCount = useIsNarrowWindow() ? 2 : 3;
  const isVertical = useHasLargeText() || milestones.length === 1 || milestones.length > maxColumnCount;
  const Step = isVertical ? VerticalStep : HorizontalStep;
  const nextIndex = milestones.findIndex(({ date }) => date >= today);

  const steps = milestones.map(({ label, date }, index) => (
    <Step key={label} state={getStepState(index, nextIndex)} isLast={index === milestones.length - 1}>
      <Column accessible>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="bodyStrong" color={index === nextIndex ? 'brand' : 'text'}>
          {formatDay(date)}
        </Text>
      </Column>
    </Step>
  ));
  if (isVertical) return <Column>{steps}</Column>;
  return (
    <Row gap="sm" align="flex-start">
      {steps}
    </Row>
  );
}
