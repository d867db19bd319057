import { createProviderSender } from '@egx/server/alerts/senders/provider-sender';
import { expect, onTestFinished, test } from 'vitest';
import { createBonusFiling } from '../../../dev/sample-market/filings';
import { countAlertResults, getIssuer, getServerTime, insertWatchers } from '../../support/alerts';
import { startApnsServer } from '../../support/push/apns-server';
import { createFcmError, startFcmServer } from '../../support/push/fcm-server';
import { startTestServer } from '../../support/server';

/** More alerts than a queue has workers. */
const TICKERS = ['COMI', 'ETEL', 'SWDY', 'TMGH', 'HRHO', 'EAST', 'ABUK', 'FWRY'];
const ANDROID_COUNT = 4;

/** Starts a server with the real sender, and four Android users and one iOS user who follow `TICKERS`. */
async function startServerWithProviders({ fcmOptions = {}, apnsOptions = {} }) {
  const fcm = await startFcmServer(fcmOptions);
  const apns = await startApnsServer(apnsOptions);
  const logEntries = [];
  const server = await startTestServer({
    settings: { METRICS_PORT: '0', LOG_LEVEL: 'info' },
    services: {
      pushSender: createProviderSender({ ...fcm.settings, ...apns.settings }),
      logDestination: { write: (line) => logEntries.push(JSON.parse(line)) },
    },
  });
  onTestFinished(async () => {
    await Promise.all([fcm.stop(), apns.stop()]);
    await server.stop();
  });
  await insertWatchers(server, TICKERS, ANDROID_COUNT + 1);
  const metricsUrl = `${logEntries.find(({ msg }) => msg === 'metrics listening').url}/metrics`;
  return {
    server,
    fcm,
    fetchMetrics: async () => (await fetch(metricsUrl)).text(),
    publishFilings: (tickers) =>
      server.ingestRecords({
        items: tickers.flatMap((ticker) => createBonusFiling(getServerTime(server), getIssuer(ticker), 0.25)),
      }),
  };
}

test('FCM gets every alert before the first request to a stalled APNs times out', async () => {
  const { fcm, fetchMetrics, publishFilings } = await startServerWithProviders({
    apnsOptions: { interceptMessage: () => new Promise(() => {}) },
  });
  await publishFilings(TICKERS);
  await expect.poll(() => fcm.messages).toHaveLength(TICKERS.length * ANDROID_COUNT);
  expect(await fetchMetrics()).not.toContain('egx_pushes_total{platform="ios"');
});

test('pushes that FCM throttles for 61 seconds are counted, and sent afterwards', async () => {
  let response = createFcmError(429, 'QUOTA_EXCEEDED', { headers: { 'retry-after': '61' } });
  const { server, fcm, fetchMetrics, publishFilings } = await startServerWithProviders({
    fcmOptions: { interceptMessage: () => response },
  });
  await publishFilings(['COMI']);
  await expect.poll(() => countAlertResults(server)).toEqual({ failed: ANDROID_COUNT, sent: 1 });
  expect((await fetchMetrics()).split('\n')).toEqual(
    expect.arrayContaining([
      `egx_pushes_total{platform="android",status="retryable"} ${ANDROID_COUNT}`,
      `egx_devices_with_missed_alerts{platform="android"} ${ANDROID_COUNT}`,
    ]),
  );

  response = undefined;
  server.setTime(getServerTime(server).plus({ seconds: 61 }).toISO());

  await expect.poll(() => countAlertResults(server)).toEqual({ sent: ANDROID_COUNT + 1 });
  expect(fcm.messages).toHaveLength(ANDROID_COUNT);
});
