import { SECOND_MS } from '@egx/rules/durations';
import jwt from 'jsonwebtoken';
import { number, object, string } from 'yup';
import { PROVIDER_TIMEOUT_MS } from './http2-client';
import type { FcmConfig } from './settings';
import type { IssuedToken } from './token-cache';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
/** A token is renewed before it expires, so that no request carries an expired one. */
const USABLE_LIFETIME_FRACTION = 0.9;

const tokenResponseSchema = object({ access_token: string().required(), expires_in: number().required() });

/** Exchanges a service account's signed assertion for an OAuth 2.0 access token (RFC 7523). */
export async function fetchGoogleToken({
  tokenUrl,
  clientEmail,
  privateKey,
}: FcmConfig): Promise<IssuedToken> {
  const assertion = jwt.sign({ scope: MESSAGING_SCOPE }, privateKey, {
    algorithm: 'RS256',
    issuer: clientEmail,
    audience: tokenUrl,
    expiresIn: '1h',
  });
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: JWT_BEARER_GRANT, assertion }),
    redirect: 'error',
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`FCM_TOKEN_URL returned ${response.status}: ${await response.text()}`);
  const body = tokenResponseSchema.validateSync(await response.json());
  return { token: body.access_token, lifetimeMs: body.expires_in * SECOND_MS * USABLE_LIFETIME_FRACTION };
}
