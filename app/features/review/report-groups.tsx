import { REPORT_REASONS, type ReportInput } from '@egx/rules/reports';
import { useLingui } from '@lingui/react/macro';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { REPORT_REASON_LABELS } from '../../components/report/report-reasons';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { QuotedText } from './quoted-text';
import { ReportCountTag } from './report-count-tag';

interface Report extends ReportInput {
  id: string | number;
  createdAt: string;
}

/** Readers' reports, in one card for each reason. */
export function ReportGroups({ reports }: { reports: Report[] }): ReactNode {
  const { t } = useLingui();
  const reportsByReason = groupBy(reports, (report) => report.reason);
  return REPORT_REASONS.filter((reason) => reason in reportsByReason).map((reason) => (
    <ReportGroup key={reason} title={t(REPORT_REASON_LABELS[reason])} reports={reportsByReason[reason]} />
  ));
}

function ReportGroup({ title, reports }: { title: string; reports: Report[] }): ReactNode {
  const { formatTimestamp } = useDateFormatter();
  return (
    <Card>
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="bodyStrong">{title}</Text>
        <ReportCountTag reportCount={reports.length} />
      </Row>
      {reports
        .filter((report) => report.note)
        .map((report) => (
          <Column key={report.id}>
            <QuotedText variant="label" text={report.note} />
            <Text variant="caption" color="muted">
              {formatTimestamp(report.createdAt)}
            </Text>
          </Column>
        ))}
    </Card>
  );
}
