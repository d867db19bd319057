import type { IsoDate } from '@egx/rules/market-time';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Landmark from 'lucide-react-native/icons/landmark';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { useWatchItem } from '../../stores/watchlist-store';
import { Icon } from '../../ui/icon';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { CompanyBadge } from '../company/company-badge';
import { getCompanyName } from '../company/company-name';
import { WatchMarker } from '../company/symbol-tag';
import { EventBylineFragment } from './event-byline';
import { getSubjectLabel } from './event-labels';
import { ImportanceBadge } from './importance-badge';
import { StandingLabel } from './standing-label';

const BADGE_SIZE = 40;

export const CardHeaderFragment = graphql(
  `
    fragment CardHeader on Event {
      rankedAt
      sourceCount
      companies {
        id
        symbol
        shortNameAr
        shortNameEn
      }
      ...EventByline
    }
  `,
  [EventBylineFragment],
);

interface CardHeaderProps {
  event: ResultOf<typeof CardHeaderFragment>;
  sectionDay: IsoDate | undefined;
  /** The event has just arrived. */
  isNew: boolean;
  isUnread: boolean;
}

/** Whose event it is, who says so and when. */
export function CardHeader({ event, sectionDay, isNew, isUnread }: CardHeaderProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useLanguage();
  const {
    companies: [company],
    sourceCount,
  } = event;
  const watchItem = useWatchItem(company?.id ?? '');
  const time = useDateFormatter().formatTimestamp(event.rankedAt, sectionDay);
  const sources = sourceCount > 1 && t`${plural(sourceCount, { one: '# source', other: '# sources' })}`;
  return (
    <View style={styles.header}>
      <ImportanceBadge importance={event.importance} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="labelStrong">
            {company ? getCompanyName(company, language) : t(getSubjectLabel(event))}
          </Text>
          {watchItem && <WatchMarker isOwned={watchItem.isOwned} />}
          {isNew && <Tag variant="warning" label={t({ message: 'New', context: 'event' })} />}
        </View>
        <View style={styles.line}>
          <StandingLabel standing={event.standing} topic={event.topic} />
          <Text variant="caption" color="muted">
            {sources ? `${sources} · ${time}` : time}
          </Text>
        </View>
      </View>
      <View>
        {company ? (
          <CompanyBadge symbol={company.symbol} size={BADGE_SIZE} />
        ) : (
          <View style={styles.marketBadge}>
            <Icon
              source={event.standing === 'official' || event.topic === 'rate' ? Landmark : Newspaper}
              color="brand"
            />
          </View>
        )}
        {isUnread && <View accessible role="img" aria-label={t`Unread`} style={styles.unreadDot} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Reversed, so that a screen reader starts with the importance.
  header: { flexDirection: 'row-reverse', alignItems: 'flex-start', gap: SPACING.sm + SPACING.xxs },
  lines: { flex: 1, marginTop: -SPACING.xxs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  unreadDot: {
    position: 'absolute',
    top: -SPACING.xs,
    start: -SPACING.xs,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  marketBadge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.brandSoft,
  },
}));
