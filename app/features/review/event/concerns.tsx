import { REPORT_REASONS } from '@egx/rules/reports';
import { useLingui } from '@lingui/react/macro';
import { groupBy } from 'es-toolkit';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { Callout } from '../../../ui/callout';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { SectionHeading } from '../../../ui/screen';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import { REPORT_REASON_LABELS } from '../../report/report-reasons';
import { QuotedText } from '../quoted-text';
import { FLAG_LABELS } from '../review-labels';
import type { ReviewEvent } from './review-event';

type Review = ReviewEvent['review'];

/** Why the event needs an editor: its flags, and readers' reports by reason. */
export function Concerns({ review }: { review: Review }): ReactNode {
  const { t } = useLingui();
  const reportsByReason = groupBy(review.openReports, (report) => report.reason);
  return (
    <>
      {review.flagReasons.map((reason) => (
        <Card key={reason}>
          <Callout tone="warning" icon={Flag} text={t(FLAG_LABELS[reason].title)} />
          <Text variant="label">{t(FLAG_LABELS[reason].guidance)}</Text>
        </Card>
      ))}
      {review.openReports.length > 0 && <SectionHeading>{t`Readers’ reports`}</SectionHeading>}
      {REPORT_REASONS.filter((reason) => reason in reportsByReason).map((reason) => (
        <ReportGroup key={reason} title={t(REPORT_REASON_LABELS[reason])} reports={reportsByReason[reason]} />
      ))}
    </>
  );
}

function ReportGroup({ title, reports }: { title: string; reports: Review['openReports'] }): ReactNode {
  const { formatTimestamp } = useDateFormatter();
  return (
    <Card>
      <Row gap="sm" justify="space-between">
        <Text variant="bodyStrong">{title}</Text>
        <Tag variant="brand" label={String(reports.length)} />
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
