import { scheduleNotificationAsync } from 'expo-notifications';
import { createSocketNotifications } from '../../../../dev/app/phone/socket-notifications';
import { EVENT_ID, PUSH_DATA } from '../../support/notifications';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/notifications').createExpoNotificationsMock(),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

it('displays a socket frame as a local notification in a development build', async () => {
  const socket = {};
  globalThis.WebSocket = jest.fn(() => socket);
  await createSocketNotifications().getDevice();

  const content = { title: 'Official filing', body: 'Trading suspended', data: PUSH_DATA };
  socket.onmessage({ data: JSON.stringify({ id: EVENT_ID, ...content }) });
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([[{ identifier: EVENT_ID, content }]]);
});
