import { MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { attempt } from 'es-toolkit';
import jwt from 'jsonwebtoken';
import type { PushMessage, PushOutcome } from '../../model/push-sender';
import { parseRetryAfter } from '../../platform/http/retry-after';
import { createHttp2Client, type Http2Response } from './http2-client';
import type { PushProvider } from './provider';
import type { ApnsConfig } from './settings';
import { createTokenCache, type IssuedToken } from './token-cache';

/** APNs refuses a provider token that is older than 60 minutes, or renewed within 20. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;
const EXPIRED_PROVIDER_TOKEN = 'ExpiredProviderToken';
const RETRYABLE_ERROR_CODES = [EXPIRED_PROVIDER_TOKEN, 'IdleTimeout'];

/** Sends through the APNs provider API with token authentication. */
export function createApnsProvider(config: ApnsConfig): PushProvider {
  const client = createHttp2Client(config.url);
  const providerTokens = createTokenCache(() => signProviderToken(config));
  return {
    async sendMessage(message) {
      const providerToken = await providerTokens.getToken();
      const headers = {
        ':path': `/3/device/${encodeURIComponent(message.token)}`,
        authorization: `bearer ${providerToken}`,
        'apns-topic': config.bundleId,
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-expiration': Math.floor(Date.now() / SECOND_MS) + message.ttlSeconds,
        'apns-collapse-id': message.notification.id,
      };
      const response = await client.postRequest(headers, serializeMessage(message));
      if (response.status === 200) return { status: 'accepted' };
      const errorCode = parseErrorCode(response.body);
      if (errorCode === EXPIRED_PROVIDER_TOKEN) providerTokens.discardToken(providerToken);
      return classifyError(response, errorCode);
    },
    close: () => client.close(),
  };
}

function signProviderToken({ privateKey, teamId, keyId }: ApnsConfig): IssuedToken {
  const token = jwt.sign({}, privateKey, { algorithm: 'ES256', issuer: teamId, keyid: keyId });
  return { token, lifetimeMs: PROVIDER_TOKEN_LIFETIME_MS };
}

/** expo-notifications reads a remote notification's data from the `body` key only. */
function serializeMessage({ notification: { title, body, data } }: PushMessage): string {
  return JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: data });
}

function parseErrorCode(body: string): string {
  const [, errorBody] = attempt(() => JSON.parse(body) as { reason?: string });
  return errorBody?.reason ?? 'without an error code';
}

function classifyError({ status, retryAfter }: Http2Response, errorCode: string): PushOutcome {
  // `BadDeviceToken` does not delete a token: every token gets it when APNS_URL names the other environment.
  if (status === 410) return { status: 'unregistered' };
  const reason = `APNs ${status} ${errorCode}`;
  if (status === 429 || status >= 500 || RETRYABLE_ERROR_CODES.includes(errorCode))
    return { status: 'retryable', reason, retryAfterSeconds: parseRetryAfter(retryAfter, new Date()) };
  return { status: 'rejected', reason };
}
