import { formatDate, formatTime } from '@egx/rules/format-date';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { useHasLargeText, useIsNarrowWindow } from '../../ui/font-scale';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { getStepState, HorizontalStep, VerticalStep } from '../../ui/timeline';
import { useToday } from '../../ui/today';

export const MatterStepsFragment = graphql(`
  fragment MatterSteps on Event {
    steps {
      kind
      labelAr
      labelEn
      date
      time
    }
  }
`);

type MatterStep = ResultOf<typeof MatterStepsFragment>['steps'][number];

/** Shows how far the event's matter has come, and what is still ahead. */
export function MatterSteps({
  event: { steps },
}: {
  event: ResultOf<typeof MatterStepsFragment>;
}): ReactNode {
  const today = useToday();
  const maxColumnCount = useIsNarrowWindow() ? 3 : 4;
  const isVertical = useHasLargeText() || steps.length > maxColumnCount;
  if (steps.length === 0) return null;

  const Step = isVertical ? VerticalStep : HorizontalStep;
  const reachedIndex = steps.findLastIndex(({ date }) => date !== null && date <= today);
  const stepElements = steps.map((step, index) => (
    <Step
      key={step.kind}
      state={reachedIndex < 0 ? 'upcoming' : getStepState(index, reachedIndex)}
      isFirst={index === 0}
      isLast={index === steps.length - 1}
    >
      <StepText step={step} isReached={index === reachedIndex} isCentered={!isVertical} />
    </Step>
  ));
  return (
    <Card>{isVertical ? <Column>{stepElements}</Column> : <Row align="flex-start">{stepElements}</Row>}</Card>
  );
}

interface StepTextProps {
  step: MatterStep;
  isReached: boolean;
  isCentered: boolean;
}

function StepText({ step, isReached, isCentered }: StepTextProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const today = useToday();
  const { date, time } = step;
  const align = isCentered ? 'center' : undefined;
  const hasYear = date?.slice(0, 4) !== today.slice(0, 4);
  return (
    <Column accessible align={align}>
      <Text variant="labelStrong" color={isReached ? 'brand' : 'text'} align={align}>
        {language === 'ar' ? step.labelAr : step.labelEn}
      </Text>
      <Text variant="caption" color="muted" align={align}>
        {date === null ? t`No date yet` : formatDate(date, language, { hasYear })}
      </Text>
      {time !== null && (
        <Text variant="caption" color="muted" align={align}>
          {formatTime(time, language)}
        </Text>
      )}
    </Column>
  );
}
