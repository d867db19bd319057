import { formatPushText } from '@egx/server/alerts/push-text';
import { createProviderSender } from '@egx/server/alerts/senders/provider-sender';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApnsError, startApnsServer } from '../../support/push/apns-server';
import { createFcmError, startFcmServer } from '../../support/push/fcm-server';

const NOW = new Date('2026-06-17T09:00:00Z');
const TOKEN = 'ab'.repeat(32);
const EVENT_ID = '3f0c1c1e-6a52-4f0e-9d55-1b1f5d6f7a10';
const NOTIFICATION = {
  id: EVENT_ID,
  title: 'مصدر رسمي',
  body: 'ارتفاع الأرباح',
  data: { kind: 'event', eventId: EVENT_ID },
};

let fcm, apns, interceptMessage;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: NOW });
  interceptMessage = vi.fn();
  fcm = await startFcmServer({ interceptMessage });
  apns = await startApnsServer({ interceptMessage });
});
afterEach(async () => {
  vi.useRealTimers();
  await Promise.all([fcm.stop(), apns.stop()]);
});

function createSender(settings = {}) {
  const sender = createProviderSender({ ...fcm.settings, ...apns.settings, ...settings });
  onTestFinished(() => sender.close());
  return sender;
}

function createMessage(platform, fields = {}) {
  return { token: TOKEN, platform, notification: NOTIFICATION, ttlSeconds: 600, ...fields };
}

async function sendMessage(platform, { sender = createSender(), ...fields } = {}) {
  return (await sender.sendBatch([createMessage(platform, fields)]))[0];
}

function setElapsedMinutes(minutes) {
  vi.setSystemTime(NOW.getTime() + minutes * 60_000);
}

describe('FCM', () => {
  test('gets a non-collapsible, high-priority data message that expo-notifications displays', async () => {
    await sendMessage('android');
    expect(fcm.messages).toEqual([
      {
        token: TOKEN,
        android: { priority: 'HIGH', ttl: '600s' },
        data: {
          title: NOTIFICATION.title,
          message: NOTIFICATION.body,
          body: JSON.stringify(NOTIFICATION.data),
          tag: EVENT_ID,
          channelId: 'alerts',
        },
      },
    ]);
  });

  test.each([
    ['UNREGISTERED', createFcmError(404, 'UNREGISTERED'), { status: 'unregistered' }],
    [
      'a malformed token',
      createFcmError(400, 'INVALID_ARGUMENT', { field: 'message.token' }),
      { status: 'unregistered' },
    ],
    [
      'a malformed payload',
      createFcmError(400, 'INVALID_ARGUMENT', { field: 'message.data' }),
      { status: 'rejected' },
    ],
    ['SENDER_ID_MISMATCH', createFcmError(403, 'SENDER_ID_MISMATCH'), { status: 'rejected' }],
    [
      '429 without Retry-After',
      createFcmError(429, 'QUOTA_EXCEEDED'),
      { status: 'retryable', retryAfterSeconds: 60 },
    ],
    [
      '429 with seconds',
      createFcmError(429, 'QUOTA_EXCEEDED', { headers: { 'retry-after': '17' } }),
      { status: 'retryable', retryAfterSeconds: 17 },
    ],
    [
      '503 with a date',
      createFcmError(503, 'UNAVAILABLE', { headers: { 'retry-after': 'Wed, 17 Jun 2026 09:00:30 GMT' } }),
      { status: 'retryable', retryAfterSeconds: 30 },
    ],
    [
      '502 with an HTML body',
      { status: 502, body: '<html>' },
      { status: 'retryable', retryAfterSeconds: 10 },
    ],
  ])('classifies %s', async (_name, response, expected) => {
    interceptMessage.mockReturnValue(response);
    expect(await sendMessage('android')).toMatchObject(expected);
  });

  test('a wrong project id does not unregister the token', async () => {
    const sender = createSender({ FCM_PROJECT_ID: 'other' });
    expect(await sendMessage('android', { sender })).toEqual({
      status: 'rejected',
      reason: 'FCM 404 NOT_FOUND',
    });
  });

  test('a refused service account is named in the reason', async () => {
    const sender = createSender({ FCM_CLIENT_EMAIL: 'other@example.com' });
    expect((await sendMessage('android', { sender })).reason).toContain('invalid_grant');
  });

  test('a batch shares one access token', async () => {
    await createSender().sendBatch(Array(100).fill(createMessage('android')));
    expect([fcm.messages.length, fcm.accessTokens.size]).toEqual([100, 1]);
  });

  test('the access token is renewed before it expires', async () => {
    const sender = createSender();
    await sendMessage('android', { sender });
    setElapsedMinutes(58);
    await sendMessage('android', { sender });
    expect(fcm.accessTokens.size).toBe(2);
  });

  test('a revoked access token is replaced for the retry', async () => {
    const sender = createSender();
    await sendMessage('android', { sender });
    fcm.accessTokens.clear();
    expect((await sendMessage('android', { sender })).status).toBe('retryable');
    expect((await sendMessage('android', { sender })).status).toBe('accepted');
  });
});

