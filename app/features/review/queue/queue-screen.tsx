import type { ReviewList } from '@egx/rules/review';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Callout } from '../../../ui/callout';
import { ChipBar, ChipGroup } from '../../../ui/chip';
import { BackHeader } from '../../../ui/header';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { AddMenu } from './add-menu';
import { QueueList } from './queue-list';
import { useQueueSummary } from './use-queue-summary';

export function QueueScreen(): ReactNode {
  const { t } = useLingui();
  const [list, setList] = useState<ReviewList>('flagged');
  const { summary, reloadSummary } = useQueueSummary();
  const unhealthyCount = summary?.sourceStatuses.filter(({ health }) => health !== 'healthy').length ?? 0;
  const reportedAdCount =
    summary?.adCampaigns.filter(({ isPaused, openReports }) => !isPaused && openReports.length > 0).length ??
    0;
  return (
    <Screen>
      <BackHeader title={t`Review queue`}>
        <IconButton icon={Megaphone} label={t`Ads`} isDirectional onPress={openCampaigns} />
        <IconButton icon={Activity} label={t`Source health`} onPress={openSourceHealth} />
        <AddMenu />
      </BackHeader>
      {unhealthyCount > 0 && (
        <Touchable style={styles.warning} onPress={openSourceHealth}>
          <Callout
            tone="warning"
            icon={TriangleAlert}
            text={t`${plural(unhealthyCount, { one: '# source is behind', other: '# sources are behind' })}`}
          />
        </Touchable>
      )}
      {reportedAdCount > 0 && (
        <Touchable style={styles.warning} onPress={openCampaigns}>
          <Callout
            tone="warning"
            icon={TriangleAlert}
            text={t`${plural(reportedAdCount, { one: '# ad was reported', other: '# ads were reported' })}`}
          />
        </Touchable>
      )}
      <ChipBar>
        <ChipGroup
          label={t`Filter the queue`}
          options={[
            { value: 'flagged', label: appendCount(t`Flagged`, summary?.flaggedCount) },
            { value: 'reported', label: appendCount(t`Reports`, summary?.reportedCount) },
            { value: 'published', label: t`Live` },
            { value: 'hidden', label: t`Hidden` },
          ]}
          value={list}
          onChange={setList}
        />
      </ChipBar>
      <QueueList key={list} list={list} onRefresh={reloadSummary} />
    </Screen>
  );
}

function openSourceHealth(): void {
  router.navigate('/review/sources');
}

function openCampaigns(): void {
  router.navigate('/review/ads');
}

function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${count}` : label;
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
