import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { hasAnyCompany, useUpcomingEntries } from '../../../components/calendar/calendar-query';
import { openEntrySheet } from '../../../components/calendar/sheet-store';
import type { Statement, StockHistory } from '../../../components/history/history-data';
import { useHistoryText } from '../../../components/history/use-history-text';
import { openEvent } from '../../../navigation/open-event';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useDateFormatter } from '../../../ui/use-date-formatter';

interface ReportingCardProps {
  companyId: string;
  latestStatement: Statement;
  nextResults: StockHistory['nextResults'];
}

/** When the company last reported, and what is known of when it reports next. */
export function ReportingCard({ companyId, latestStatement, nextResults }: ReportingCardProps): ReactNode {
  const { t } = useLingui();
  const { formatDay } = useDateFormatter();
  const { describePeriod } = useHistoryText();
  const boardMeeting = useUpcomingEntries().entries?.find(
    (entry) =>
      entry.type === 'board_meeting' && entry.status === 'scheduled' && hasAnyCompany(entry, [companyId]),
  );
  const lastYear = nextResults?.lastYear;
  const filingDate = formatDay(latestStatement.filedOn);
  const lastYearDate = lastYear ? formatDay(lastYear.filedOn) : '';
  const meetingDate = boardMeeting ? formatDay(boardMeeting.date) : '';
  return (
    <ListCard>
      <ListRow
        icon={FileCheck}
        title={t`Last reported on ${filingDate}`}
        subtitle={describePeriod(latestStatement)}
        onPress={() => openEvent(latestStatement.eventId)}
      />
      {lastYear && (
        <ListRow
          icon={CalendarClock}
          title={t`Next results`}
          subtitle={`${describePeriod(nextResults)}\n${t`The year before, they came on ${lastYearDate}`}`}
          onPress={() => openEvent(lastYear.eventId)}
        />
      )}
      {boardMeeting && (
        <ListRow
          icon={UsersRound}
          title={t`The board meets on ${meetingDate}`}
          onPress={() => openEntrySheet(boardMeeting)}
        />
      )}
    </ListCard>
  );
}
