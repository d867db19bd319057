import { getTicker, isolateLtr } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import Building from 'lucide-react-native/icons/building';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactNode } from 'react';
import { openMergeTargets } from '../../../navigation/review-routes';
import { ListCard } from '../../../ui/card';
import { ErrorText } from '../../../ui/field-frame';
import { ListRow } from '../../../ui/list-row';
import { SectionHeading } from '../../../ui/screen';
import { showToast } from '../../../ui/toast';
import { useEditorMutation } from '../use-editor-mutation';
import { CompaniesSheet } from './companies-sheet';
import { ImportanceSheet } from './importance-sheet';
import { SetEventHiddenMutation } from './mutations';
import { getEventVersion, type ReviewEventProps } from './review-event';

export function Corrections(props: ReviewEventProps): ReactNode {
  const { t } = useLingui();
  const { event, reloadEvent } = props;
  const [openSheet, setOpenSheet] = useState<'importance' | 'companies' | null>(null);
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
        <ListRow
          icon={Gauge}
          title={t`Set the importance`}
          subtitle={describeValue(String(event.importance), event.review.hasEditedImportance)}
          onPress={() => setOpenSheet('importance')}
        />
        <ListRow
          icon={Building}
          title={t`Fix the companies`}
          subtitle={describeValue(tickers || t`No company`, event.review.hasEditedCompanies)}
          onPress={() => setOpenSheet('companies')}
        />
        <ListRow
          icon={Merge}
          title={t`Merge into another event`}
          onPress={() => openMergeTargets(event.id)}
        />
        <ListRow
          icon={isHidden ? Eye : EyeOff}
          color={isHidden ? 'brand' : 'critical'}
          title={isHidden ? t`Restore the event` : t`Hide the event`}
          trailing={false}
          onPress={() => void toggleHidden()}
        />
      </ListCard>
      <ErrorText message={errorMessage} />
      {openSheet === 'importance' && <ImportanceSheet {...props} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'companies' && <CompaniesSheet {...props} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
