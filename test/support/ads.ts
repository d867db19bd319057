import { randomUUID } from 'node:crypto';
import { getMarketDay } from '@egx/rules/market-time';
import { saveCampaign } from '@egx/server/ads/campaigns';
import { createSampleCampaign } from '../../dev/sample-market/campaign';

/** Stores a campaign with a new id. By default it starts on the server's current day. */
export async function createCampaign(server, fields = {}) {
  const sample = createSampleCampaign(getMarketDay(server.runtime.now()));
  const { current } = await saveCampaign(
    server.db,
    { ...sample, id: randomUUID(), ...fields },
    server.runtime.companies.getDirectory(),
  );
  return current;
}

export function reportAd(user, adId, report = { reason: 'advice' }) {
  return user.executeQuery(
    'mutation ($adId: ID!, $report: ReportInput!) { reportAd(adId: $adId, report: $report) }',
    { adId, report },
  );
}
