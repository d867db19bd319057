import { parseConfig } from '@egx/server/config';
import { beforeAll, expect, test } from 'vitest';
import { ACCOUNT_SETTINGS } from '../../../dev/stand-ins/account-settings';
import { createTestFeed } from '../../support/polling';
import { startRssServer } from '../../support/rss-server';
import { startTestServer } from '../../support/server';

const SETTINGS = {
  PUBLISHER_NAME: 'Nile <Media>',
  PUBLISHER_NAME_AR: 'النيل للإعلام',
  CONTACT_EMAIL: 'desk@nile.example',
  CONTACT_PHONE: '+20 2 0000 0000',
};
const REQUIRED_SETTINGS = { ...ACCOUNT_SETTINGS, DATABASE_URL: 'postgres://127.0.0.1/egx' };
const PAPER = { id: 'paper', name: { ar: 'الجريدة', en: 'The Paper' } };
const REGULATOR = { id: 'regulator', name: { ar: 'الهيئة', en: 'The Regulator' } };

let server;

beforeAll(async () => {
  const outlet = await startRssServer();
  const feeds = [PAPER, PAPER, REGULATOR].map((publisher) =>
    createTestFeed({ type: 'rss', url: outlet.url, publisher, official: publisher === REGULATOR }),
  );
  server = await startTestServer({ settings: SETTINGS, services: { feeds } });
  return async () => {
    await server.stop();
    await outlet.stop();
  };
});

test.each([
  ['/', 'النيل للإعلام'],
  ['/', 'كيف نصحّح الأخطاء؟'],
  ['/?lang=en', 'Nile &lt;Media&gt;'],
  ['/?lang=en', 'href="mailto:desk@nile.example"'],
  ['/?lang=en', 'href="tel:+20200000000"'],
  ['/?lang=en', '<small>Press</small><br>The Paper</p>'],
])('%s shows %s', async (path, expectedHtml) => {
  expect(await (await fetch(server.url + path)).text()).toContain(expectedHtml);
});

test('the API names the publisher, and each source once', async () => {
  const { data } = await server.executeQuery(
    '{ about { publisher { nameAr } email address officialSources { nameEn } pressSources { nameEn } } }',
  );
  expect(data.about).toEqual({
    publisher: { nameAr: 'النيل للإعلام' },
    email: 'desk@nile.example',
    address: null,
    officialSources: [{ nameEn: 'The Regulator' }],
    pressSources: [{ nameEn: 'The Paper' }],
  });
});

test.each([
  ['"Delta, Inc." <news@delta.example>', 'Delta, Inc.'],
  ['news@delta.example', 'EGX News'],
])('with only MAIL_FROM=%s, the publisher is %s', (MAIL_FROM, expectedName) => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, MAIL_FROM }).operator).toMatchObject({
    name: { en: expectedName },
    email: 'news@delta.example',
  });
});

test('an invalid contact address is refused', () => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, CONTACT_EMAIL: 'desk' })).toThrow(
    'CONTACT_EMAIL must be an e-mail address',
  );
});
