import { useLingui } from '@lingui/react/macro';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { CalendarEntryFragment, type CalendarEntry } from '../../../components/calendar/calendar-query';
import { openEntrySheet } from '../../../components/calendar/sheet-store';
import { useEntryText } from '../../../components/calendar/use-entry-text';
import { EventByline, EventBylineFragment } from '../../../components/event/event-byline';
import { EventText } from '../../../components/event/event-text';
import { openEvent } from '../../../navigation/open-event';
import { Callout } from '../../../ui/callout';
import { PressableCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import { KIND_LABELS, RESULT_LABELS } from '../alert-labels';

const MAX_TITLE_LINES = 4;

export const AlertCardFragment = graphql(
  `
    fragment AlertCard on Alert {
      id
      kind
      result
      qualifiedAt
      isRead
      event {
        id
        titleAr
        titleEn
        ...EventByline
      }
      calendarEntry {
        ...CalendarEntry
      }
    }
  `,
  [EventBylineFragment, CalendarEntryFragment],
);

export type InboxAlert = ResultOf<typeof AlertCardFragment>;

export function AlertCard({ alert }: { alert: InboxAlert }): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  const { event, calendarEntry } = alert;
  // A reminder shows its entry, because the event's title can name a date that has since changed.
  const subject = calendarEntry ?? event;
  const kindLabel = KIND_LABELS[alert.kind];

  function openSubject(): void {
    if (event) openEvent(event.id);
    else if (calendarEntry) openEntrySheet(calendarEntry);
  }

  if (!subject) return null;
  return (
    <PressableCard onPress={openSubject}>
      {event && <EventByline event={event} />}
      <EventText
        variant="headline"
        numberOfLines={MAX_TITLE_LINES}
        ar={subject.titleAr}
        en={subject.titleEn}
      />
      {calendarEntry && <CutOffDate entry={calendarEntry} />}
      <Row gap="sm" wraps>
        {!alert.isRead && <Tag variant="brand" label={t({ message: 'New', context: 'alert' })} />}
        {kindLabel && <Tag variant="outlined" label={t(kindLabel)} />}
        <Text variant="caption" color="muted">
          {formatTimestamp(alert.qualifiedAt)}
        </Text>
      </Row>
      <ResultLine result={alert.result} />
    </PressableCard>
  );
}

function CutOffDate({ entry }: { entry: CalendarEntry }): ReactNode {
  const { formatDayHeading } = useDateFormatter();
  const { statusLabel } = useEntryText(entry);
  if (statusLabel) return <Callout tone="warning" icon={CalendarOff} text={statusLabel} />;
  return <Callout icon={CalendarClock} text={formatDayHeading(entry.date)} />;
}

function ResultLine({ result }: Pick<InboxAlert, 'result'>): ReactNode {
  const { t } = useLingui();
  const label = RESULT_LABELS[result];
  if (!label) return null;
  const color = result === 'failed' ? 'warning' : 'muted';
  return (
    <Row gap="sm">
      {result !== 'pending' && (
        <Icon source={result === 'suppressed' ? Moon : BellOff} size={16} color={color} />
      )}
      <Text variant="label" color={color}>
        {t(label)}
      </Text>
    </Row>
  );
}
