import { startErrorReporting } from '@egx/app/device/error-reporting';
import { CrashScreen } from '@egx/app/features/shell/crash-screen';
import { waitFor } from '@testing-library/react-native';
import { renderInApp } from '../support/render';

const SETTINGS = { accessToken: 'test-token', endpoint: 'http://127.0.0.1:80/api/1/item/' };
const originalHandler = ErrorUtils.getGlobalHandler();

// Node has this global, but Hermes does not.
Object.defineProperty(globalThis, 'crypto', { value: undefined });

let fetchSpy, defaultHandlerCall;
beforeEach(() => {
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{"err":0}'));
  defaultHandlerCall = new Promise((resolve) => ErrorUtils.setGlobalHandler(resolve));
});
afterEach(() => {
  jest.restoreAllMocks();
  ErrorUtils.setGlobalHandler(originalHandler);
});

function throwFatalError(error) {
  ErrorUtils.getGlobalHandler()(error, true);
  return defaultHandlerCall;
}

test('sends nothing without an access token', async () => {
  startErrorReporting({ ...SETTINGS, accessToken: undefined });
  await throwFatalError(new Error('failed'));
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('reports a fatal error before the default handler ends the app', async () => {
  startErrorReporting(SETTINGS);
  await throwFatalError(new TypeError('failed'));
  const [url, { body }] = fetchSpy.mock.calls[0];
  expect(url).toBe(SETTINGS.endpoint);
  expect(JSON.parse(body).data).toMatchObject({
    level: 'critical',
    body: { trace: { exception: { class: 'TypeError', message: 'failed' } } },
  });
});

test('reports no address, stock or IP address placeholder', async () => {
  startErrorReporting(SETTINGS);
  await throwFatalError(new Error('mona@example.com cannot follow COMI.CA'));
  expect(fetchSpy.mock.calls[0][1].body).not.toMatch(/mona|COMI|remote_ip/);
});

test('is silent and still calls the default handler if Rollbar is unreachable', async () => {
  fetchSpy.mockRejectedValue(new Error('Network request failed'));
  const consoleError = jest.spyOn(console, 'error');
  startErrorReporting(SETTINGS);
  const error = new Error('failed');
  expect(await throwFatalError(error)).toBe(error);
  expect(consoleError).not.toHaveBeenCalled();
});

test('reports an unhandled promise rejection', async () => {
  startErrorReporting(SETTINGS);
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, new Error('rejected'));
  await waitFor(() => expect(fetchSpy).toHaveBeenCalled());
  expect(JSON.parse(fetchSpy.mock.calls[0][1].body).data).toMatchObject({
    level: 'error',
    body: { trace: { exception: { message: 'rejected' } } },
  });
});

test('the crash screen reports its error', () => {
  const reportError = jest.fn();
  const error = new Error('render failed');
  renderInApp(<CrashScreen error={error} retry={jest.fn()} />, { services: { reportError } });
  expect(reportError.mock.calls).toEqual([[error, 'critical']]);
});
