import { DEVICE_PLATFORMS, MAX_TEST_ALERT_DELAY_SECONDS } from '@egx/rules/alerts';
import { number, object, string } from 'yup';
import { registerDevice, unregisterDevice } from '../../alerts/devices';
import { sendTestAlert } from '../../alerts/test-alert';
import { parseInput } from '../../platform/validation';
import { builder, LanguageEnum } from '../builder';
import { requireUser } from '../viewer';
import { AlertResultEnum } from './inbox';

/** FCM tokens have about 160 characters and APNs tokens 64; neither provider promises a length. */
const MAX_PUSH_TOKEN_LENGTH = 1024;

const deviceArgumentsSchema = object({
  pushToken: string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .matches(/^[!-~]+$/, '${path} must be printable ASCII without spaces'),
});
const testAlertArgumentsSchema = object({ delaySeconds: number().min(0).max(MAX_TEST_ALERT_DELAY_SECONDS) });

const DevicePlatformEnum = builder.enumType('DevicePlatform', { values: DEVICE_PLATFORMS });

builder.mutationFields((t) => ({
  registerDevice: t.boolean({
    description:
      'Binds a native FCM or APNs token to this sign-in, replacing its previous token. A token of another account moves here.',
    args: {
      pushToken: t.arg.string({ required: true }),
      platform: t.arg({ type: DevicePlatformEnum, required: true }),
      lang: t.arg({
        type: LanguageEnum,
        description: "The language of its pushes. Defaults to the account's.",
      }),
    },
    resolve: async (_root, args, context) => {
      const viewer = await requireUser(context);
      parseInput(deviceArgumentsSchema, args);
      await registerDevice(context.runtime, viewer, args);
      return true;
    },
  }),
  unregisterDevice: t.boolean({
    description: 'Stops pushes to the device of this sign-in. Signing out does the same.',
    resolve: async (_root, _args, context) => {
      await unregisterDevice(context.runtime.db, await requireUser(context));
      return true;
    },
  }),
  sendTestAlert: t.field({
    type: AlertResultEnum,
    description:
      'Pushes a test alert to every device of the user, also in quiet hours. Returns `pending` when it is on its way, or else `no_device` or `skipped`.',
    args: {
      delaySeconds: t.arg.int({
        required: true,
        defaultValue: 0,
        description: 'Leaves the user time to close the app.',
      }),
    },
    resolve: async (_root, args, context) => {
      const viewer = await requireUser(context);
      parseInput(testAlertArgumentsSchema, args);
      return sendTestAlert(context.runtime, viewer, args.delaySeconds);
    },
  }),
}));
