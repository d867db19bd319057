import { formatTime } from '@egx/rules/format-date';
import { useLingui } from '@lingui/react/macro';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CalendarEntry } from '../../components/calendar/calendar-query';
import { closeEntrySheet, useEntrySheet } from '../../components/calendar/sheet-store';
import { SUCCESS_MESSAGES } from '../../components/calendar/use-add-to-calendar';
import { useEntryText } from '../../components/calendar/use-entry-text';
import { SymbolTag } from '../../components/company/symbol-tag';
import { EditEntryButton } from '../../components/editing/edit-buttons';
import { useLanguage } from '../../i18n/language';
import { openEvent } from '../../navigation/open-event';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { AddOptions } from './add-options';
import { EntryDetails } from './entry-details';

/** Renders the entry that `openEntrySheet` was last called with. */
export function EntrySheetHost(): ReactNode {
  const entry = useEntrySheet((state) => state.entry);
  return entry && <EntrySheet entry={entry} />;
}

function EntrySheet({ entry }: { entry: CalendarEntry }): ReactNode {
  const { t } = useLingui();
  const { isOpen, attempt } = useEntrySheet();
  const { title, statusLabel } = useEntryText(entry);
  const { eventId } = entry;
  // A question or an error replaces the details, so that it is visible without scrolling.
  const showsDetails = !attempt || attempt.outcome in SUCCESS_MESSAGES;
  return (
    <Sheet title={title} isOpen={isOpen} onClose={closeEntrySheet}>
      <EntrySchedule entry={entry} />
      {statusLabel ? (
        <Callout tone="warning" icon={CalendarOff} text={statusLabel} />
      ) : (
        <AddOptions entry={entry} attempt={attempt} />
      )}
      {showsDetails && <EntryDetails entry={entry} />}
      {showsDetails && eventId && (
        <Button
          variant="plain"
          label={t`Read the announcement`}
          onPress={() => {
            closeEntrySheet();
            openEvent(eventId);
          }}
        />
      )}
      {showsDetails && <EditEntryButton entryId={entry.id} onPress={closeEntrySheet} />}
    </Sheet>
  );
}

function EntrySchedule({ entry }: { entry: CalendarEntry }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { formatDayHeading } = useDateFormatter();
  const time = entry.time && formatTime(entry.time, language);
  const lastDay = formatDayHeading(entry.endDate);
  return (
    <Row gap="sm" align="flex-start" justify="space-between" wraps>
      <Column style={styles.dates}>
        <Text variant="bodyStrong" color={entry.status === 'scheduled' ? 'brand' : 'muted'}>
          {formatDayHeading(entry.date)}
        </Text>
        {time && <Text variant="label" color="muted">{t`${time} Cairo time`}</Text>}
        {entry.endDate !== entry.date && <Text variant="label" color="muted">{t`Until ${lastDay}`}</Text>}
      </Column>
      <Column gap="xs">
        {entry.companies.map((company) => (
          <SymbolTag key={company.id} company={company} />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  dates: { flexShrink: 1 },
});
