import { getTicker } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWatchItem } from '../../stores/watchlist-store';
import { Icon } from '../../ui/icon';
import { Tag } from '../../ui/tag';

export function SymbolTag({ company }: { company: { id: string; symbol: string } }): ReactNode {
  const item = useWatchItem(company.id);
  return (
    <Tag variant="outlined" label={getTicker(company.symbol)}>
      {item && <WatchMarker isOwned={item.isOwned} />}
    </Tag>
  );
}

/** A label for an owned stock, and a star for one that is only followed. */
export function WatchMarker({ isOwned }: { isOwned: boolean }): ReactNode {
  const { t } = useLingui();
  if (isOwned) return <Tag variant="brand" label={t`You own this`} />;
  return (
    <View accessible role="img" aria-label={t`In your stocks`}>
      <Icon source={Star} size={13} color="warning" fill="accent" />
    </View>
  );
}
