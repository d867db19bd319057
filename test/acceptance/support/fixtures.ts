import { test as baseTest, expect } from '@playwright/test';
import { startSocketSender } from '../../../dev/stand-ins/socket-sender';
import { injectDevSettings, serveWebApp } from '../../../dev/tooling/browser/web-app';
import { startTestServer } from '../../support/server';
import { monitorContext } from './monitor';

export { expect };

export const test = baseTest.extend({
  /** The options of `startTestServer`: `test.use({ serverOptions: { time } })`. */
  serverOptions: [{}, { option: true }],
  /** A regular expression for the console errors that a test causes on purpose. */
  expectedConsoleError: [undefined, { option: true }],

  webApp: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const webApp = await serveWebApp();
      await provide(webApp);
      await webApp.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ webApp }, provide) => provide(webApp.url),

  /** The real server on its own database, with the socket push sender. */
  server: async ({ serverOptions }, provide) => {
    const pushSender = await startSocketSender();
    const services = { ...serverOptions.services, pushSender };
    const server = await startTestServer({ ...serverOptions, services });
    await provide({ ...server, pushPort: pushSender.port });
    await server.stop();
  },

  context: async ({ context, server, expectedConsoleError }, provide) => {
    await injectDevSettings(context, { apiUrl: server.url, pushPort: server.pushPort });
    const { consoleErrors, externalUrls } = monitorContext(context);
    await provide(context);
    expect(externalUrls, 'requests to a host other than loopback').toEqual([]);
    expect(
      consoleErrors.filter((text) => !expectedConsoleError?.test(text)),
      'console errors',
    ).toEqual([]);
  },
});
