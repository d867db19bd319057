import { buildGoogleEventUrl, exportEntry } from '@egx/rules/calendar-export';
import { useLingui } from '@lingui/react/macro';
import { compact, uniq } from 'es-toolkit';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { selectCalendar, useAddedEvents, useIsAdded } from '../../components/calendar/added-events';
import type { CalendarEntry } from '../../components/calendar/calendar-query';
import type { AddAttempt } from '../../components/calendar/sheet-store';
import { SUCCESS_MESSAGES, useAddToCalendar } from '../../components/calendar/use-add-to-calendar';
import type { WritableCalendar } from '../../device/device-calendar';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { LiveCallout } from '../../ui/callout';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LinkRow } from './link-row';

interface AddOptionsProps {
  entry: CalendarEntry;
  attempt: AddAttempt | null;
}

/** The entry sheet's controls for the outcome of `attempt`. */
export function AddOptions({ entry, attempt }: AddOptionsProps): ReactNode {
  const { t } = useLingui();
  const addToCalendar = useAddToCalendar();
  switch (attempt?.outcome) {
    case 'needs_choice':
      return <CalendarChoice entry={entry} calendars={attempt.calendars} />;
    case 'denied':
    case 'failed':
      return (
        <>
          {attempt.outcome === 'denied' ? (
            <PermissionExplanation />
          ) : (
            <Warning text={t`The date could not be saved to your calendar`} />
          )}
          <Button variant="secondary" label={t`Try again`} onPress={() => addToCalendar(entry)} />
          <ExportLinks entry={entry} />
        </>
      );
    default:
      return <AddButton entry={entry} attempt={attempt} />;
  }
}

function AddButton({ entry, attempt }: AddOptionsProps): ReactNode {
  const { t } = useLingui();
  const addToCalendar = useAddToCalendar();
  const isAdded = useIsAdded(entry.id);
  const calendarTitle = useAddedEvents(({ calendar }) => calendar?.title);
  const successMessage = isAdded && SUCCESS_MESSAGES[attempt?.outcome ?? 'unchanged'];

  function selectOtherCalendar(): void {
    selectCalendar(null);
    addToCalendar(entry);
  }

  return (
    <>
      {successMessage && <LiveCallout icon={Check} text={t(successMessage)} />}
      <Button
        variant={isAdded ? 'secondary' : 'primary'}
        icon={CalendarPlus}
        label={t`Add to calendar`}
        onPress={() => addToCalendar(entry)}
      />
      {!isAdded && calendarTitle !== undefined && (
        <ListCard>
          <ListRow
            title={t`Use another calendar`}
            subtitle={t`Now: ${calendarTitle}`}
            onPress={selectOtherCalendar}
          />
        </ListCard>
      )}
    </>
  );
}

function Warning({ text }: { text: string }): ReactNode {
  return <LiveCallout tone="warning" icon={CircleAlert} text={text} />;
}

function PermissionExplanation(): ReactNode {
  const { t } = useLingui();
  const { deviceCalendar } = useServices();
  return (
    <>
      <Warning text={t`Calendar access is off, so nothing was added`} />
      <Text variant="label" color="muted">
        {t`The app needs it to add this date, and to update it if it changes. Your calendar is never sent to us. Allow full access in Settings, then try again.`}
      </Text>
      <Button
        icon={Settings}
        label={t`Open Settings`}
        onPress={() => void deviceCalendar.openPermissionSettings()}
      />
    </>
  );
}

function CalendarChoice({
  entry,
  calendars,
}: {
  entry: CalendarEntry;
  calendars: WritableCalendar[];
}): ReactNode {
  const { t } = useLingui();
  const addToCalendar = useAddToCalendar();

  function addToSelectedCalendar(calendar: WritableCalendar): void {
    selectCalendar(calendar);
    addToCalendar(entry);
  }

  return (
    <>
      <SectionHeading>{t`Choose a calendar`}</SectionHeading>
      <ListCard>
        {calendars.map((calendar) => (
          <ListRow
            key={calendar.id}
            icon={calendar.isGoogle ? Cloud : Smartphone}
            title={calendar.isGoogle ? t`Google account calendar` : t`Device calendar`}
            subtitle={uniq(compact([calendar.title, calendar.accountName])).join(' · ')}
            onPress={() => addToSelectedCalendar(calendar)}
          />
        ))}
      </ListCard>
      {!calendars.some(({ isGoogle }) => isGoogle) && <ExportLinks entry={entry} />}
    </>
  );
}

function ExportLinks({ entry }: { entry: CalendarEntry }): ReactNode {
  const { t } = useLingui();
  const { apiUrl } = useServices();
  const language = useLanguage();
  return (
    <>
      <SectionHeading>{t`Other ways to add it`}</SectionHeading>
      <ListCard>
        <LinkRow
          icon={Globe}
          title={t`Open in Google Calendar`}
          url={buildGoogleEventUrl(exportEntry(entry, language))}
        />
        <LinkRow
          icon={Download}
          title={t`Download an .ics file`}
          url={`${apiUrl}/calendar/${entry.id}.ics?lang=${language}`}
        />
      </ListCard>
    </>
  );
}
