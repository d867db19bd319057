import { onNetworkChange, onResume, reportReachability } from '@egx/app/device/connectivity';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

it("turns off NetInfo's probe of an outside host", () => {
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('reports only changes of the network state', () => {
  const listener = jest.fn();
  onNetworkChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, true, false, false, true]) emitState({ isConnected });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('resumes once when the server answers again', () => {
  const listener = jest.fn();
  onResume(listener);
  for (const isReachable of [true, false, false, true, true]) reportReachability(isReachable);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('resumes when the app returns to the foreground', () => {
  const listener = jest.fn();
  onResume(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  for (const appState of ['inactive', 'background', 'active']) emitAppState(appState);
  expect(listener).toHaveBeenCalledTimes(1);
});
