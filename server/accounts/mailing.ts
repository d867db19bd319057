import type { MailContent } from '../platform/mail/content';
import { sendMail } from '../platform/mail/smtp';
import type { Runtime } from '../runtime';

type SmtpError = Error & { code?: string; command?: string; responseCode?: number };

/** Returns whether the SMTP server accepted the message. It is not queued: a job would store the code and address. */
export async function trySendMail(
  { config, log }: Runtime,
  recipient: string,
  content: MailContent,
): Promise<boolean> {
  try {
    await sendMail(config.mail, recipient, content);
    return true;
  } catch (error) {
    // The error's message is not logged, because an SMTP reply can quote the recipient.
    const { name, code, command, responseCode } = error as SmtpError;
    log.error({ smtp: { name, code, command, responseCode } }, 'mail not sent');
    return false;
  }
}
