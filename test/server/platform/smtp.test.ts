import { once } from 'node:events';
import { createServer } from 'node:net';
import { getConnectionOptions } from '@egx/server/platform/mail/smtp';
import { expect, onTestFinished, test } from 'vitest';
import { generateEmail, getErrorCode, requestCode } from '../../support/accounts';
import { startTestServer } from '../../support/server';
import { findTablesContaining } from '../../support/table-scan';

test.each([
  ['smtp://mail.example.com:587', { secure: false, requireTLS: true, ignoreTLS: false, port: 587 }],
  ['smtp://mail.example.com?requireTLS=false&ignoreTLS=true', { requireTLS: true, ignoreTLS: false }],
  ['smtp://localhost.example.com', { requireTLS: true }],
  ['smtps://a%40b:p%2Fw@mail.example.com', { secure: true, auth: { user: 'a@b', pass: 'p/w' } }],
  ['smtp://[::1]:25', { host: '::1', requireTLS: false }],
])('derives the connection options of %s', (smtpUrl, expected) => {
  expect(getConnectionOptions(smtpUrl)).toMatchObject(expected);
});

test.each([
  ['never greets', ''],
  ['stalls after its greeting', '220 ready\r\n'],
  ['refuses service', '554 no service\r\n'],
])('reports MAIL_FAILED and keeps no code if the SMTP server %s', async (_behavior, greeting) => {
  const smtpServer = createServer((socket) =>
    socket
      .on('error', () => socket.destroy())
      .resume()
      .write(greeting),
  ).listen(0, '127.0.0.1');
  await once(smtpServer, 'listening');
  onTestFinished(() => void smtpServer.close());
  const server = await startTestServer({
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.address().port}`,
      SMTP_TIMEOUT_MS: '200',
      LOG_LEVEL: 'silent',
    },
  });
  onTestFinished(server.stop);

  const email = generateEmail();
  expect(getErrorCode(await requestCode(server, 'startSignUp', { email }))).toBe('MAIL_FAILED');
  expect(await findTablesContaining(server.db, email)).toEqual([]);
});
