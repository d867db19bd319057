import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openCampaigns, openSourceHealth } from '../../../navigation/review-routes';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { SPACING } from '../../../ui/theme';
import type { QueueSummary } from './use-queue-summary';

/** Links to the sources that are behind and to the reported ads. Renders nothing when there are none. */
export function QueueWarnings({ summary }: { summary: QueueSummary }): ReactNode {
  const { t } = useLingui();
  const unhealthyCount = summary.sourceStatuses.filter(({ health }) => health !== 'healthy').length;
  const reportedAdCount = summary.adCampaigns.filter(
    ({ isPaused, openReports }) => !isPaused && openReports.length > 0,
  ).length;
  if (unhealthyCount + reportedAdCount === 0) return null;
  return (
    <View style={styles.warnings}>
      <ListCard>
        {unhealthyCount > 0 && (
          <ListRow
            icon={TriangleAlert}
            color="warning"
            title={t`${plural(unhealthyCount, { one: '# source is behind', other: '# sources are behind' })}`}
            onPress={openSourceHealth}
          />
        )}
        {reportedAdCount > 0 && (
          <ListRow
            icon={TriangleAlert}
            color="warning"
            title={t`${plural(reportedAdCount, { one: '# ad was reported', other: '# ads were reported' })}`}
            onPress={openCampaigns}
          />
        )}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
