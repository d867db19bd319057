import { startSyncTask } from '@egx/app/api/sync-task';
import { reportReachability } from '@egx/app/device/connectivity';
import { AppState } from 'react-native';

let runSync;
let task;

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  AppState.currentState = 'active';
  // Makes the jitter factor 1.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  runSync = jest.fn().mockRejectedValue(new Error('Network request failed'));
  task = startSyncTask(() => runSync(Date.now()));
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  task.stop();
  Math.random.mockRestore();
  jest.useRealTimers();
});

it('doubles the delay after each failure', async () => {
  await jest.advanceTimersByTimeAsync(8000);
  expect(runSync.mock.calls.flat()).toEqual([0, 1000, 3000, 7000]);
});

it('runs once more for all requests made during a run', async () => {
  runSync.mockClear().mockImplementationOnce(async () => {
    task.requestRun();
    task.requestRun();
  });
  task.requestRun();
  await jest.advanceTimersByTimeAsync(0);
  expect(runSync).toHaveBeenCalledTimes(2);
});

it('runs at once on reconnection', () => {
  reportReachability(false);
  reportReachability(true);
  expect(runSync).toHaveBeenCalledTimes(2);
});

it('does not retry after stop', async () => {
  task.stop();
  await jest.advanceTimersByTimeAsync(8000);
  expect(runSync).toHaveBeenCalledTimes(1);
});

it('does not retry while the app is in the background', async () => {
  AppState.currentState = 'background';
  await jest.advanceTimersByTimeAsync(8000);
  expect(runSync).toHaveBeenCalledTimes(1);
});
