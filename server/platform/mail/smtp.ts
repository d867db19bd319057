import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../http/network';
import { renderMailBodies, type MailContent } from './content';

export interface MailConfig {
  /** `smtp://` for STARTTLS or `smtps://` for implicit TLS, with optional percent-encoded credentials. */
  smtpUrl: string;
  from: string;
  timeoutMs: number;
}

interface ConnectionOptions {
  host: string;
  port?: number;
  secure: boolean;
  requireTLS: boolean;
  ignoreTLS: boolean;
  auth?: { user: string; pass: string };
}

/** The URL is not passed to nodemailer, which would let its query string turn TLS off. */
export function getConnectionOptions(smtpUrl: string): ConnectionOptions {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/[[\]]/g, '');
  const isLoopback = isLoopbackUrl(smtpUrl);
  return {
    host,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopback,
    // A local relay has no certificate that is valid for a loopback name.
    ignoreTLS: isLoopback,
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
  };
}

/** Resolves once the SMTP server has accepted the message, and rejects within `timeoutMs` otherwise. */
export async function sendMail(config: MailConfig, recipient: string, content: MailContent): Promise<void> {
  const { smtpUrl, from, timeoutMs } = config;
  const transport = createTransport({
    ...getConnectionOptions(smtpUrl),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  const message = {
    from,
    to: { name: '', address: recipient },
    subject: content.subject,
    ...renderMailBodies(content),
  };
  // The timeouts of nodemailer close the socket, but each covers only one step of the exchange.
  await withTimeout(() => transport.sendMail(message), timeoutMs);
}
