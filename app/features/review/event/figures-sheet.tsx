import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ErrorText } from '../../../ui/field-frame';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import type { ReviewEvent } from './review-event';
import { SourceText } from './source-text';

interface FiguresSheetProps {
  event: ReviewEvent;
  isOpen: boolean;
  isSaving: boolean;
  errorMessage: string | undefined;
  onApprove: (confirmsFigures: boolean) => void;
  onCorrect: () => void;
  onClose: () => void;
}

/** Shows each source whose figures are withheld, in every language, since translations may disagree. */
export function FiguresSheet({
  event,
  isSaving,
  errorMessage,
  onApprove,
  onCorrect,
  ...sheetProps
}: FiguresSheetProps): ReactNode {
  const { t } = useLingui();
  const sourceTexts = event.review.sourceTexts.filter(({ hasWithheldFigures }) => hasWithheldFigures);
  return (
    <Sheet title={t`Check the figures`} {...sheetProps}>
      {sourceTexts.map(({ source, body }) => (
        <Card key={source.id}>
          <SourceText source={{ ...source, body }} />
        </Card>
      ))}
      <Text
        variant="label"
        color="muted"
      >{t`Showing the figures can raise the importance and alert readers.`}</Text>
      <ErrorText message={errorMessage} />
      <Button label={t`Approve without the figures`} disabled={isSaving} onPress={() => onApprove(false)} />
      <Button
        variant="secondary"
        label={t`The figures are right: show them`}
        disabled={isSaving}
        onPress={() => onApprove(true)}
      />
      <Button variant="secondary" label={t`Enter the right values`} disabled={isSaving} onPress={onCorrect} />
    </Sheet>
  );
}
