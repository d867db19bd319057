import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { DeferredMount } from '../../api/deferred-mount';
import { useFeedCriteria } from '../../stores/feed-criteria';
import { TitleHeader } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { InboxButton } from '../alerts/inbox/inbox-button';
import { FeedList } from './feed-list';

export function FeedScreen(): ReactNode {
  const { t } = useLingui();
  const criteria = useFeedCriteria();
  return (
    <Screen>
      <TitleHeader title={t`Feed`}>
        <IconButton icon={Search} label={t`Search`} onPress={() => router.navigate('/search')} />
        <DeferredMount>
          <InboxButton />
        </DeferredMount>
      </TitleHeader>
      <DeferredMount>
        <FeedList criteria={criteria} />
      </DeferredMount>
    </Screen>
  );
}
