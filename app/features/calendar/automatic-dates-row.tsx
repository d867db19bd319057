import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAddedEvents } from '../../components/calendar/added-events';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ErrorText } from '../../ui/field-frame';
import { SwitchRow } from '../../ui/switch';
import { disableAutomaticDates, enableAutomaticDates, useAutomaticDates } from './automatic-dates';

export function AutomaticDatesRow(): ReactNode {
  const { t } = useLingui();
  const { deviceCalendar } = useServices();
  const { isOn } = useAutomaticDates();
  const calendarTitle = useAddedEvents(({ calendar }) => calendar?.title);
  const [failure, setFailure] = useState<'denied' | 'failed' | null>(null);

  function handleChange(isEnabling: boolean): void {
    if (!isEnabling) return disableAutomaticDates();
    enableAutomaticDates(deviceCalendar).then(
      (hasAccess) => setFailure(hasAccess ? null : 'denied'),
      () => setFailure('failed'),
    );
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t`Add my stocks’ dates automatically`}
          subtitle={
            isOn && calendarTitle
              ? t`Added to ${calendarTitle} whenever you open the app`
              : t`Added to your phone’s calendar whenever you open the app`
          }
          isOn={isOn}
          onChange={handleChange}
        />
      </ListCard>
      {failure === 'failed' && <ErrorText message={t`Your calendar could not be opened. Try again.`} />}
      {failure === 'denied' && (
        <>
          <ErrorText message={t`Calendar access is off, so nothing was added`} />
          <Button label={t`Open Settings`} onPress={() => void deviceCalendar.openPermissionSettings()} />
        </>
      )}
    </>
  );
}
