import { REPORT_REASONS, reportSchema } from '@egx/rules/reports';
import { parseInput } from '../../platform/validation';
import { reportEvent } from '../../review/reports';
import type { ReportRow } from '../../review/tables';
import { builder } from '../builder';
import { requireUser } from '../viewer';

export const ReportReasonEnum = builder.enumType('ReportReason', { values: REPORT_REASONS });

export const ReportInputType = builder.inputType('ReportInput', {
  fields: (t) => ({ reason: t.field({ type: ReportReasonEnum, required: true }), note: t.string() }),
});

export const ReportType = builder.objectRef<ReportRow>('Report').implement({
  description: 'A problem that a reader reported. Editors are not told who.',
  fields: (t) => ({
    id: t.id({ resolve: (report) => String(report.id) }),
    reason: t.expose('reason', { type: ReportReasonEnum }),
    note: t.exposeString('note', { nullable: true }),
    createdAt: t.expose('createdAt', { type: 'DateTime' }),
  }),
});

builder.mutationField('reportEvent', (t) =>
  t.boolean({
    args: { eventId: t.arg.id({ required: true }), report: t.arg({ type: ReportInputType, required: true }) },
    resolve: async (_root, { eventId, report }, context) => {
      const viewer = await requireUser(context);
      await reportEvent(context.runtime, viewer, eventId, parseInput(reportSchema, report));
      return true;
    },
  }),
);
