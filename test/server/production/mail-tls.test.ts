import { once } from 'node:events';
import { getConnectionOptions } from '@egx/server/platform/mail/smtp';
import { createTransport } from 'nodemailer';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/tooling/databases';
import { generateEmail, requestCode } from '../../support/accounts';
import { startServerProcess } from '../../support/server-process';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const IP_ADDRESS_NAME_TYPE = 7;
const directory = createTemporaryDirectory();
const { cert, private: key } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }],
});

async function startSmtpServer(options) {
  const sessions = [];
  const server = new SMTPServer({
    key,
    cert,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onData(stream, { secure, user }, callback) {
      sessions.push({ secure, user });
      stream.on('end', callback).resume();
    },
    ...options,
  });
  // A client that refuses the certificate resets the connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { port: listener.address().port, sessions };
}

/** Sends to the loopback `port` with the connection options of a remote host. */
function sendMailWithRemoteOptions(port, tls = {}) {
  const options = getConnectionOptions('smtp://sender:secret@mail.example.com');
  return createTransport({ ...options, host: '127.0.0.1', port, tls }).sendMail({
    from: generateEmail(),
    to: generateEmail(),
  });
}

test('the production build sends a code over smtps:// with a trusted certificate', async () => {
  const { port, sessions } = await startSmtpServer({ secure: true });
  const database = await createScratchDatabase('test');
  onTestFinished(database.drop);
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: `smtps://sender:secret@127.0.0.1:${port}`,
    NODE_EXTRA_CA_CERTS: directory.writeFile('ca.pem', cert),
  });
  onTestFinished(() => server.stop());

  await requestCode(server, 'startSignUp', { email: generateEmail() });
  expect(sessions).toEqual([{ secure: true, user: 'sender' }]);
});

test('mail to a remote host is upgraded with STARTTLS', async () => {
  const { port, sessions } = await startSmtpServer({});
  await sendMailWithRemoteOptions(port, { ca: cert });
  expect(sessions).toEqual([{ secure: true, user: 'sender' }]);
});

test('mail is not sent to a remote host without STARTTLS', async () => {
  const { port } = await startSmtpServer({ disabledCommands: ['STARTTLS'] });
  await expect(sendMailWithRemoteOptions(port)).rejects.toMatchObject({ code: 'ETLS' });
});

test('mail is not sent to a remote host with an untrusted certificate', async () => {
  const { port } = await startSmtpServer({});
  await expect(sendMailWithRemoteOptions(port)).rejects.toThrow(/self.signed certificate/);
});
