import { getTicker } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWatchItem } from '../../stores/watchlist-store';
import { Icon } from '../../ui/icon';
import { Tag } from '../../ui/tag';

/** A company's symbol, with a star when the user follows it. */
export function SymbolTag({ company }: { company: { id: string; symbol: string } }): ReactNode {
  const { t } = useLingui();
  const isFollowed = useWatchItem(company.id) !== undefined;
  return (
    <Tag variant="outlined" label={getTicker(company.symbol)}>
      {isFollowed && (
        <View accessible role="img" aria-label={t`In your stocks`}>
          <Icon source={Star} size={13} color="warning" fill="accent" />
        </View>
      )}
    </Tag>
  );
}
