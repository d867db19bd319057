import { getTicker } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { playHaptic } from '../../device/haptics';
import { useWatchItem } from '../../stores/watchlist-store';
import { IconButton } from '../../ui/icon-button';
import { followStock, unfollowStock, type CompanyReference } from './follow-actions';

export function FollowButton({ company }: { company: CompanyReference }): ReactNode {
  const { t } = useLingui();
  const isFollowed = useWatchItem(company.id) !== undefined;
  const symbol = getTicker(company.symbol);

  function toggleFollowing(): void {
    playHaptic('selection');
    if (isFollowed) unfollowStock(company);
    else followStock(company);
  }

  return isFollowed ? (
    <IconButton
      icon={Star}
      color="warning"
      fill="accent"
      label={t`Unfollow ${symbol}`}
      onPress={toggleFollowing}
    />
  ) : (
    <IconButton icon={Star} color="muted" label={t`Follow ${symbol}`} onPress={toggleFollowing} />
  );
}
