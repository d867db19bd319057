import { EXPLAINED_IMPORTANCE } from '@egx/rules/events';
import { isolateLtr } from '@egx/rules/format';
import { getStandingLabel } from '@egx/rules/labels';
import { selectText } from '@egx/rules/language';
import { describeMove, describeMoveContext } from '@egx/rules/large-moves';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CompanyBadge } from '../../../components/company/company-badge';
import { getCompanyName } from '../../../components/company/company-name';
import { EventText } from '../../../components/event/event-text';
import { getShortTitle } from '../../../components/event/short-title';
import type { LargeMove } from '../../../components/market/large-move';
import { useLanguage } from '../../../i18n/language';
import { openEvent } from '../../../navigation/open-event';
import { openStock } from '../../../navigation/open-stock';
import { bindFigures } from '../../../ui/bind-figures';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';
import { useToday } from '../../../ui/today';
import { Touchable } from '../../../ui/touchable';
import type { BriefingStock } from './briefing-store';

type Company = BriefingStock['company'];

/** A stock's large move and its top unread event, if that matters beside it. A button unfolds its other events. */
export function StockLine({
  stock: { company, events, eventCount, largeMove },
}: {
  stock: BriefingStock;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const name = getCompanyName(company, useLanguage());
  const [isExpanded, setIsExpanded] = useState(false);
  const leadEvents = events
    .slice(0, 1)
    .filter(({ importance }) => !largeMove || importance >= EXPLAINED_IMPORTANCE);
  const listedEvents = isExpanded ? events : leadEvents;
  const otherCount = eventCount - listedEvents.length;
  const canExpand = listedEvents.length < events.length;
  const otherLabel = t`${plural(otherCount, { one: `# more event of ${name}`, other: `# more events of ${name}` })}`;
  return (
    <Row align="flex-start" gap="md" style={styles.line}>
      <View style={styles.badge}>
        <CompanyBadge symbol={company.symbol} size={36} />
      </View>
      <Column grows>
        {largeMove && (
          <MoveItem company={company} move={largeMove} listedEventIds={listedEvents.map(({ id }) => id)} />
        )}
        {listedEvents.map((event) => (
          <EventItem key={event.id} company={company} event={event} />
        ))}
        {otherCount > 0 && !canExpand && (
          <Touchable onPress={() => openStock(company.id)}>
            <Text variant="labelStrong" color="onPanel">
              {otherLabel}
            </Text>
          </Touchable>
        )}
      </Column>
      {canExpand && (
        <Touchable aria-label={otherLabel} onPress={() => setIsExpanded(true)} style={styles.expandButton}>
          <View style={styles.count}>
            <Text variant="captionStrong" color="onPanel">
              {isolateLtr(`+${otherCount}`)}
            </Text>
          </View>
        </Touchable>
      )}
    </Row>
  );
}

function EventItem({
  company,
  event,
}: {
  company: Company;
  event: BriefingStock['events'][number];
}): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const title = getShortTitle(event, company);
  const caveat = event.standing !== 'official' && getStandingLabel(event.standing, event.topic)[language];
  const accessibleName = compact([
    getCompanyName(company, language),
    selectText(title, language)?.text,
    caveat,
  ]);
  return (
    <Touchable aria-label={accessibleName.join(': ')} onPress={() => openEvent(event.id)} style={styles.item}>
      <EventText variant="label" color="onPanel" numberOfLines={3} {...title} />
      {caveat && (
        <Text variant="caption" color="mutedOnPanel">
          {caveat}
        </Text>
      )}
    </Touchable>
  );
}

function MoveItem({
  company,
  move,
  listedEventIds,
}: {
  company: Company;
  move: LargeMove;
  listedEventIds: string[];
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useLanguage();
  const description = bindFigures(describeMove(move, language, useToday()));
  const [filing] = move.filings;
  const filingTitle =
    filing &&
    !listedEventIds.includes(filing.id) &&
    selectText(getShortTitle(filing, company), language)?.text;
  const details = compact([
    describeMoveContext(move, language),
    filingTitle && t`Filed around then: ${filingTitle}`,
  ]);
  return (
    <Touchable
      aria-label={[getCompanyName(company, language), description, ...details].join(': ')}
      onPress={() => openStock(company.id)}
      style={styles.item}
    >
      <Text variant="labelStrong" color="onPanel">
        {description}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption" color="mutedOnPanel">
          {detail}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { paddingVertical: SPACING.xs },
  badge: {
    marginTop: SPACING.xs - 1,
    padding: 1,
    borderRadius: RADIUS.md - 1,
    backgroundColor: colors.panelOutline,
  },
  item: { paddingVertical: SPACING.xxs },
  expandButton: { alignItems: 'flex-end', marginStart: -SPACING.md },
  count: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.panelFill,
  },
}));
