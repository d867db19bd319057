import { getBearerToken, verifyAccessToken } from '../accounts/access-tokens';
import { getSessionViewer, type Viewer } from '../accounts/sessions';
import { ApiError } from '../platform/errors';
import type { RequestContext } from './builder';

const viewers = new WeakMap<RequestContext, Promise<Viewer | null>>();

/**
 * Returns null for a request without a token, and throws `TOKEN_EXPIRED` or `UNAUTHENTICATED` for a bad one.
 * The session is read on the first call of each request, so public fields cost no lookup.
 */
export function findViewer(context: RequestContext): Promise<Viewer | null> {
  const viewer = viewers.get(context) ?? loadViewer(context);
  viewers.set(context, viewer);
  return viewer;
}

export async function requireUser(context: RequestContext): Promise<Viewer> {
  const viewer = await findViewer(context);
  if (!viewer) throw new ApiError('UNAUTHENTICATED', 'This field requires an access token');
  return viewer;
}

export async function requireEditor(context: RequestContext): Promise<Viewer> {
  const viewer = await requireUser(context);
  if (viewer.role !== 'editor') throw new ApiError('FORBIDDEN', 'This field requires the editor role');
  return viewer;
}

async function loadViewer({ runtime, authorization }: RequestContext): Promise<Viewer | null> {
  if (!authorization) return null;
  return getSessionViewer(runtime, verifyAccessToken(runtime, getBearerToken(authorization)));
}
