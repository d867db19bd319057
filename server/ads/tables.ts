import type { Generated, Selectable } from 'kysely';
import type { ReportTable } from '../review/tables';
import type { CampaignInput } from './campaign-schema';

interface CampaignTable extends CampaignInput {
  isPaused: Generated<boolean>;
  viewCount: Generated<number>;
  tapCount: Generated<number>;
}

interface AdReportTable extends Omit<ReportTable, 'eventId'> {
  campaignId: string;
}

export type CampaignRow = Selectable<CampaignTable>;
export type AdReportRow = Selectable<AdReportTable>;

declare module '../platform/db/tables' {
  interface Tables {
    adCampaigns: CampaignTable;
    adReports: AdReportTable;
  }
}
