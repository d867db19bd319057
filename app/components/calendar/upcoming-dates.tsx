import { getTicker, isolateLtr } from '@egx/rules/format';
import { formatShortMonth } from '@egx/rules/format-date';
import type { IsoDate } from '@egx/rules/market-time';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { PressableCard } from '../../ui/card';
import { useHasLargeText } from '../../ui/font-scale';
import { Column, Row } from '../../ui/layout';
import { SectionHeading } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { hasAnyCompany, useUpcomingEntries, type CalendarEntry } from './calendar-query';
import { OwnerAmount } from './owner-amount';
import { openEntrySheet } from './sheet-store';
import { useEntryText } from './use-entry-text';

export const TYPE_LABELS = {
  dividend_cutoff: msg`Dividend cut-off`,
  dividend_payment: msg`Dividend payment`,
  bonus_cutoff: msg`Bonus share cut-off`,
  rights_cutoff: msg`Rights issue cut-off`,
  subscription_end: msg`Last day to subscribe`,
  offer_end: msg`Last day of the tender offer`,
  agm: msg`General assembly`,
  board_meeting: msg`Board meeting`,
  ipo: msg`IPO subscription`,
  rate_decision: msg`Rate decision`,
};

interface UpcomingDatesProps {
  heading: string;
  companyIds: readonly string[];
}

/** A section with the upcoming entries of `companyIds`. It renders nothing when there are none. */
export function UpcomingDates({ heading, companyIds }: UpcomingDatesProps): ReactNode {
  const entries = useUpcomingEntries().entries?.filter((entry) => hasAnyCompany(entry, companyIds));
  return entries?.length ? <DatedEntryList heading={heading} entries={entries} /> : null;
}

export function DatedEntryList({
  heading,
  entries,
  showsTerms = true,
}: {
  heading: string;
  entries: CalendarEntry[];
  /** False on a screen that states them already. */
  showsTerms?: boolean;
}): ReactNode {
  return (
    <Column gap="sm">
      <SectionHeading>{heading}</SectionHeading>
      {entries.map((entry) => (
        <DatedEntryCard key={entry.id} entry={entry} showsTerms={showsTerms} />
      ))}
    </Column>
  );
}

function DatedEntryCard({ entry, showsTerms }: { entry: CalendarEntry; showsTerms: boolean }): ReactNode {
  const { t } = useLingui();
  const { title, subtitle, statusLabel } = useEntryText(entry);
  const { formatDay } = useDateFormatter();
  const hasLargeText = useHasLargeText();
  const symbols = entry.companies.map(({ symbol }) => isolateLtr(getTicker(symbol)));
  return (
    <PressableCard onPress={() => openEntrySheet(entry)}>
      <Row gap="md">
        {!hasLargeText && <DateBadge date={entry.date} />}
        <Column grows gap="xxs" align="flex-start">
          {hasLargeText && <Tag variant="brand" label={formatDay(entry.date)} />}
          <Text variant="bodyStrong">{entry.type in TYPE_LABELS ? t(TYPE_LABELS[entry.type]) : title}</Text>
          {showsTerms && (
            <Text variant="label" color="muted">
              {compact([...symbols, subtitle]).join(' · ')}
            </Text>
          )}
          {showsTerms && <OwnerAmount entry={entry} />}
          {statusLabel && <Tag variant="warning" label={statusLabel} />}
        </Column>
      </Row>
    </PressableCard>
  );
}

function DateBadge({ date }: { date: IsoDate }): ReactNode {
  const language = useLanguage();
  return (
    <Column style={useStyles().badge}>
      <Text variant="bodyStrong" color="brand" align="center">
        {new Date(date).getUTCDate()}
      </Text>
      <Text variant="caption" color="brand" align="center">
        {formatShortMonth(date, language)}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { minWidth: 56, padding: SPACING.xs, borderRadius: RADIUS.md, backgroundColor: colors.brandSoft },
}));
