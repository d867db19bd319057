import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openStockPicker } from '../../navigation/open-stock-picker';
import { useFeedFilters } from '../../stores/feed-criteria';
import { useWatchItems } from '../../stores/watchlist-store';
import { ListCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SPACING } from '../../ui/theme';
import { MarketStrip } from '../market/market-strip';
import { BriefingCard } from './briefing/briefing-card';
import { useBriefingStore } from './briefing/briefing-store';

/** What the market did, and what happened to the user's stocks. */
export function FeedOverview(): ReactNode {
  const { t } = useLingui();
  const { data, since } = useBriefingStore();
  const hasStocks = useWatchItems().length > 0;
  // An empty "My stocks" has an invitation of its own.
  const showsInvitation = useFeedFilters(({ scope }) => scope !== 'mine') && !hasStocks;
  if (!data) return null;
  return (
    <Column gap="sm" style={styles.overview}>
      <MarketStrip market={data.market} />
      {hasStocks && since !== null && <BriefingCard briefing={data.briefing} since={since} />}
      {showsInvitation && (
        <ListCard>
          <ListRow
            icon={Star}
            title={t`Get your own briefing`}
            subtitle={t`Follow your stocks to see what changed since your last visit`}
            onPress={openStockPicker}
          />
        </ListCard>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
