import { APP_NAME } from '@egx/rules/labels';
import type { Localized } from '@egx/rules/language';
import parseAddresses from 'nodemailer/lib/addressparser';
import { object, string, type InferType } from 'yup';

const lineSchema = string().trim().max(200);

export const operatorSettingsSchema = object({
  PUBLISHER_NAME: lineSchema,
  PUBLISHER_NAME_AR: lineSchema,
  PUBLISHER_ADDRESS: lineSchema,
  CONTACT_EMAIL: lineSchema.email('${path} must be an e-mail address'),
  CONTACT_PHONE: lineSchema.matches(
    /^\+?[\d ()-]{5,25}$/,
    '${path} must be a number such as +20 2 1234 5678',
  ),
});

/** Who publishes the app, as readers see it. */
export interface Operator {
  name: Localized;
  address: string | undefined;
  email: string;
  phone: string | undefined;
}

/** The name and the e-mail address default to those of `MAIL_FROM`, to which users already reply. */
export function toOperator(
  settings: InferType<typeof operatorSettingsSchema> & { MAIL_FROM: string },
): Operator {
  const [sender] = parseAddresses(settings.MAIL_FROM, { flatten: true });
  const name = settings.PUBLISHER_NAME || settings.PUBLISHER_NAME_AR || sender?.name;
  return {
    name: { ar: settings.PUBLISHER_NAME_AR || name || APP_NAME.ar, en: name || APP_NAME.en },
    address: settings.PUBLISHER_ADDRESS,
    email: settings.CONTACT_EMAIL || sender?.address || settings.MAIL_FROM,
    phone: settings.CONTACT_PHONE,
  };
}
