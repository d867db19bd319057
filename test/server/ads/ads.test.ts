import { getCampaign } from '@egx/server/ads/campaigns';
import { countInteraction } from '@egx/server/ads/counts';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createUser, getErrorCode } from '../../support/accounts';
import { createCampaign, reportAd } from '../../support/ads';
import { startTestServer } from '../../support/server';
import { findTablesContaining } from '../../support/table-scan';

/** 18 June in Cairo, and still 17 June in UTC. */
const SERVER_TIME = '2026-06-18T00:30:00+03:00';

let server;
let editor;
beforeAll(async () => {
  server = await startTestServer({ time: SERVER_TIME });
  editor = await createUser(server, { role: 'editor' });
});
afterAll(() => server.stop());
beforeEach(() => server.db.deleteFrom('adCampaigns').execute());

/** Polls, because the server caches the active campaigns. */
function expectActiveIds(expectedIds) {
  const fetchIds = async () => (await server.executeQuery('{ ads { id } }')).data.ads.map(({ id }) => id);
  return expect.poll(fetchIds, { timeout: 15_000 }).toEqual(expectedIds);
}

function setPaused(id, isPaused) {
  return editor.executeQuery(`mutation { setAdCampaignPaused(id: "${id}", isPaused: ${isPaused}) { id } }`);
}

describe('campaigns', () => {
  test('a campaign is active from its first to its last Cairo day', async () => {
    await createCampaign(server, { id: 'ended', startDate: '2026-06-01', endDate: '2026-06-17' });
    await createCampaign(server, { id: 'future', startDate: '2026-06-19', endDate: '2026-06-30' });
    await createCampaign(server, { id: 'today', startDate: '2026-06-18', endDate: '2026-06-18' });
    await expectActiveIds(['today']);
  });

  test('a paused campaign is not served until it is resumed', async () => {
    const { id } = await createCampaign(server);
    await expectActiveIds([id]);
    await setPaused(id, true);
    await expectActiveIds([]);
    await setPaused(id, false);
    await expectActiveIds([id]);
  });

  test('saving an id again replaces the text, and keeps the counts and the pause', async () => {
    const { id } = await createCampaign(server);
    await server.db.updateTable('adCampaigns').set({ viewCount: 5, isPaused: true }).execute();
    const campaign = await createCampaign(server, { id, textEn: 'A new text' });
    expect(campaign).toMatchObject({ textEn: 'A new text', viewCount: 5, isPaused: true });
  });
});

describe('counts', () => {
  const id = 'counted-campaign';
  beforeEach(async () => {
    await createCampaign(server, { id });
    await expectActiveIds([id]);
  });

  function sendInteraction(caller, interaction, adId = id) {
    return caller.executeQuery(
      `mutation { countAdInteraction(adId: "${adId}", interaction: ${interaction}) }`,
    );
  }

  test('concurrent views and taps are all counted', async () => {
    await Promise.all(
      ['view', 'view', 'view', 'tap'].map((interaction) => sendInteraction(server, interaction)),
    );
    expect(await getCampaign(server.db, id)).toMatchObject({ viewCount: 3, tapCount: 1 });
  });

  test('an id that is not active is not counted', async () => {
    expect((await sendInteraction(server, 'view', 'unknown')).data).toEqual({ countAdInteraction: false });
  });

  test('each network adds at most 20 taps an hour', async () => {
    const sendTap = (ipAddress) => countInteraction(server.runtime, ipAddress, id, 'tap');
    await Promise.allSettled(range(25).map(() => sendTap('192.0.2.1')));
    await sendTap('192.0.2.2');
    expect((await getCampaign(server.db, id)).tapCount).toBe(21);
  });

  test("a user's tap stores the campaign's id in no other table", async () => {
    await sendInteraction(await createUser(server), 'tap');
    expect(await findTablesContaining(server.db, id)).toEqual(['public.ad_campaigns']);
  });
});

describe('reports', () => {
  const id = 'reported-campaign';
  let user;
  beforeEach(async () => {
    await createCampaign(server, { id });
    user = await createUser(server);
  });

  async function fetchOpenReports() {
    const { data } = await editor.executeQuery('{ adCampaigns { openReports { id reason note } } }');
    return data.adCampaigns[0].openReports;
  }

  function resolveReports(lastReportId) {
    return editor.executeQuery(
      `mutation { resolveAdReports(id: "${id}", lastReportId: ${lastReportId}) { id } }`,
    );
  }

  test('a repeated report replaces the open one and keeps its note', async () => {
    await reportAd(user, id, { reason: 'wrong', note: 'The price differs' });
    await reportAd(user, id, { reason: 'wrong' });
    expect(await fetchOpenReports()).toMatchObject([{ reason: 'wrong', note: 'The price differs' }]);
  });

  test('an editor resolves the loaded reports', async () => {
    await reportAd(user, id);
    await resolveReports((await fetchOpenReports())[0].id);
    expect(await fetchOpenReports()).toEqual([]);
  });

  test('a note that arrived after the editor loaded the reports stays open', async () => {
    await reportAd(user, id, { reason: 'wrong' });
    const [loadedReport] = await fetchOpenReports();
    await reportAd(user, id, { reason: 'wrong', note: 'A later note' });
    await resolveReports(loadedReport.id);
    expect(await fetchOpenReports()).toMatchObject([{ note: 'A later note' }]);
  });

  test('an unknown campaign is NOT_FOUND', async () => {
    expect(getErrorCode(await reportAd(user, 'unknown'))).toBe('NOT_FOUND');
  });

  test('a reason that applies only to events is INVALID_INPUT', async () => {
    expect(getErrorCode(await reportAd(user, id, { reason: 'duplicate' }))).toBe('INVALID_INPUT');
  });

  test("a user's 11th report in an hour is RATE_LIMITED", async () => {
    await Promise.all(range(10).map(() => reportAd(user, id)));
    expect(getErrorCode(await reportAd(user, id))).toBe('RATE_LIMITED');
  });

  test("a report is in its user's export", async () => {
    await reportAd(user, id);
    const { data } = await user.executeQuery('{ dataExport }');
    expect(JSON.parse(data.dataExport).adReports).toMatchObject([{ campaignId: id, reason: 'advice' }]);
  });
});
