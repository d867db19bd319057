import type { AdInteraction } from '@egx/rules/ads';
import { consumeAnonymousAttempt } from '../accounts/attempt-limits';
import type { Runtime } from '../runtime';
import { listActiveCampaigns } from './campaigns';

/** Per network and across all campaigns, so that no counter links a network to a campaign. */
const INTERACTION_LIMITS = {
  view: { action: 'ad_view', maxCount: 300, windowSeconds: 3600 },
  tap: { action: 'ad_tap', maxCount: 20, windowSeconds: 3600 },
};

const COUNT_COLUMNS = { view: 'viewCount', tap: 'tapCount' } as const;

/** Adds one to a campaign's total. Returns false if it is not active, and throws `RATE_LIMITED` past a limit. */
export async function countInteraction(
  runtime: Runtime,
  ipAddress: string,
  campaignId: string,
  interaction: AdInteraction,
): Promise<boolean> {
  const activeCampaigns = await listActiveCampaigns(runtime);
  if (!activeCampaigns.some((campaign) => campaign.id === campaignId)) return false;
  await consumeAnonymousAttempt(runtime, ipAddress, INTERACTION_LIMITS[interaction]);
  const column = COUNT_COLUMNS[interaction];
  await runtime.db
    .updateTable('adCampaigns')
    .set(column, (expression) => expression(column, '+', 1))
    .where('id', '=', campaignId)
    .execute();
  return true;
}
