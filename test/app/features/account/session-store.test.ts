import {
  expireSession,
  getViewer,
  onSignOut,
  saveViewer,
  startSession,
} from '@egx/app/features/account/session-store';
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

it('keeps the data of an expired session when the same user signs in', () => {
  expireSession();
  startSession(createSession('mona'));
  expect(eraseUserData).not.toHaveBeenCalled();
});

it('erases the data of an expired session when another user signs in', () => {
  expireSession();
  startSession(createSession('omar'));
  expect(eraseUserData).toHaveBeenCalledTimes(1);
});

it("ignores a late response with another user's viewer", () => {
  saveViewer(createSession('omar').viewer);
  expect(getViewer().id).toBe('mona');
});
