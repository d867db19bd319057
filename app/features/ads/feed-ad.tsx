import { AD_REPORT_REASONS } from '@egx/rules/ads';
import { useState, type ReactNode } from 'react';
import { useClient } from 'urql';
import { graphql } from '../../api/graphql';
import { ReportSheet } from '../../components/report/report-sheet';
import { AdCard } from './ad-card';
import { countInteraction } from './interactions';
import type { AdSlot } from './use-ad-slots';

const ReportAdMutation = graphql(`
  mutation ReportAd($adId: ID!, $report: ReportInput!) {
    reportAd(adId: $adId, report: $report)
  }
`);

export function FeedAd({ slot }: { slot: AdSlot }): ReactNode {
  const client = useClient();
  const [isReporting, setIsReporting] = useState(false);

  function countTap(): void {
    // A tap can come before the list reports the view.
    countInteraction(client, slot, 'view');
    countInteraction(client, slot, 'tap');
  }

  return (
    <>
      <AdCard ad={slot.ad} onOpen={countTap} onReport={() => setIsReporting(true)} />
      <ReportSheet
        reasons={AD_REPORT_REASONS}
        isOpen={isReporting}
        sendReport={(report) => client.mutation(ReportAdMutation, { adId: slot.ad.id, report }).toPromise()}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
