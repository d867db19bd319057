import { generateKeyPairSync } from 'node:crypto';
import { attempt, memoize } from 'es-toolkit';
import jwt from 'jsonwebtoken';
import { MAX_PAYLOAD_BYTES, startHttp2Server } from './provider-server';

const TEAM_ID = 'TEAM000001';
const KEY_ID = 'KEY0000001';
const BUNDLE_ID = 'example.egx.news';
const MAX_COLLAPSE_ID_BYTES = 64;
const MAX_PROVIDER_TOKEN_AGE_SECONDS = 3600;

export function createApnsError(status, reason) {
  return { status, body: { reason } };
}

/**
 * Starts the APNs provider API on loopback. `settings` configures a server to use it. `interceptMessage(message)`
 * may return a response in place of acceptance; `messages` holds the accepted ones as `{ token, headers, payload }`.
 */
export async function startApnsServer({ interceptMessage = undefined } = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const messages = [];
  const verifyProviderToken = memoize((authorization = '') => {
    const expected = { algorithms: ['ES256'], issuer: TEAM_ID, complete: true };
    return attempt(() => jwt.verify(authorization.replace('bearer ', ''), publicKey, expected))[1];
  });

  function findRequestError(headers, body) {
    const providerToken = verifyProviderToken(headers.authorization);
    if (providerToken?.header.kid !== KEY_ID) return createApnsError(403, 'InvalidProviderToken');
    if (Date.now() / 1000 - providerToken.payload.iat > MAX_PROVIDER_TOKEN_AGE_SECONDS)
      return createApnsError(403, 'ExpiredProviderToken');
    if (!/^\/3\/device\/[\da-f]{64,}$/i.test(headers[':path'])) return createApnsError(400, 'BadDeviceToken');
    if (headers['apns-topic'] !== BUNDLE_ID) return createApnsError(400, 'DeviceTokenNotForTopic');
    if (headers['apns-push-type'] !== 'alert') return createApnsError(400, 'InvalidPushType');
    if (!/^\d+$/.test(headers['apns-expiration'] ?? '0')) return createApnsError(400, 'BadExpirationDate');
    if (Buffer.byteLength(headers['apns-collapse-id'] ?? '') > MAX_COLLAPSE_ID_BYTES)
      return createApnsError(400, 'BadCollapseId');
    if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) return createApnsError(413, 'PayloadTooLarge');
    return undefined;
  }

  async function handleRequest(headers, body) {
    const message = { token: headers[':path'].split('/').at(-1), headers, payload: JSON.parse(body) };
    const response = findRequestError(headers, body) ?? (await interceptMessage?.(message));
    if (response) return response;
    messages.push(message);
    return { status: 200 };
  }

  const server = await startHttp2Server(handleRequest, { maxConcurrentStreams: 1000 });
  return {
    ...server,
    messages,
    settings: {
      APNS_URL: server.url,
      APNS_TEAM_ID: TEAM_ID,
      APNS_KEY_ID: KEY_ID,
      APNS_BUNDLE_ID: BUNDLE_ID,
      APNS_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
  };
}
