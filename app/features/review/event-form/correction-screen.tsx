import { toFactEntries, toFactValues } from '@egx/rules/corrections';
import { isMaterialTopic } from '@egx/rules/events';
import { isFigureField, listFactFields } from '@egx/rules/fact-fields';
import { useLingui } from '@lingui/react/macro';
import { isEqual } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Callout } from '../../../ui/callout';
import { navigateBack } from '../../../ui/header';
import { showToast } from '../../../ui/toast';
import { CorrectEventMutation } from '../event/mutations';
import { getEventVersion, type ReviewEvent, type ReviewEventProps } from '../event/review-event';
import { ReviewEventLoader } from '../event/review-event-loader';
import { useUndo } from '../event/use-undo';
import { SourcePane } from '../forms/source-pane';
import { useEditBase } from '../forms/use-edit-base';
import { useEditorMutation } from '../use-editor-mutation';
import { EventForm } from './event-form';
import { useEventForm, type EventFormValues, type ReviewedAction } from './form-values';

/** The route's `topic` selects one of the event's actions. */
export function CorrectionScreen(): ReactNode {
  return <ReviewEventLoader content={CorrectionForm} />;
}

function CorrectionForm({ event, reloadEvent }: ReviewEventProps): ReactNode {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ topic?: string }>();
  const undoAction = useUndo();
  const { base, acceptNextVersion } = useEditBase(event, ({ id, review }) => `${id}:${review.version}`);
  const { actions, flagReasons, hasCorrectedFacts, hasEditedCompanies } = base.review;
  const action = selectAction(base, params.topic);
  const otherAction = action === actions[0] ? undefined : action?.topic;
  const savedValues = toFormValues(base, action);
  const form = useEventForm({
    isManual: false,
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { saveChanges, ...saveState } = useEditorMutation(CorrectEventMutation, () => {
    acceptNextVersion();
    reloadEvent();
  });

  function saveCorrection({ companyIds, topic, stage, facts }: EventFormValues): Promise<boolean> {
    // The event may have more companies than the API lists, so an untouched list must not replace them.
    const hasNewCompanies = !isEqual(companyIds, savedValues.companyIds);
    const correction = {
      otherAction,
      companyIds: hasNewCompanies ? companyIds : null,
      topic,
      stage,
      facts: toFactEntries(topic, facts),
    };
    return saveChanges({ event: getEventVersion(base), correction });
  }

  return (
    <EventForm
      title={t`Correct the facts`}
      submitLabel={t`Save`}
      form={form}
      actions={actions}
      topics={otherAction && [otherAction]}
      extraTopicOption={otherAction && { value: 'company', label: t`Not in the filing` }}
      focusesFirstInput={flagReasons.includes('unconfirmed_figure')}
      saveState={saveState}
      pinnedContent={<SourcePane event={event} />}
      introduction={<CorrectionNotices event={base} />}
      onSubmit={saveCorrection}
      onSaved={({ correctEvent }) => {
        navigateBack();
        showToast({
          message: t`The facts are saved.`,
          action: { label: t`Undo`, onPress: () => void undoAction(correctEvent) },
        });
      }}
    >
      {(hasCorrectedFacts || hasEditedCompanies) && (
        <Button
          variant="plain"
          label={t`Restore what was read from the sources`}
          disabled={saveState.isSaving}
          onPress={() => void saveChanges({ event: getEventVersion(base), correction: null })}
        />
      )}
    </EventForm>
  );
}

function CorrectionNotices({ event: { latestEventId, review } }: { event: ReviewEvent }): ReactNode {
  const { t } = useLingui();
  const hasComposedText = review.actions.some(({ topic }) => isMaterialTopic(topic));
  return (
    <>
      {latestEventId !== null && (
        <Callout
          tone="warning"
          icon={Info}
          text={t`A later event has changed these terms. Correct that one to change what readers see.`}
        />
      )}
      {hasComposedText && review.editedFields.length > 0 && (
        <Callout
          tone="warning"
          icon={Pencil}
          text={t`A correction replaces the edited text with one composed from the facts.`}
        />
      )}
    </>
  );
}

/** Without a requested topic, an event with an unconfirmed figure opens at the action that lacks it. */
function selectAction(
  { review: { actions, flagReasons } }: ReviewEvent,
  requestedTopic: string | undefined,
): ReviewedAction | undefined {
  const unconfirmedAction = flagReasons.includes('unconfirmed_figure')
    ? actions.find(lacksFigures)
    : undefined;
  return actions.find(({ topic }) => topic === requestedTopic) ?? unconfirmedAction ?? actions[0];
}

function lacksFigures({ topic, facts }: ReviewedAction): boolean {
  const values = toFactValues(facts);
  const figureFields = listFactFields(topic).filter(isFigureField);
  return figureFields.length > 0 && figureFields.every(({ name }) => !values[name]);
}

function toFormValues({ companies }: ReviewEvent, action: ReviewedAction | undefined): EventFormValues {
  const { topic = null, stage = 'unstated', facts = [] } = action ?? {};
  return { companyIds: companies.map(({ id }) => id), topic, stage, facts: toFactValues(facts) };
}
