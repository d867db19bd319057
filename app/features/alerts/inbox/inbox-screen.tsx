import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NextPageFooter } from '../../../api/next-page-footer';
import { QueryFallback } from '../../../api/query-fallback';
import { openSignIn } from '../../../navigation/open-sign-in';
import { useViewer } from '../../../stores/session-store';
import { CardList } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { BackHeader } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { SPACING } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { DeviceNotice } from '../device-notice';
import { AlertCard, type InboxAlert } from './alert-card';
import { useInbox } from './use-inbox';

const ESTIMATED_CARD_HEIGHT = 120;

export function InboxScreen(): ReactNode {
  const { t } = useLingui();
  const viewer = useViewer();
  return (
    <Screen>
      <BackHeader title={t`Alerts`} />
      {viewer ? (
        <InboxList />
      ) : (
        <EmptyState
          icon={Bell}
          title={t`Alerts need an account`}
          message={t`With a free account, you get your stocks' news even when the app is closed.`}
          action={{ label: t`Sign in`, onPress: openSignIn }}
        />
      )}
    </Screen>
  );
}

function InboxList(): ReactNode {
  const { t } = useLingui();
  const { alerts, result, nextPageStatus, isRefreshing, retryQuery, refreshPages, loadNextPage } = useInbox();

  async function refreshInbox(): Promise<void> {
    if (!(await refreshPages())) showToast({ message: t`Your alerts could not be refreshed` });
  }

  if (!alerts) return <QueryFallback result={result} onRetry={retryQuery} />;

  const notice = <DeviceNotice style={styles.notice} />;
  if (alerts.length === 0) {
    // With large text, the notice alone can exceed the screen's height.
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        {notice}
        <EmptyState
          icon={Bell}
          title={t`No alerts yet`}
          message={t`Important events of the stocks that you follow appear here, including those in your quiet hours.`}
        />
      </ScrollView>
    );
  }
  return (
    <CardList
      items={alerts}
      getKey={(alert) => alert.id}
      renderItem={renderAlert}
      estimatedItemHeight={ESTIMATED_CARD_HEIGHT}
      header={notice}
      footer={
        nextPageStatus === 'none' ? undefined : (
          <NextPageFooter status={nextPageStatus} onRetry={() => void loadNextPage()} />
        )
      }
      isRefreshing={isRefreshing}
      onRefresh={() => void refreshInbox()}
      onEndReached={() => void loadNextPage()}
    />
  );
}

function renderAlert(alert: InboxAlert): ReactNode {
  return <AlertCard alert={alert} />;
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
