import type { Generated, Selectable } from 'kysely';
import type { ReviewTables } from '../review/tables';
import type { CampaignInput } from './campaign-schema';

interface CampaignTable extends CampaignInput {
  isPaused: Generated<boolean>;
  viewCount: Generated<number>;
  tapCount: Generated<number>;
}

interface AdReportTable extends Omit<ReviewTables['reports'], 'eventId'> {
  campaignId: string;
}

export type CampaignRow = Selectable<CampaignTable>;
export type AdReportRow = Selectable<AdReportTable>;

export interface AdTables {
  adCampaigns: CampaignTable;
  adReports: AdReportTable;
}
