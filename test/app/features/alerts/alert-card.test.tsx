import { AlertCard } from '@egx/app/features/alerts/inbox/alert-card';
import { screen } from '@testing-library/react-native';
import { createCalendarEntry } from '../../support/calendar';
import { renderInApp } from '../../support/render';

function renderReminder(status) {
  const alert = {
    kind: 'cut_off_reminder',
    result: 'sent',
    qualifiedAt: '2026-07-16T07:00:00Z',
    event: null,
    calendarEntry: createCalendarEntry({ date: '2026-07-19', status }),
  };
  renderInApp(<AlertCard alert={alert} />);
}

it("shows a reminder's cut-off date", () => {
  renderReminder('scheduled');
  expect(screen.getByText(/Sunday\s19\sJuly/)).toBeOnTheScreen();
});

it('says that the cut-off of a reminder was postponed', () => {
  renderReminder('postponed');
  expect(screen.getByText('Postponed, no new date yet')).toBeOnTheScreen();
});
