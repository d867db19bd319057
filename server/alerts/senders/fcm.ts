import { ALERT_CHANNEL_ID } from '@egx/rules/alerts';
import { attempt } from 'es-toolkit';
import type { PushMessage, PushOutcome } from '../../model/push-sender';
import { parseRetryAfter } from '../../platform/http/retry-after';
import { fetchGoogleToken } from './google-token';
import { createHttp2Client, type Http2Response } from './http2-client';
import type { PushProvider } from './provider';
import type { FcmConfig } from './settings';
import { createTokenCache } from './token-cache';

// Both delays are from "Best practices when sending FCM messages at scale", for a reply without `Retry-After`.
const QUOTA_RETRY_SECONDS = 60;
const SERVER_ERROR_RETRY_SECONDS = 10;

interface FcmErrorBody {
  error?: { status?: string; details?: { errorCode?: string; fieldViolations?: { field?: string }[] }[] };
}

/** Sends through the FCM HTTP v1 API. */
export function createFcmProvider(config: FcmConfig): PushProvider {
  const client = createHttp2Client(config.url);
  const accessTokens = createTokenCache(() => fetchGoogleToken(config));
  const path = `/v1/projects/${encodeURIComponent(config.projectId)}/messages:send`;
  return {
    async sendMessage(message) {
      const accessToken = await accessTokens.getToken();
      const response = await client.postRequest(
        { ':path': path, authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        serializeMessage(message),
      );
      if (response.status === 401) accessTokens.discardToken(accessToken);
      return response.status === 200 ? { status: 'accepted' } : classifyError(response);
    },
    close: () => client.close(),
  };
}

/**
 * A data message with the keys that expo-notifications displays natively, also when the app is not running.
 * It has neither `notification` nor `collapse_key`: for an offline phone, FCM keeps only the last notification
 * message and only four collapse keys. `tag` makes a repeat replace itself on the phone.
 */
function serializeMessage({ token, notification, ttlSeconds }: PushMessage): string {
  const data = {
    title: notification.title,
    message: notification.body,
    body: JSON.stringify(notification.data),
    tag: notification.id,
    channelId: ALERT_CHANNEL_ID,
  };
  return JSON.stringify({ message: { token, data, android: { priority: 'HIGH', ttl: `${ttlSeconds}s` } } });
}

function classifyError({ status, retryAfter, body }: Http2Response): PushOutcome {
  // A 502 from Google's front end has an HTML body.
  const [, errorBody] = attempt(() => JSON.parse(body) as FcmErrorBody);
  const details = errorBody?.error?.details ?? [];
  const errorCode = details.find((detail) => detail.errorCode)?.errorCode ?? errorBody?.error?.status;
  const violations = details.flatMap((detail) => detail.fieldViolations ?? []);
  // The status alone must not delete a token: a wrong project id is also a 404, and a bad payload a 400.
  if (errorCode === 'UNREGISTERED' || violations.some(({ field }) => field === 'message.token'))
    return { status: 'unregistered' };

  const reason = `FCM ${status} ${errorCode ?? 'without an error code'}`;
  if (status === 401) return { status: 'retryable', reason };
  if (status !== 429 && status < 500) return { status: 'rejected', reason };
  const defaultSeconds = status === 429 ? QUOTA_RETRY_SECONDS : SERVER_ERROR_RETRY_SECONDS;
  return {
    status: 'retryable',
    reason,
    retryAfterSeconds: parseRetryAfter(retryAfter, new Date()) ?? defaultSeconds,
  };
}
