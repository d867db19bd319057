import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { attempt, once } from 'es-toolkit';
import jwt from 'jsonwebtoken';
import { listenOnLoopback, MAX_PAYLOAD_BYTES, startHttp2Server } from './provider-server';

const PROJECT_ID = 'test-project';
const CLIENT_EMAIL = 'sender@test-project.example';
const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const MAX_TTL_SECONDS = 2_419_200;
const RESERVED_DATA_KEY = /^(from$|message_type$|google|gcm)/;

const getKeyPair = once(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));

/** Builds an FCM error response. `field` names the request field of an `INVALID_ARGUMENT`. */
export function createFcmError(status, errorCode, { field = undefined, headers = {} } = {}) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  if (field)
    details.push({ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] });
  return { status, headers, body: { error: { code: status, details } } };
}

/**
 * Starts FCM HTTP v1 and its OAuth token endpoint on loopback. `settings` configures a server to use them.
 * `interceptMessage(message)` may return a response in place of acceptance; `messages` holds the accepted ones.
 */
export async function startFcmServer({ interceptMessage = undefined } = {}) {
  const messages = [];
  const tokenServer = await startTokenServer();
  const server = await startHttp2Server(async (headers, body) => {
    if (!tokenServer.accessTokens.has(headers.authorization?.replace('Bearer ', '')))
      return { status: 401, body: { error: { code: 401, status: 'UNAUTHENTICATED' } } };
    if (headers[':path'] !== `/v1/projects/${PROJECT_ID}/messages:send`)
      return { status: 404, body: { error: { code: 404, status: 'NOT_FOUND' } } };
    const { message } = JSON.parse(body);
    const field = findInvalidField(message);
    if (field) return createFcmError(400, 'INVALID_ARGUMENT', { field });
    const response = await interceptMessage?.(message);
    if (response) return response;
    messages.push(message);
    return { status: 200, body: { name: `projects/${PROJECT_ID}/messages/${messages.length}` } };
  });

  return {
    ...server,
    messages,
    accessTokens: tokenServer.accessTokens,
    settings: {
      FCM_URL: server.url,
      FCM_TOKEN_URL: tokenServer.url,
      FCM_PROJECT_ID: PROJECT_ID,
      FCM_CLIENT_EMAIL: CLIENT_EMAIL,
      FCM_PRIVATE_KEY: getKeyPair().privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    async stop() {
      tokenServer.stop();
      await server.stop();
    },
  };
}

function findInvalidField({ token, data = {}, android: { ttl = '0s' } = {} }) {
  const entries = Object.entries(data);
  if (!token) return 'message.token';
  if (entries.some(([key, value]) => RESERVED_DATA_KEY.test(key) || typeof value !== 'string'))
    return 'message.data';
  if (Buffer.byteLength(entries.flat().join('')) > MAX_PAYLOAD_BYTES) return 'message.data';
  if (!/^\d+s$/.test(ttl) || Number.parseInt(ttl) > MAX_TTL_SECONDS) return 'message.android.ttl';
  return undefined;
}

async function startTokenServer() {
  const accessTokens = new Set();
  const server = createServer(async (request, response) => {
    const form = new URLSearchParams(await text(request));
    const expected = { algorithms: ['RS256'], issuer: CLIENT_EMAIL, audience: url };
    const [, claims] = attempt(() => jwt.verify(form.get('assertion'), getKeyPair().publicKey, expected));
    const isJwtGrant = form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
    if (!isJwtGrant || claims?.scope !== MESSAGING_SCOPE || claims.exp - claims.iat > 3600)
      return response.writeHead(400).end(JSON.stringify({ error: 'invalid_grant' }));
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    response.end(JSON.stringify({ access_token: accessToken, expires_in: 3599, token_type: 'Bearer' }));
  });
  const url = `${await listenOnLoopback(server)}/token`;
  return { url, accessTokens, stop: () => server.close().closeAllConnections() };
}
