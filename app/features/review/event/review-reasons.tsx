import { useLingui } from '@lingui/react/macro';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { Callout } from '../../../ui/callout';
import { Card } from '../../../ui/card';
import { SectionHeading } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ReportGroups } from '../report-groups';
import { getFlagLabel } from '../review-labels';
import type { ReviewEvent } from './review-event';

/** Why the event needs an editor: its flags, and readers' reports by reason. */
export function ReviewReasons({ review }: { review: ReviewEvent['review'] }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      {review.flagReasons.map((reason) => (
        <Card key={reason}>
          <Callout tone="warning" icon={Flag} text={t(getFlagLabel(reason).title)} />
          <Text variant="label">{t(getFlagLabel(reason).guidance)}</Text>
        </Card>
      ))}
      {review.openReports.length > 0 && <SectionHeading>{t`Readers’ reports`}</SectionHeading>}
      <ReportGroups reports={review.openReports} />
    </>
  );
}
