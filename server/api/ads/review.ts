import { getMarketDay } from '@egx/rules/market-time';
import { getCampaign, listCampaigns, setCampaignPaused } from '../../ads/campaigns';
import { listOpenAdReports, resolveAdReports } from '../../ads/reports';
import type { AdReportRow, CampaignRow } from '../../ads/tables';
import { MAX_LISTED_REPORT_COUNT } from '../../review/reports';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { ReportReasonEnum } from '../review/reports';
import { requireEditor } from '../viewer';
import { AdType } from './ads';

const MAX_LISTED_CAMPAIGNS = 50;

const AdReportType = builder.objectRef<AdReportRow>('AdReport').implement({
  fields: (t) => ({
    id: t.exposeInt('id'),
    reason: t.expose('reason', { type: ReportReasonEnum }),
    note: t.exposeString('note', { nullable: true }),
    createdAt: t.expose('createdAt', { type: 'DateTime' }),
  }),
});

const CampaignType = builder.objectRef<CampaignRow>('AdCampaign').implement({
  description: 'What editors see of a campaign.',
  fields: (t) => ({
    id: t.exposeID('id'),
    ad: t.field({ type: AdType, resolve: (campaign) => campaign }),
    startDate: t.expose('startDate', { type: 'Date' }),
    isPaused: t.exposeBoolean('isPaused'),
    viewCount: t.exposeInt('viewCount'),
    tapCount: t.exposeInt('tapCount'),
    openReports: t.field({
      type: [AdReportType],
      description: 'The 50 oldest, oldest first.',
      extensions: { maxItems: MAX_LISTED_REPORT_COUNT, cost: FIELD_COSTS.query },
      resolve: (campaign, _args, { runtime }) => listOpenAdReports(runtime.db, campaign.id),
    }),
  }),
});

builder.queryField('adCampaigns', (t) =>
  t.field({
    type: [CampaignType],
    description: 'For editors: the campaigns that have not ended.',
    extensions: { maxItems: MAX_LISTED_CAMPAIGNS, cost: FIELD_COSTS.query },
    resolve: async (_root, _args, context) => {
      await requireEditor(context);
      const today = getMarketDay(context.runtime.now());
      const campaigns = await listCampaigns(context.runtime.db);
      return campaigns.filter((campaign) => campaign.endDate >= today);
    },
  }),
);

builder.mutationFields((t) => ({
  setAdCampaignPaused: t.field({
    type: CampaignType,
    args: { id: t.arg.id({ required: true }), isPaused: t.arg.boolean({ required: true }) },
    resolve: async (_root, { id, isPaused }, context) => {
      const editor = await requireEditor(context);
      const { db, log } = context.runtime;
      const { id: campaignId } = await getCampaign(db, id);
      const campaign = await setCampaignPaused(db, campaignId, isPaused);
      log.info({ campaignId, editorId: editor.id, isPaused }, 'campaign pause changed');
      return campaign;
    },
  }),
  resolveAdReports: t.field({
    type: CampaignType,
    description: 'Resolves the open reports up to `lastReportId`. Later ones stay open.',
    args: { id: t.arg.id({ required: true }), lastReportId: t.arg.int({ required: true }) },
    resolve: async (_root, { id, lastReportId }, context) => {
      await requireEditor(context);
      const campaign = await getCampaign(context.runtime.db, id);
      await resolveAdReports(context.runtime, campaign.id, lastReportId);
      return campaign;
    },
  }),
}));
