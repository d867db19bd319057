import { AD_INTERACTIONS } from '@egx/rules/ads';
import { reportSchema } from '@egx/rules/reports';
import { listActiveCampaigns, MAX_SERVED_CAMPAIGN_COUNT } from '../../ads/campaigns';
import { countInteraction } from '../../ads/counts';
import { reportAd } from '../../ads/reports';
import type { CampaignRow } from '../../ads/tables';
import { parseInput } from '../../platform/validation';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { ReportInputType } from '../review/reports';
import { requireUser } from '../viewer';

const AdInteractionEnum = builder.enumType('AdInteraction', { values: AD_INTERACTIONS });

export const AdType = builder.objectRef<CampaignRow>('Ad').implement({
  description: "What readers see of a campaign. It has the campaign's id.",
  fields: (t) => ({
    id: t.exposeID('id'),
    advertiserAr: t.exposeString('advertiserAr'),
    advertiserEn: t.exposeString('advertiserEn'),
    textAr: t.exposeString('textAr'),
    textEn: t.exposeString('textEn'),
    url: t.exposeString('url'),
    endDate: t.expose('endDate', { type: 'Date', description: 'The last day on which it may be shown.' }),
  }),
});

builder.queryField('ads', (t) =>
  t.field({
    type: [AdType],
    description: 'The active campaigns, the same for every reader.',
    extensions: { maxItems: MAX_SERVED_CAMPAIGN_COUNT, cost: FIELD_COSTS.query },
    resolve: (_root, _args, { runtime }) => listActiveCampaigns(runtime),
  }),
);

builder.mutationFields((t) => ({
  countAdInteraction: t.boolean({
    description: 'False if the campaign is not active.',
    args: {
      adId: t.arg.id({ required: true }),
      interaction: t.arg({ type: AdInteractionEnum, required: true }),
    },
    resolve: (_root, { adId, interaction }, { runtime, ipAddress }) =>
      countInteraction(runtime, ipAddress, adId, interaction),
  }),
  reportAd: t.boolean({
    args: { adId: t.arg.id({ required: true }), report: t.arg({ type: ReportInputType, required: true }) },
    resolve: async (_root, { adId, report }, context) => {
      const viewer = await requireUser(context);
      await reportAd(context.runtime, viewer, adId, parseInput(reportSchema, report));
      return true;
    },
  }),
}));