describe('APNs', () => {
  const countProviderTokens = () =>
    new Set(interceptMessage.mock.calls.map(([{ headers }]) => headers.authorization)).size;

  test('gets an alert with an expiry, a collapse id and the data under "body"', async () => {
    await sendMessage('ios');
    expect(apns.messages).toMatchObject([
      {
        token: TOKEN,
        headers: {
          'apns-priority': '10',
          'apns-collapse-id': EVENT_ID,
          'apns-expiration': String(NOW.getTime() / 1000 + 600),
        },
        payload: {
          aps: { alert: { title: NOTIFICATION.title, body: NOTIFICATION.body } },
          body: NOTIFICATION.data,
        },
      },
    ]);
  });

  test.each([
    [410, 'Unregistered', 'unregistered'],
    [410, 'ExpiredToken', 'unregistered'],
    [400, 'BadDeviceToken', 'rejected'],
    [403, 'InvalidProviderToken', 'rejected'],
    [413, 'PayloadTooLarge', 'rejected'],
    [400, 'IdleTimeout', 'retryable'],
    [403, 'ExpiredProviderToken', 'retryable'],
    [429, 'TooManyRequests', 'retryable'],
    [503, 'Shutdown', 'retryable'],
  ])('%i %s is %s', async (status, reason, expected) => {
    interceptMessage.mockReturnValue(createApnsError(status, reason));
    expect((await sendMessage('ios')).status).toBe(expected);
  });

  test.each([
    [20, 1],
    [59, 2],
  ])('two sends %i minutes apart use %i provider tokens', async (minutes, expectedCount) => {
    const sender = createSender();
    await sendMessage('ios', { sender });
    setElapsedMinutes(minutes);
    await sendMessage('ios', { sender });
    expect(countProviderTokens()).toBe(expectedCount);
  });

  test('an expired provider token is replaced for the retry', async () => {
    const sender = createSender();
    interceptMessage.mockReturnValueOnce(createApnsError(403, 'ExpiredProviderToken'));
    await sendMessage('ios', { sender });
    await sendMessage('ios', { sender });
    expect(countProviderTokens()).toBe(2);
  });
});

describe.each(['android', 'ios'])('a message for %s', (platform) => {
  test.each(['ارتفاع الأرباح ', 'ﷺﷺﷺﷺﷺﷺﷺﷺﷺ ', 'سهم A -1% ', '"\\" '])(
    'fits the payload limit with a long text of %j',
    async (phrase) => {
      const text = formatPushText({ title: phrase.repeat(2000), body: phrase.repeat(2000) });
      expect(await sendMessage(platform, { notification: { ...NOTIFICATION, ...text } })).toEqual({
        status: 'accepted',
      });
    },
  );

  test('is retryable when the connection drops', async () => {
    interceptMessage.mockImplementationOnce(() => (platform === 'ios' ? apns : fcm).dropConnections());
    expect((await sendMessage(platform)).status).toBe('retryable');
  });
});

describe('settings', () => {
  test('none gives no sender', () => {
    expect(createProviderSender({ FCM_URL: '' })).toBeUndefined();
  });

  test('a platform without a provider is rejected, and the other is sent', async () => {
    const sender = createProviderSender(fcm.settings);
    onTestFinished(() => sender.close());
    expect(await sender.sendBatch([createMessage('ios'), createMessage('android')])).toMatchObject([
      { status: 'rejected' },
      { status: 'accepted' },
    ]);
  });

  test('a partial set names what is missing', () => {
    expect(() => createProviderSender({ ...apns.settings, APNS_KEY_ID: '' })).toThrow('APNS_KEY_ID');
  });

  test('a cleartext address off loopback is refused', () => {
    expect(() => createProviderSender({ ...fcm.settings, FCM_URL: 'http://fcm.example' })).toThrow(
      'FCM_URL must be',
    );
  });

  test('a key of the wrong type is refused without being printed', () => {
    expect(() =>
      createProviderSender({ ...fcm.settings, FCM_PRIVATE_KEY: apns.settings.APNS_PRIVATE_KEY }),
    ).toThrow(/^Invalid settings: FCM_PRIVATE_KEY must be a PEM-encoded RSA private key$/);
  });

  test('a key with escaped line breaks works', async () => {
    const sender = createSender({ FCM_PRIVATE_KEY: fcm.settings.FCM_PRIVATE_KEY.replaceAll('\n', '\\n') });
    expect((await sendMessage('android', { sender })).status).toBe('accepted');
  });
});
