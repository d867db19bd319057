import { expect, test } from 'vitest';
import { addSession } from '../../support/accounts';
import { addDevice, createWatcher, generatePushToken } from '../../support/alerts';
import { createResults, publishItems, sender, server, setUpAlertServer } from './fixtures';

setUpAlertServer();

async function listPushLanguages(phones) {
  await publishItems(createResults());
  return phones
    .flatMap(sender.listNotifications)
    .map(({ title }) => (/\p{sc=Arabic}/u.test(title) ? 'ar' : 'en'));
}

test('each phone of an account is alerted in the language that it registered', async () => {
  const englishPhone = await createWatcher(server, { lang: 'en' });
  const arabicPhone = { ...(await addSession(server, englishPhone)), pushToken: generatePushToken() };
  await arabicPhone.executeQuery(
    `mutation { registerDevice(pushToken: "${arabicPhone.pushToken}", platform: ios, lang: ar) }`,
  );
  expect(await listPushLanguages([englishPhone, arabicPhone])).toEqual(['en', 'ar']);
});

test("a phone that sets the account's language changes only its own pushes", async () => {
  const firstPhone = await createWatcher(server, { lang: 'en' });
  const secondPhone = await addDevice(server, await addSession(server, firstPhone));
  await secondPhone.executeQuery('mutation { updateSettings(settings: { lang: ar }) { id } }');
  expect(await listPushLanguages([firstPhone, secondPhone])).toEqual(['en', 'ar']);
});
