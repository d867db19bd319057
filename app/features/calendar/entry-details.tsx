import { selectText } from '@egx/rules/language';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CalendarEntry } from '../../components/calendar/calendar-query';
import { Paragraph } from '../../components/event/event-text';
import { useLanguage } from '../../i18n/language';
import { ListCard } from '../../ui/card';
import { SPACING } from '../../ui/theme';

/** Shows each line of an entry's details as a row. */
export function EntryDetails({ entry }: { entry: CalendarEntry }): ReactNode {
  const details = selectText({ ar: entry.detailsAr, en: entry.detailsEn }, useLanguage());
  if (!details) return null;
  return (
    <ListCard>
      {compact(details.text.split('\n')).map((line, index) => (
        <Paragraph
          key={index}
          selectable
          variant="label"
          text={line}
          language={details.language}
          style={styles.line}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
