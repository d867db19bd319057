import { getTicker, isolateLtr } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Merge from 'lucide-react-native/icons/merge';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { openFactsForm, openMergeTargets } from '../../../navigation/review-routes';
import { ListCard } from '../../../ui/card';
import { ErrorText } from '../../../ui/field-frame';
import { ListRow } from '../../../ui/list-row';
import { SectionHeading } from '../../../ui/screen';
import { showToast } from '../../../ui/toast';
import { useFactLabels } from '../fact-labels';
import { ACTION_LABELS } from '../history';
import { useEditorMutation } from '../use-editor-mutation';
import { ImportanceSheet } from './importance-sheet';
import { SetEventHiddenMutation } from './mutations';
import { getEventVersion, type ReviewEventProps } from './review-event';
import { useUndo } from './use-undo';

export function Corrections(props: ReviewEventProps): ReactNode {
  const { t } = useLingui();
  const { event, reloadEvent } = props;
  const { actions, undoableAction, hasCorrectedFacts, hasEditedCompanies } = event.review;
  const { describeAction } = useFactLabels();
  const undoAction = useUndo();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { saveChanges, isSaving, errorMessage } = useEditorMutation(SetEventHiddenMutation, reloadEvent);
  const isHidden = event.review.status === 'hidden';
  const tickers = event.companies.map(({ symbol }) => isolateLtr(getTicker(symbol))).join(' ');

  function describeValue(value: string, isEdited: boolean): string {
    return `${value} · ${isEdited ? t`set by an editor` : t`set automatically`}`;
  }

  async function toggleHidden(): Promise<void> {
    if (isSaving || !(await saveChanges({ event: getEventVersion(event), isHidden: !isHidden }))) return;
    showToast({ message: isHidden ? t`The event is restored.` : t`The event is hidden from readers.` });
  }

  return (
    <>
      <SectionHeading>{t`Corrections`}</SectionHeading>
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.topic}
            icon={ListChecks}
            title={t`Correct the facts`}
            subtitle={describeValue(
              `${describeAction(action)} · ${tickers || t`No company`}`,
              hasCorrectedFacts || hasEditedCompanies,
            )}
            onPress={() => openFactsForm(event.id, action.topic)}
          />
        ))}
        <ListRow
          icon={Gauge}
          title={t`Set the importance`}
          subtitle={describeValue(String(event.importance), event.review.hasEditedImportance)}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon={Merge}
          title={t`Merge into another event`}
          onPress={() => openMergeTargets(event.id)}
        />
        {undoableAction && (
          <ListRow
            icon={Undo2}
            isIconDirectional
            title={t`Undo the last change`}
            subtitle={t(ACTION_LABELS[undoableAction])}
            trailing={false}
            onPress={() => void undoAction(event)}
          />
        )}
        <ListRow
          icon={isHidden ? Eye : EyeOff}
          color={isHidden ? 'brand' : 'critical'}
          title={isHidden ? t`Restore the event` : t`Hide the event`}
          trailing={false}
          onPress={() => void toggleHidden()}
        />
      </ListCard>
      <ErrorText message={errorMessage} />
      {isSheetOpen && <ImportanceSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
