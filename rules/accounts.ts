import { boolean, number, object, string, type InferType, type StringSchema } from 'yup';
import { HIGH_IMPORTANCE, MAX_IMPORTANCE } from './events';
import { normalizeDigits } from './folding';
import { LANGUAGES } from './language';
import { ISO_TIME_PATTERN } from './typed-input';

export const ROLES = ['user', 'editor'] as const;
export type Role = (typeof ROLES)[number];

const ALERT_THRESHOLDS = [HIGH_IMPORTANCE, MAX_IMPORTANCE];
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;
export const CODE_LIFETIME_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

/** A code is longer where it is the only proof of owning an existing account. */
export const CODE_LENGTHS = { sign_up: 6, sign_in: 6, password_reset: 8, deletion: 8 } as const;
export type CodePurpose = keyof typeof CODE_LENGTHS;

/** A refresh token is `<family>.<secret>`. The family alone can end its session, and cannot refresh it. */
export function getTokenFamily(refreshToken: string): string {
  const [family = ''] = refreshToken.split('.', 1);
  return family;
}

/** The messages of the schemas below. They are keys, which each form translates. */
export type AccountInputError =
  | 'email_invalid'
  | 'password_required'
  | 'password_too_short'
  | 'password_too_long'
  | 'code_invalid'
  | 'time_invalid'
  | 'quiet_hours_invalid'
  | 'time_zone_invalid';

/** Text that is copied from a right-to-left paragraph carries invisible bidi controls. */
function normalizeTypedText(text: unknown): unknown {
  return typeof text === 'string' ? normalizeDigits(text.replace(/\p{Cf}/gu, '')).trim() : text;
}

function countCodePoints(text = ''): number {
  return [...text].length;
}

export const emailSchema = string()
  .transform(normalizeTypedText)
  .lowercase()
  .required('email_invalid')
  .max(MAX_EMAIL_LENGTH, 'email_invalid')
  .email('email_invalid')
  .matches(/\.[a-z][a-z\d-]+$/, 'email_invalid');

export const passwordSchema = string()
  .required('password_required')
  .test('max', 'password_too_long', (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH);

const newPasswordSchema = passwordSchema.test(
  'min',
  'password_too_short',
  (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
);

export const credentialsSchema = object({ email: emailSchema, password: passwordSchema });

/** For sign-up and password reset. */
export const newCredentialsSchema = object({ email: emailSchema, password: newPasswordSchema });

export const passwordChangeSchema = object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const codeSchema: StringSchema<string> = string()
  .transform(normalizeTypedText)
  .transform((code: unknown) => (typeof code === 'string' ? code.replace(/[\s-]/g, '') : code))
  .required('code_invalid')
  .matches(/^\d+$/, 'code_invalid')
  .test('length', 'code_invalid', (code = '') => Object.values<number>(CODE_LENGTHS).includes(code.length));

const timeSchema = string()
  .transform(normalizeTypedText)
  .matches(ISO_TIME_PATTERN, 'time_invalid')
  .nullable()
  .defined();

export const userSettingsSchema = object({
  lang: string().oneOf(LANGUAGES).required(),
  alertThreshold: number().oneOf(ALERT_THRESHOLDS).required(),
  quietStart: timeSchema,
  quietEnd: timeSchema.test('range', 'quiet_hours_invalid', (quietEnd, { parent }) => {
    const { quietStart } = parent as { quietStart: string | null };
    return quietStart === null ? quietEnd === null : quietEnd !== null && quietEnd !== quietStart;
  }),
  timeZone: string()
    .required('time_zone_invalid')
    .matches(/^[A-Za-z][\w/+-]{0,63}$/, 'time_zone_invalid'),
  rateAlerts: boolean().required(),
  cutOffReminders: boolean().required(),
  briefingAlerts: boolean().required(),
  largeMoveAlerts: boolean().required(),
});
export type UserSettings = InferType<typeof userSettingsSchema>;
