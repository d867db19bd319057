import { getMarketDay } from '@egx/rules/market-time';
import { sql } from 'kysely';
import type { CompanyDirectory } from '../model/company';
import { createCachedLoader } from '../platform/cached-loader';
import type { Database } from '../platform/db/database';
import { ApiError } from '../platform/errors';
import { parseInput } from '../platform/validation';
import type { Runtime } from '../runtime';
import { campaignIdSchema, campaignSchema, type CampaignInput } from './campaign-schema';
import { findPromotedCompany } from './share-promotion';
import type { CampaignRow } from './tables';

/** Bounds the size of a feed response. */
export const MAX_SERVED_CAMPAIGN_COUNT = 20;

/**
 * Adds a campaign, or replaces the one with `input.id`, which keeps its counts, reports and pause.
 * @throws ApiError `INVALID_INPUT` if `input` fails `campaignSchema` or promotes a listed share.
 */
export async function saveCampaign(
  db: Database,
  input: Partial<CampaignInput>,
  directory: CompanyDirectory,
): Promise<{ previous: CampaignRow | undefined; current: CampaignRow }> {
  const campaign = parseInput(campaignSchema, input);
  assertNoSharePromotion(campaign, directory);
  // In a transaction, the lock keeps a concurrent view from making `previous` differ from `current`.
  const previous = await db
    .selectFrom('adCampaigns')
    .selectAll()
    .where('id', '=', campaign.id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const current = await db
    .insertInto('adCampaigns')
    .values(campaign)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(campaign))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { previous, current };
}

function assertNoSharePromotion(campaign: CampaignInput, directory: CompanyDirectory): void {
  for (const field of ['advertiserAr', 'advertiserEn', 'textAr', 'textEn'] as const) {
    const company = findPromotedCompany(campaign[field], directory);
    if (company)
      throw new ApiError('INVALID_INPUT', `${field} reads as investment advice on ${company.symbol}`);
  }
}

/** Returns every campaign with its counts, the latest end date first. */
export function listCampaigns(db: Database): Promise<CampaignRow[]> {
  return db.selectFrom('adCampaigns').selectAll().orderBy('endDate', 'desc').orderBy('id').execute();
}

export function getCampaign(db: Database, id: string): Promise<CampaignRow> {
  return db
    .selectFrom('adCampaigns')
    .selectAll()
    .where('id', '=', parseInput(campaignIdSchema, id))
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', 'No campaign has this id'));
}

/** Returns the campaigns that run today and are not paused. */
export const listActiveCampaigns = createCachedLoader(({ db, now }: Runtime): Promise<CampaignRow[]> => {
  const today = getMarketDay(now());
  // Stable within a day. Above the limit, each day serves another subset.
  const dailyOrder = sql`md5(id || ${today})`;
  return db
    .selectFrom('adCampaigns')
    .selectAll()
    .where('isPaused', '=', false)
    .where('startDate', '<=', today)
    .where('endDate', '>=', today)
    .orderBy(dailyOrder)
    .limit(MAX_SERVED_CAMPAIGN_COUNT)
    .execute();
});

export function setCampaignPaused(db: Database, id: string, isPaused: boolean): Promise<CampaignRow> {
  return db
    .updateTable('adCampaigns')
    .set({ isPaused })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
