import type { FlagReason } from '@egx/rules/review';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { openFactsForm, openTextEditor } from '../../../navigation/review-routes';
import { Button } from '../../../ui/button';
import { ErrorText } from '../../../ui/field-frame';
import { ScreenFooter } from '../../../ui/screen';
import { showToast } from '../../../ui/toast';
import { useEditorMutation } from '../use-editor-mutation';
import { FiguresSheet } from './figures-sheet';
import { ApproveEventMutation } from './mutations';
import { getEventVersion, type ReviewEventProps } from './review-event';

const FACT_FLAG_REASONS: FlagReason[] = ['unconfirmed_figure', 'impossible_date', 'disputed_correction'];

/** The step that takes the event out of the queue. Renders nothing for an event that is not in it. */
export function ApprovalFooter({ event, reloadEvent }: ReviewEventProps): ReactNode {
  const { t } = useLingui();
  const { saveChanges, isSaving, errorMessage } = useEditorMutation(ApproveEventMutation, reloadEvent);
  const { status, flagReasons, openReports } = event.review;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function approveEvent(confirmsFigures: boolean): Promise<void> {
    const isSaved = await saveChanges({
      event: getEventVersion(event),
      lastReportId: openReports[0]?.id,
      confirmsFigures,
    });
    if (!isSaved) return;
    setIsSheetOpen(false);
    showToast({ message: t`The event is approved.` });
  }

  function correctFacts(): void {
    setIsSheetOpen(false);
    openFactsForm(event.id);
  }

  if (status === 'hidden' || flagReasons.length + openReports.length === 0) return null;
  if (flagReasons.includes('advice')) {
    return (
      <ScreenFooter>
        <Button label={t`Rewrite and publish`} onPress={() => openTextEditor(event.id)} />
      </ScreenFooter>
    );
  }
  if (flagReasons.includes('implausible_figures')) {
    return (
      <ScreenFooter>
        <Button label={t`Check the figures`} onPress={() => setIsSheetOpen(true)} />
        <FiguresSheet
          event={event}
          isOpen={isSheetOpen}
          isSaving={isSaving}
          errorMessage={errorMessage}
          onApprove={(confirmsFigures) => void approveEvent(confirmsFigures)}
          onCorrect={correctFacts}
          onClose={() => setIsSheetOpen(false)}
        />
      </ScreenFooter>
    );
  }
  const needsFacts = flagReasons.some((reason) => FACT_FLAG_REASONS.includes(reason));
  return (
    <ScreenFooter>
      <ErrorText message={errorMessage} />
      {needsFacts && <Button label={t`Enter the right values`} onPress={correctFacts} />}
      <Button
        variant={needsFacts ? 'plain' : 'primary'}
        label={t`Approve`}
        isLoading={isSaving}
        onPress={() => void approveEvent(false)}
      />
    </ScreenFooter>
  );
}
