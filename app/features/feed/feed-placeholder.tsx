import { useLingui } from '@lingui/react/macro';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { EmptyWatchlist } from '../../components/watchlist/empty-watchlist';
import { useFeedFilters, type FeedCriteria } from '../../stores/feed-criteria';
import { EmptyState } from '../../ui/empty-state';

/** Says why the feed is empty, and what to do about it. */
export function FeedPlaceholder({
  criteria,
  onRefresh,
}: {
  criteria: FeedCriteria;
  onRefresh: () => void;
}): ReactNode {
  const { t } = useLingui();
  if (criteria.companyIds?.length === 0)
    return (
      <EmptyWatchlist
        title={t`You follow no stocks yet`}
        message={t`Pick the stocks that you care about, and their events appear here.`}
      />
    );
  return (
    <EmptyState
      icon={Inbox}
      title={t`No events here yet`}
      message={t`Events that match this filter will appear as they are published.`}
      action={
        criteria.topic
          ? { label: t`Show all topics`, onPress: () => useFeedFilters.setState({ topic: null }) }
          : { label: t`Refresh`, onPress: onRefresh }
      }
    />
  );
}
