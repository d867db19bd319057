import { formatDate, formatMonth, formatShortWeekday } from '@egx/rules/format-date';
import { addDays, parseDay, type IsoDate } from '@egx/rules/market-time';
import { getMonthEnd, getMonthStart } from '@egx/rules/months';
import { createTradingCalendar, isTradingDay, type Holiday } from '@egx/rules/trading-calendar';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { chunk, compact, range } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasAnyCompany, type CalendarEntry } from '../../components/calendar/calendar-query';
import { useLanguage } from '../../i18n/language';
import { useWatchItems } from '../../stores/watchlist-store';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { LiveRegion } from '../../ui/live-region';
import { Text } from '../../ui/text';
import { createThemedStyles, MAX_TITLE_FONT_SCALE, RADIUS, SPACING } from '../../ui/theme';
import { useToday } from '../../ui/today';
import { Touchable } from '../../ui/touchable';

const DAYS_PER_WEEK = 7;
/** Saturday, in Luxon's numbering, as on calendars in Egypt. */
const FIRST_WEEKDAY = 6;

interface MonthGridProps {
  /** The month's first day. */
  month: IsoDate;
  entries: CalendarEntry[];
  holidays: Holiday[];
  selectedDay: IsoDate | null;
  onMonthChange: (month: IsoDate) => void;
  onDayPress: (day: IsoDate) => void;
}

interface DayCellProps {
  day: IsoDate;
  entries: CalendarEntry[];
  isClosed: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function MonthGrid({
  month,
  entries,
  holidays,
  selectedDay,
  onMonthChange,
  onDayPress,
}: MonthGridProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const styles = useStyles();
  const tradingCalendar = createTradingCalendar(holidays);
  const weeks = listWeeks(month);
  const monthName = formatMonth(month, language, { hasYear: true });
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          isDirectional
          label={t`Previous month`}
          onPress={() => onMonthChange(getMonthStart(month, -1))}
        />
        <LiveRegion message={monthName}>
          <Text role="heading" aria-level={2} variant="bodyStrong">
            {monthName}
          </Text>
        </LiveRegion>
        <IconButton
          icon={ChevronRight}
          isDirectional
          label={t`Next month`}
          onPress={() => onMonthChange(getMonthStart(month, 1))}
        />
      </Row>
      <Row aria-hidden>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.column}
          >
            {formatShortWeekday(day, language)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="xxs">
          {week.map((day) =>
            getMonthStart(day) === month ? (
              <DayCell
                key={day}
                day={day}
                entries={entries.filter(({ date, endDate }) => date <= day && day <= endDate)}
                isClosed={!isTradingDay(day, tradingCalendar)}
                isSelected={day === selectedDay}
                onPress={() => onDayPress(day)}
              />
            ) : (
              <View key={day} style={[styles.column, styles.cell]} />
            ),
          )}
        </Row>
      ))}
      <Row aria-hidden gap="md" justify="center" wraps style={styles.legend}>
        {[
          { label: t`Your stocks`, style: [styles.dot, styles.followedDot] },
          { label: t`Other dates`, style: styles.dot },
          { label: t`No session`, style: [styles.swatch, styles.closed] },
        ].map(({ label, style }) => (
          <Row key={label} gap="xs">
            <View style={style} />
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function DayCell({ day, entries, isClosed, isSelected, onPress }: DayCellProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const styles = useStyles();
  const isToday = useToday() === day;
  const followedIds = useWatchItems().map(({ companyId }) => companyId);
  const followedCount = entries.filter((entry) => hasAnyCompany(entry, followedIds)).length;
  const entryCount = entries.length;
  const accessibleName = compact([
    formatDate(day, language, { hasWeekday: true }),
    isClosed && t`No session`,
    entryCount > 0 && t`${plural(entryCount, { one: '# date', other: '# dates' })}`,
    followedCount > 0 && t`Your stocks`,
  ]).join(' · ');
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.column,
        styles.cell,
        isClosed && styles.closed,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant={isToday || isSelected ? 'labelStrong' : 'label'}
        color={isClosed ? 'muted' : 'text'}
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {parseDay(day).day}
      </Text>
      <Row gap="xxs" justify="center" style={styles.dots}>
        {followedCount > 0 && <View style={[styles.dot, styles.followedDot]} />}
        {entryCount > followedCount && <View style={styles.dot} />}
      </Row>
    </Touchable>
  );
}

/** Returns whole weeks, with the days of the neighbouring months. */
function listWeeks(month: IsoDate): IsoDate[][] {
  const leadingDayCount = (parseDay(month).weekday - FIRST_WEEKDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + parseDay(getMonthEnd(month)).day) / DAYS_PER_WEEK);
  return chunk(
    range(weekCount * DAYS_PER_WEEK).map((index) => addDays(month, index - leadingDayCount)),
    DAYS_PER_WEEK,
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xxs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  column: { flex: 1, minWidth: 0 },
  cell: { borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.sm },
  closed: { backgroundColor: colors.background },
  today: { backgroundColor: colors.brandSoft },
  selected: { borderColor: colors.brand },
  dots: { height: 8 },
  dot: { width: 4, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  followedDot: { width: 8, height: 8, backgroundColor: colors.brand },
  swatch: { width: 12, height: 12, borderWidth: 1, borderColor: colors.border, borderRadius: 3 },
  legend: { paddingVertical: SPACING.xs },
}));
