import { passwordChangeSchema, passwordSchema, ROLES } from '@egx/rules/accounts';
import { object } from 'yup';
import { changePassword, verifyCredentials } from '../../accounts/credentials';
import { endOtherSessions, type Viewer } from '../../accounts/sessions';
import type { UserRow } from '../../accounts/tables';
import { getUserSettings, updateUserSettings } from '../../accounts/users';
import { setDeviceLanguage } from '../../alerts/devices';
import { parseInput } from '../../platform/validation';
import { isAccountDeleted } from '../../privacy/deletions';
import { deleteUserData, exportUserData } from '../../privacy/user-data';
import { builder, LanguageEnum, type RequestContext } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { findViewer, requireUser } from '../viewer';

/** It reads every row that is stored about the user. */
const DATA_EXPORT_COST = 100_000;

const reauthenticationSchema = object({ password: passwordSchema });

const RoleEnum = builder.enumType('Role', { values: ROLES });

export const UserType = builder.objectRef<UserRow>('User').implement({
  description: 'The signed-in user. No field returns another user.',
  fields: (t) => ({
    id: t.id({ resolve: (user) => String(user.id) }),
    email: t.exposeString('email'),
    role: t.expose('role', { type: RoleEnum }),
    lang: t.expose('lang', { type: LanguageEnum }),
    alertThreshold: t.exposeInt('alertThreshold', {
      description: 'The lowest importance that alerts: 4 or 5.',
    }),
    quietStart: t.string({
      nullable: true,
      description: 'HH:mm in `timeZone`.',
      resolve: (user) => getUserSettings(user).quietStart,
    }),
    quietEnd: t.string({
      nullable: true,
      description: 'HH:mm in `timeZone`. Earlier than `quietStart` if the range crosses midnight.',
      resolve: (user) => getUserSettings(user).quietEnd,
    }),
    timeZone: t.exposeString('timeZone', { description: 'An IANA name.' }),
    rateAlerts: t.exposeBoolean('rateAlerts'),
    cutOffReminders: t.exposeBoolean('cutOffReminders'),
    briefingAlerts: t.exposeBoolean('briefingAlerts'),
    largeMoveAlerts: t.exposeBoolean('largeMoveAlerts'),
  }),
});

const SettingsInput = builder.inputType('SettingsInput', {
  description:
    'An omitted field keeps its value. Null for both `quietStart` and `quietEnd` turns quiet hours off.',
  fields: (t) => ({
    lang: t.field({ type: LanguageEnum, description: "The language of mail, and of this sign-in's device." }),
    alertThreshold: t.int(),
    quietStart: t.string(),
    quietEnd: t.string(),
    timeZone: t.string(),
    rateAlerts: t.boolean(),
    cutOffReminders: t.boolean(),
    briefingAlerts: t.boolean(),
    largeMoveAlerts: t.boolean(),
  }),
});

async function reauthenticateUser(context: RequestContext, password: string): Promise<Viewer> {
  const viewer = await requireUser(context);
  parseInput(reauthenticationSchema, { password });
  await verifyCredentials(context.runtime, 'reauthentication', {
    email: viewer.email,
    password,
    ipAddress: context.ipAddress,
  });
  return viewer;
}

builder.queryFields((t) => ({
  viewer: t.field({
    type: UserType,
    nullable: true,
    description: 'Null for a request without an access token.',
    extensions: { cost: FIELD_COSTS.query },
    resolve: (_root, _args, context) => findViewer(context),
  }),
  isAccountDeleted: t.boolean({
    description: 'Tells a phone whose session has ended whether to erase the data of its user.',
    args: {
      accessToken: t.arg.string({
        required: true,
        description: "The session's last one. It can be expired.",
      }),
    },
    extensions: { cost: FIELD_COSTS.query },
    resolve: (_root, { accessToken }, { runtime }) => isAccountDeleted(runtime, accessToken),
  }),
  dataExport: t.string({
    description: 'All that is stored about the signed-in user, as a JSON document.',
    extensions: { cost: DATA_EXPORT_COST },
    resolve: async (_root, _args, context) => exportUserData(context.runtime.db, await requireUser(context)),
  }),
}));

builder.mutationFields((t) => ({
  updateSettings: t.field({
    type: UserType,
    args: { settings: t.arg({ type: SettingsInput, required: true }) },
    resolve: async (_root, { settings }, context) => {
      const viewer = await requireUser(context);
      const { db } = context.runtime;
      const user = await updateUserSettings(db, viewer.id, settings);
      if (settings.lang) await setDeviceLanguage(db, viewer, settings.lang);
      return user;
    },
  }),
  changePassword: t.boolean({
    description: 'Also ends every other session of the user.',
    args: {
      currentPassword: t.arg.string({ required: true }),
      newPassword: t.arg.string({ required: true }),
    },
    extensions: { cost: 2 * FIELD_COSTS.passwordHash },
    resolve: async (_root, args, context) => {
      const { currentPassword, newPassword } = parseInput(passwordChangeSchema, args);
      await changePassword(context.runtime, await reauthenticateUser(context, currentPassword), newPassword);
      return true;
    },
  }),
  signOutOtherSessions: t.boolean({
    args: { password: t.arg.string({ required: true }) },
    extensions: { cost: FIELD_COSTS.passwordHash },
    resolve: async (_root, { password }, context) => {
      await endOtherSessions(context.runtime.db, await reauthenticateUser(context, password));
      return true;
    },
  }),
  deleteAccount: t.boolean({
    description: 'Deletes the account and all its data at once.',
    args: { password: t.arg.string({ required: true }) },
    extensions: { cost: FIELD_COSTS.passwordHash },
    resolve: async (_root, { password }, context) => {
      const { email } = await reauthenticateUser(context, password);
      const { runtime } = context;
      await runtime.db.transaction().execute((transaction) => deleteUserData(transaction, runtime, email));
      return true;
    },
  }),
}));
