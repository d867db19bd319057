import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { openSignIn } from '../../navigation/open-sign-in';
import { openStockPicker } from '../../navigation/open-stock-picker';
import { useSession } from '../../stores/session-store';
import { EmptyState } from '../../ui/empty-state';

/** Offers the stock picker, or sign-in while an expired session keeps the watchlist locked. */
export function EmptyWatchlist(texts: { title: string; message: string }): ReactNode {
  const { t } = useLingui();
  const expiredUser = useSession((state) => state.expiredUser);
  return expiredUser ? (
    <EmptyState
      icon={Lock}
      title={t`Your stocks are hidden until you sign in`}
      message={t`Sign in to the same account to get them back.`}
      action={{ label: t`Sign in again`, onPress: openSignIn }}
    />
  ) : (
    <EmptyState icon={Star} {...texts} action={{ label: t`Pick your stocks`, onPress: openStockPicker }} />
  );
}
