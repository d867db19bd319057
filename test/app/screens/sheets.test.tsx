import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton } from '../support/actions';
import { renderRoute } from '../support/app';
import { PUSH_DATA } from '../support/notifications';
import { tapNotification } from '../support/phone';

const querySheet = () => screen.queryByText('Share the link', { includeHiddenElements: true });

beforeEach(async () => {
  Linking.addEventListener.mockClear();
  await renderRoute('/calendar');
  await pressButton('Subscribe to the calendar');
  expect(querySheet()).not.toBeNull();
});

test('a tapped push closes the open sheet', async () => {
  await tapNotification(PUSH_DATA);
  expect(querySheet()).toBeNull();
});

test('an incoming link closes the open sheet', async () => {
  await act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url: 'egxnews://' });
  });
  expect(querySheet()).toBeNull();
});
