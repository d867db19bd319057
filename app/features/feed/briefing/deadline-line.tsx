import { describeDeadline } from '@egx/rules/deadlines';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { openEntrySheet } from '../../../components/calendar/sheet-store';
import { useOwnerAmount } from '../../../components/calendar/use-owner-amount';
import { getCompanyName } from '../../../components/company/company-name';
import { useLanguage } from '../../../i18n/language';
import { openEvent } from '../../../navigation/open-event';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';
import { useToday } from '../../../ui/today';
import { Touchable } from '../../../ui/touchable';
import type { Briefing } from './briefing-store';

export function DeadlineLine({ entry }: { entry: Briefing['deadlines'][number] }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const today = useToday();
  const ownerAmount = useOwnerAmount(entry);
  const {
    namedCompanies: [company],
    eventId,
  } = entry;
  const wording = company && describeDeadline(entry, getCompanyName(company, language), language, today);
  if (!wording) return null;
  return (
    <Touchable onPress={() => (eventId ? openEvent(eventId) : openEntrySheet(entry))} style={styles.line}>
      <Row gap="md">
        <Icon source={CalendarClock} size={20} color="onAccent" />
        <Column grows>
          <Text variant="label" color="onAccent">
            <Text variant="labelStrong" color="onAccent">
              {wording.lead}
            </Text>
            {` ${wording.subject}`}
          </Text>
          {ownerAmount !== null && (
            <Text variant="labelStrong" color="onAccent">
              {ownerAmount}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accent,
  },
}));
