import type { ReportReason } from '@egx/rules/reports';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const REPORT_REASON_LABELS: Record<ReportReason, MessageDescriptor> = {
  wrong: msg`Wrong information`,
  duplicate: msg`Repeats another event`,
  advice: msg`Reads like investment advice`,
  other: msg`Something else`,
};
