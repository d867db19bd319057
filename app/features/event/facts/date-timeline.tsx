import type { IsoDate } from '@egx/rules/market-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText, useIsNarrowWindow } from '../../../ui/font-scale';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { getStepState, HorizontalStep, VerticalStep } from '../../../ui/timeline';
import { useToday } from '../../../ui/today';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import { SourcedFigure } from './sourced-figure';

/** `milestones` are in date order. The next one to come is emphasised. */
export function DateTimeline({
  milestones,
}: {
  milestones: { label: string; date: IsoDate; factName: string }[];
}): ReactNode {
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const maxColumnCount = useIsNarrowWindow() ? 2 : 3;
  const isVertical = useHasLargeText() || milestones.length === 1 || milestones.length > maxColumnCount;
  const Step = isVertical ? VerticalStep : HorizontalStep;
  const nextIndex = milestones.findIndex(({ date }) => date >= today);

  const steps = milestones.map(({ label, date, factName }, index) => (
    <Step
      key={label}
      state={getStepState(index, nextIndex)}
      isFirst={index === 0}
      isLast={index === milestones.length - 1}
    >
      <SourcedFigure fact={{ [factName]: date }} style={!isVertical && styles.centered}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="bodyStrong" color={index === nextIndex ? 'brand' : 'text'}>
          {formatDay(date)}
        </Text>
      </SourcedFigure>
    </Step>
  ));
  if (isVertical) return <Column>{steps}</Column>;
  return <Row align="flex-start">{steps}</Row>;
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', paddingHorizontal: SPACING.xs } });
