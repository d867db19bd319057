import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { EmptyWatchlist } from '../../components/watchlist/empty-watchlist';
import { useFeedCriteria, type FeedFilter } from '../../stores/feed-criteria';
import { ChipBar, ChipGroup } from '../../ui/chip';
import { TitleHeader } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { InboxButton } from '../alerts/inbox/inbox-button';
import { FeedList } from './feed-list';

export function FeedScreen(): ReactNode {
  const { t } = useLingui();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const criteria = useFeedCriteria(filter);
  return (
    <Screen>
      <TitleHeader title={t`Feed`}>
        <IconButton icon={Search} label={t`Search`} onPress={() => router.navigate('/search')} />
        <InboxButton />
      </TitleHeader>
      <ChipBar>
        <ChipGroup
          label={t`Filter the feed`}
          options={[
            { value: 'all', label: t`All` },
            { value: 'mine', label: t`My stocks` },
            { value: 'high', label: t`High only` },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </ChipBar>
      {criteria.companyIds?.length === 0 ? (
        <EmptyWatchlist
          title={t`You follow no stocks yet`}
          message={t`Pick the stocks that you care about, and their events appear here.`}
        />
      ) : (
        <FeedList key={filter} criteria={criteria} />
      )}
    </Screen>
  );
}
