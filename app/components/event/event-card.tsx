import { DAY_MS } from '@egx/rules/durations';
import { isolateLtr } from '@egx/rules/format';
import type { IsoDate } from '@egx/rules/market-time';
import { UNREAD_WINDOW_DAYS } from '@egx/rules/watchlist';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { openEvent } from '../../navigation/open-event';
import { isEventRead, useReadEvents } from '../../stores/read-events';
import { useWatchlist } from '../../stores/watchlist-store';
import { PressableCard } from '../../ui/card';
import { getFontScale, LARGE_TEXT_FONT_SCALE } from '../../ui/font-scale';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { SymbolTag } from '../company/symbol-tag';
import { CardHeader, CardHeaderFragment } from './card-header';
import { EventText, LanguageTag } from './event-text';
import { KeyFigure, KeyFigureFragment } from './key-figure';
import { OtherActionTitle, OtherActionTitleFragment } from './other-action-title';
import { OwnerLine, OwnerLineFragment } from './owner-line';
import { getShortTitle } from './short-title';

const MAX_SYMBOL_TAGS = 3;
const MAX_TITLE_LINES = 5;

export const EventCardFragment = graphql(
  `
    fragment EventCard on Event {
      id
      titleAr
      titleEn
      isPaperwork
      companies {
        id
        symbol
        shortNameAr
        shortNameEn
        isEgx30
      }
      otherActions {
        ...OtherActionTitle
      }
      ...CardHeader
      ...KeyFigure
      ...OwnerLine
    }
  `,
  [CardHeaderFragment, KeyFigureFragment, OtherActionTitleFragment, OwnerLineFragment],
);

export type CardEvent = ResultOf<typeof EventCardFragment>;

interface EventCardProps {
  event: CardEvent;
  /** The day of the enclosing section, which the time then omits. */
  sectionDay?: IsoDate;
  /** Marks an event that has just arrived, until it is read. */
  isHighlighted?: boolean;
}

export const EventCard = memo(function EventCard({
  event,
  sectionDay,
  isHighlighted = false,
}: EventCardProps): ReactNode {
  const styles = useStyles();
  const isRead = useReadEvents((state) => isEventRead(state, event));
  const isFollowedNews = useIsFollowedNews(event);
  // Spares most cards the store subscriptions of an owner's line.
  const concernsHoldings = useWatchlist(({ items }) =>
    items.some(
      ({ companyId, isOwned }) =>
        isOwned && (event.topic === 'rate' || event.companies.some(({ id }) => id === companyId)),
    ),
  );
  const isNew = isHighlighted && !isRead;
  const [company, ...otherCompanies] = event.companies;
  const title = getShortTitle(event, company);
  const isTranslated = Boolean(title[useLanguage()]);
  const omittedCompanyCount = otherCompanies.length - MAX_SYMBOL_TAGS;
  return (
    <PressableCard onPress={() => openEvent(event.id)} style={isNew && styles.highlighted}>
      <CardHeader event={event} sectionDay={sectionDay} isNew={isNew} isUnread={isFollowedNews && !isRead} />
      <View style={styles.body}>
        <EventText variant="bodyStrong" numberOfLines={MAX_TITLE_LINES} style={styles.title} {...title} />
        {getFontScale() <= LARGE_TEXT_FONT_SCALE && <KeyFigure event={event} />}
      </View>
      {event.otherActions.map((action) => (
        <OtherActionTitle key={action.topic} action={action} />
      ))}
      {(otherCompanies.length > 0 || !isTranslated) && (
        <Row gap="xs" wraps>
          {otherCompanies.slice(0, MAX_SYMBOL_TAGS).map((otherCompany) => (
            <SymbolTag key={otherCompany.id} company={otherCompany} />
          ))}
          {omittedCompanyCount > 0 && <Tag variant="neutral" label={isolateLtr(`+${omittedCompanyCount}`)} />}
          <LanguageTag {...title} />
        </Row>
      )}
      {concernsHoldings && <OwnerLine event={event} requiresAmount />}
    </PressableCard>
  );
});

/** True for an event that counts as unread in "My stocks" until it is read. */
function useIsFollowedNews({ companies, rankedAt, isPaperwork }: CardEvent): boolean {
  const timeMs = Date.parse(rankedAt);
  const isRecent = timeMs > Date.parse(useToday()) - UNREAD_WINDOW_DAYS * DAY_MS;
  const isAfterMarker = useWatchlist(({ items }) =>
    items.some(
      (item) => companies.some(({ id }) => id === item.companyId) && timeMs > Date.parse(item.lastReadAt),
    ),
  );
  return isAfterMarker && isRecent && !isPaperwork;
}

const useStyles = createThemedStyles((colors) => ({
  highlighted: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
}));
