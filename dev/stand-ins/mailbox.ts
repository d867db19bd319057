import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  /** The one-time code in the text, if it has one. */
  code: string | undefined;
}

export interface Mailbox {
  /** The value for `SMTP_URL`. */
  url: string;
  /** Oldest first. A message is listed before the sender's request completes. */
  listMails(recipient: string): ReceivedMail[];
  getLatestCode(recipient: string): string | undefined;
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps messages in memory and relays none. */
export async function startMailbox(onMail?: (mail: ReceivedMail) => void): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { recipient: address, subject, text, code: /^\d+$/m.exec(text)?.[0] };
          mails.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Mailbox connection failed: ${error.message}`));
  // Unreferenced, so that a command whose server fails to start can still exit.
  const listener = smtpServer.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');

  const listMails = (recipient: string): ReceivedMail[] =>
    mails.filter((mail) => mail.recipient === recipient);
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMails,
    getLatestCode: (recipient) => listMails(recipient).findLast((mail) => mail.code)?.code,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function printMail({ recipient, subject, code }: ReceivedMail): void {
  console.log(code ? `Code for ${recipient}: ${code}` : `Mail to ${recipient}: ${subject}`);
}
