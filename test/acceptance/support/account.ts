import { pick } from 'es-toolkit';
import { userSettingsSchema } from '@egx/rules/accounts';
import { seedStores } from '../../../dev/browser/storage-state';

const VIEWER_FIELDS = ['id', 'email', 'role', ...Object.keys(userSettingsSchema.fields)];

/** Makes the app start signed in as `user`, a result of `createUser` or `addSession`. */
export function signInContext(context, user) {
  const session = { ...pick(user, ['accessToken', 'refreshToken']), viewer: pick(user, VIEWER_FIELDS) };
  return seedStores(context, { session: { session } });
}
