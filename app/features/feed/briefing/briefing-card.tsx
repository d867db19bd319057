import { SECOND_MS } from '@egx/rules/durations';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsScreenVisible } from '../../../api/polling';
import { useReadEvents } from '../../../stores/read-events';
import { useWatchItems } from '../../../stores/watchlist-store';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';
import { useToday } from '../../../ui/today';
import { Touchable } from '../../../ui/touchable';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import type { Briefing } from './briefing-store';
import { DeadlineLine } from './deadline-line';
import { QuietLine } from './quiet-line';
import { StockLine } from './stock-line';
import { partitionStocks } from './unread-stocks';
import { markBriefingSeen } from './visit-store';

const MAX_COLLAPSED_STOCKS = 8;
/** A feed that only flashes past, as on the way to a tapped alert, has not been seen. */
const MIN_VIEW_TIME_MS = 3 * SECOND_MS;

/** Deadlines, then each stock with news or a large move, then the quiet ones. */
export function BriefingCard({ briefing, since }: { briefing: Briefing; since: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const today = useToday();
  const watchItems = useWatchItems();
  const { formatTimestamp } = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { activeStocks, quietStocks } = partitionStocks(briefing.stocks, watchItems, useReadEvents());
  const listedStocks = isExpanded ? activeStocks : activeStocks.slice(0, MAX_COLLAPSED_STOCKS);
  const hiddenCount = activeStocks.length - listedStocks.length;
  const deadlines = briefing.deadlines.filter(
    ({ endDate, companies }) =>
      endDate >= today && watchItems.some(({ companyId }) => companies.some(({ id }) => id === companyId)),
  );

  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => markBriefingSeen(briefing.fetchedAt), MIN_VIEW_TIME_MS);
    return () => clearTimeout(timer);
  }, [isVisible, briefing.fetchedAt]);

  const heading = t`Since your last visit`;
  return (
    <View role="region" aria-label={heading} style={styles.panel}>
      <Row justify="space-between" wraps style={styles.heading}>
        <Text role="heading" aria-level={2} variant="headline" color="onPanel">
          {heading}
        </Text>
        <Text variant="caption" color="mutedOnPanel">
          {formatTimestamp(since)}
        </Text>
      </Row>
      {deadlines.map((entry) => (
        <DeadlineLine key={entry.id} entry={entry} />
      ))}
      {listedStocks.map((stock) => (
        <View key={stock.company.id} style={styles.line}>
          <StockLine stock={stock} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Touchable onPress={() => setIsExpanded(true)} style={styles.line}>
          <Text variant="labelStrong" color="onPanel">
            {t`${plural(hiddenCount, { one: '# more stock has news', other: '# more stocks have news' })}`}
          </Text>
        </Touchable>
      )}
      <View style={styles.footer}>
        <QuietLine briefing={briefing} quietStocks={quietStocks} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.panel,
  },
  heading: { paddingBottom: SPACING.xs },
  line: { borderBottomWidth: 1, borderBottomColor: colors.panelFill },
  footer: { paddingTop: SPACING.sm },
}));
