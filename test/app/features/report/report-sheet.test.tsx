import { ReportSheet } from '@egx/app/components/report/report-sheet';
import { startSession } from '@egx/app/stores/session-store';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { CombinedError } from 'urql';
import { renderInApp } from '../../support/render';
import { createSession } from '../../support/session';

it.each([
  [{ code: 'INTERNAL' }, /The problem is on our side/],
  [{ code: 'RATE_LIMITED', retryAfterSeconds: 90 }, /Try again in 2 minutes/],
  [{ code: 'UNAUTHENTICATED' }, /Sign in again/],
  [{ code: 'NOT_FOUND' }, /already been withdrawn/],
])('explains the API error %j', async (extensions, expectedMessage) => {
  const error = new CombinedError({ graphQLErrors: [{ message: 'Refused', extensions }] });
  startSession(createSession());
  renderInApp(<ReportSheet isOpen reasons={['wrong']} sendReport={async () => ({ error })} />);
  fireEvent.press(await screen.findByRole('radio'));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send report' })));
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
