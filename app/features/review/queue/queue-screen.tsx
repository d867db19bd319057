import type { ReviewList } from '@egx/rules/review';
import { useLingui } from '@lingui/react/macro';
import Activity from 'lucide-react-native/icons/activity';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactNode } from 'react';
import { openCampaigns, openSourceHealth } from '../../../navigation/review-routes';
import { ChipBar, ChipGroup } from '../../../ui/chip';
import { BackHeader } from '../../../ui/header';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { AddMenu } from './add-menu';
import { QueueList } from './queue-list';
import { QueueWarnings } from './queue-warnings';
import { useQueueSummary } from './use-queue-summary';
import { WithheldList } from './withheld-list';

export function QueueScreen(): ReactNode {
  const { t } = useLingui();
  const [list, setList] = useState<ReviewList | 'withheld'>('flagged');
  const { summary, reloadSummary } = useQueueSummary();
  return (
    <Screen>
      <BackHeader title={t`Review queue`}>
        <IconButton icon={Megaphone} label={t`Ads`} isDirectional onPress={openCampaigns} />
        <IconButton icon={Activity} label={t`Source health`} onPress={openSourceHealth} />
        <AddMenu />
      </BackHeader>
      <ChipBar>
        <ChipGroup
          label={t`Filter the queue`}
          options={[
            { value: 'flagged', label: appendCount(t`Flagged`, summary?.flaggedCount) },
            { value: 'reported', label: appendCount(t`Reports`, summary?.reportedCount) },
            { value: 'documents', label: appendCount(t`Documents`, summary?.documentCount) },
            { value: 'published', label: t`Live` },
            { value: 'hidden', label: t`Hidden` },
            { value: 'withheld', label: t`Withheld` },
          ]}
          value={list}
          onChange={setList}
        />
      </ChipBar>
      {list === 'withheld' ? (
        <WithheldList />
      ) : (
        <QueueList
          key={list}
          list={list}
          header={summary && <QueueWarnings summary={summary} />}
          onRefresh={reloadSummary}
        />
      )}
    </Screen>
  );
}

function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${count}` : label;
}
