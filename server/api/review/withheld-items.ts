import { string } from 'yup';
import { restoreWithheldItem } from '../../editing/withheld-items';
import { listCompanies } from '../../model/company';
import { getLead } from '../../model/lead';
import { parseInput } from '../../platform/validation';
import { listWithheldItems, MAX_WITHHELD_ITEM_COUNT, type WithheldItem } from '../../review/withheld-items';
import { builder } from '../builder';
import { FIELD_COSTS, getQueryCost } from '../field-limits';
import { CompanyType } from '../market/companies';
import { requireEditor } from '../viewer';

const MAX_LISTED_COMPANIES = 5;

const itemIdSchema = string().label('id').uuid().required();

const WithholdingReasonEnum = builder.enumType('WithholdingReason', {
  values: ['tip', 'off_topic'] as const,
});

const WithheldItemType = builder.objectRef<WithheldItem>('WithheldItem').implement({
  description: 'An article that names a listed company and was not published.',
  fields: (t) => ({
    id: t.exposeID('id'),
    reason: t.field({
      type: WithholdingReasonEnum,
      resolve: ({ reading }) => (reading.topic === 'tip' ? 'tip' : 'off_topic'),
    }),
    title: t.exposeString('title'),
    lead: t.string({ resolve: getLead }),
    url: t.exposeString('url', { nullable: true }),
    sourceName: t.exposeString('sourceName'),
    publishedAt: t.expose('publishedAt', { type: 'DateTime' }),
    companies: t.field({
      type: [CompanyType],
      extensions: { maxItems: MAX_LISTED_COMPANIES, cost: FIELD_COSTS.value },
      resolve: ({ reading }, _args, { runtime }) =>
        listCompanies(runtime.companies.getDirectory(), reading.withheldCompanyIds ?? []),
    }),
  }),
});

builder.queryField('withheldItems', (t) =>
  t.field({
    type: [WithheldItemType],
    description: 'For editors: the 100 most recent, newest first.',
    extensions: { maxItems: MAX_WITHHELD_ITEM_COUNT, cost: getQueryCost(MAX_WITHHELD_ITEM_COUNT) },
    resolve: async (_root, _args, context) => {
      await requireEditor(context);
      return listWithheldItems(context.runtime.db);
    },
  }),
);

builder.mutationField('restoreWithheldItem', (t) =>
  t.id({
    description: "For editors: makes a withheld item company news. Returns its event's id.",
    args: { id: t.arg.id({ required: true }) },
    resolve: async (_root, { id }, context) => {
      const editor = await requireEditor(context);
      return restoreWithheldItem(context.runtime, editor.id, parseInput(itemIdSchema, id));
    },
  }),
);
