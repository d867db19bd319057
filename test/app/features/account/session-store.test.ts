import {
  expireSession,
  getViewer,
  onSignOut,
  saveViewer,
  signOut,
  startSession,
} from '@egx/app/stores/session-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSession } from '../../support/session';

const eraseUserData = jest.fn();
onSignOut(eraseUserData);

beforeEach(() => {
  eraseUserData.mockClear();
  startSession(createSession('mona'));
});

it('keeps the session out of AsyncStorage', async () => {
  expect(await AsyncStorage.getAllKeys()).not.toContain('session');
});

it("erases the user's data when the server ends the session", () => {
  expireSession();
  expect(eraseUserData).toHaveBeenCalledTimes(1);
});

it("keeps the user's data when the session is refreshed", () => {
  startSession(createSession('mona', 2));
  expect(eraseUserData).not.toHaveBeenCalled();
});

it("ignores a late response with another user's viewer", () => {
  saveViewer(createSession('omar').viewer);
  expect(getViewer().id).toBe('mona');
});

it('runs the remaining onSignOut listeners after one throws', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const laterListener = jest.fn();
  onSignOut(
    jest.fn().mockImplementationOnce(() => {
      throw new Error('Unable to delete file or directory');
    }),
  );
  onSignOut(laterListener);
  signOut();
  expect(laterListener).toHaveBeenCalledTimes(1);
});
