import { afterAll, beforeAll, expect, test } from 'vitest';
import { createUser } from '../../support/accounts';
import { startTestServer } from '../../support/server';

const FIELDS = 'lang alertThreshold quietStart quietEnd timeZone rateAlerts cutOffReminders';
const DEFAULTS = {
  lang: 'en',
  alertThreshold: 4,
  quietStart: null,
  quietEnd: null,
  timeZone: 'Africa/Cairo',
  rateAlerts: false,
  cutOffReminders: true,
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function updateSettings(user, settings) {
  return user.executeQuery(
    `mutation ($settings: SettingsInput!) { user: updateSettings(settings: $settings) { ${FIELDS} } }`,
    { settings },
  );
}

test('returns no viewer for a guest', async () => {
  expect(await server.executeQuery('{ viewer { id } }')).toEqual({ data: { viewer: null } });
});

test('saves every setting', async () => {
  const user = await createUser(server);
  const settings = {
    lang: 'ar',
    alertThreshold: 5,
    quietStart: '23:00',
    quietEnd: '07:30',
    timeZone: 'Asia/Riyadh',
    rateAlerts: true,
    cutOffReminders: false,
  };
  await updateSettings(user, settings);
  expect((await user.executeQuery(`{ viewer { ${FIELDS} } }`)).data.viewer).toEqual(settings);
});

test('keeps the settings that an update omits', async () => {
  const { data } = await updateSettings(await createUser(server), { alertThreshold: 5 });
  expect(data.user).toEqual({ ...DEFAULTS, alertThreshold: 5 });
});

test('turns quiet hours off with nulls', async () => {
  const user = await createUser(server, { quietStart: '22:00', quietEnd: '06:00' });
  expect((await updateSettings(user, { quietStart: null, quietEnd: null })).data.user).toEqual(DEFAULTS);
});

test.each([
  [{ alertThreshold: 3 }, 'alertThreshold'],
  [{ lang: null }, 'lang'],
  [{ quietStart: '22:00' }, 'quietEnd'],
  [{ quietStart: '22:00', quietEnd: '22:00' }, 'quietEnd'],
  [{ quietStart: '24:00', quietEnd: '06:00' }, 'quietStart'],
  [{ timeZone: 'Africa/Atlantis' }, 'timeZone'],
  [{ timeZone: '+03:00' }, 'timeZone'],
])('refuses %j', async (settings, field) => {
  const { errors } = await updateSettings(await createUser(server), settings);
  expect(errors[0].extensions).toEqual({ code: 'INVALID_INPUT', field });
});
