import { REPORT_REASONS } from '@egx/rules/reports';
import { useLingui } from '@lingui/react/macro';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useMutation } from 'urql';
import { graphql } from '../../api/graphql';
import { Button } from '../../ui/button';
import { ReportSheet } from './report-sheet';

const ReportEventMutation = graphql(`
  mutation ReportEvent($eventId: ID!, $report: ReportInput!) {
    reportEvent(eventId: $eventId, report: $report)
  }
`);

export function ReportEventButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const [, reportEvent] = useMutation(ReportEventMutation);
  return (
    <>
      <Button variant="plain" icon={Flag} label={t`Report a problem`} onPress={() => setIsOpen(true)} />
      <ReportSheet
        reasons={REPORT_REASONS}
        isOpen={isOpen}
        sendReport={(report) => reportEvent({ eventId, report })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
