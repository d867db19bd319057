import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { EmptyWatchlist } from '../../components/watchlist/empty-watchlist';
import { openStockPicker } from '../../navigation/open-stock-picker';
import { useWatchItems } from '../../stores/watchlist-store';
import { TitleHeader } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { WatchlistBody } from './watchlist-body';

export function WatchlistScreen(): ReactNode {
  const { t } = useLingui();
  const items = useWatchItems();
  const [isEditing, setIsEditing] = useState(false);
  const isEmpty = items.length === 0;
  if (isEmpty && isEditing) setIsEditing(false);
  // A preloaded screen renders its rows in the background, so that the visible one stays responsive.
  const isFocused = useIsFocused();
  const showsBody = useDeferredValue(true, isFocused) || isFocused;

  return (
    <Screen>
      <TitleHeader title={t`Watchlist`}>
        {isEditing ? (
          <IconButton icon={Check} color="brand" label={t`Done`} onPress={() => setIsEditing(false)} />
        ) : (
          !isEmpty && (
            <IconButton icon={Pencil} size={20} label={t`Edit the list`} onPress={() => setIsEditing(true)} />
          )
        )}
        <IconButton icon={Plus} label={t`Add a stock`} onPress={openStockPicker} />
      </TitleHeader>
      {isEmpty ? (
        <EmptyWatchlist
          title={t`Your watchlist is empty`}
          message={t`Add the stocks that you own or follow, to see their prices and what happened to them.`}
        />
      ) : (
        showsBody && <WatchlistBody items={items} isEditing={isEditing} />
      )}
    </Screen>
  );
}
