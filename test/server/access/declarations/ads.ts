import { memoize } from 'es-toolkit';
import { createUser } from '../../../support/accounts';
import { createCampaign, reportAd } from '../../../support/ads';

const REPORT_NOTE = 'A note on an ad that only editors read';

const createReportedCampaign = memoize(async (server) => {
  const { id } = await createCampaign(server);
  await reportAd(await createUser(server), id, { reason: 'wrong', note: REPORT_NOTE });
  return id;
});

export async function seedFixture(fixture) {
  fixture.adId = await createReportedCampaign(fixture.server);
  await reportAd(fixture.owner, fixture.adId);
  fixture.editorSecrets.push(REPORT_NOTE);
}

export const fields = {
  'Query.ads': { access: 'public' },
  'Query.adCampaigns': { access: 'editor' },
  'Mutation.countAdInteraction': {
    access: 'public',
    getArguments: ({ adId }) => ({ adId, interaction: 'view' }),
  },
  'Mutation.reportAd': {
    access: 'user',
    getArguments: ({ adId }) => ({ adId, report: { reason: 'advice' } }),
  },
  'Mutation.setAdCampaignPaused': {
    access: 'editor',
    getArguments: ({ adId }) => ({ id: adId, isPaused: false }),
  },
  // `lastReportId` precedes the owner's report, whose row an editor may rightly change.
  'Mutation.resolveAdReports': {
    access: 'editor',
    getArguments: ({ adId }) => ({ id: adId, lastReportId: 0 }),
  },
};
