import { useLingui } from '@lingui/react/macro';
import { sortBy } from 'es-toolkit';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useQuery } from 'urql';
import { graphql } from '../../../api/graphql';
import { QueryFallback } from '../../../api/query-fallback';
import { EmptyState } from '../../../ui/empty-state';
import { BackHeader } from '../../../ui/header';
import { Screen, ScreenScroll } from '../../../ui/screen';
import { CampaignFragment, CampaignReview, type Campaign } from './campaign-review';

const CampaignsQuery = graphql(
  `
    query AdCampaigns {
      adCampaigns {
        ...Campaign
      }
    }
  `,
  [CampaignFragment],
);

export function CampaignsScreen(): ReactNode {
  const { t } = useLingui();
  const [result, reexecuteQuery] = useQuery({ query: CampaignsQuery, requestPolicy: 'network-only' });
  const campaigns = result.data?.adCampaigns;
  return (
    <Screen>
      <BackHeader title={t`Ads`} />
      {campaigns ? (
        <CampaignList campaigns={campaigns} />
      ) : (
        <QueryFallback result={result} onRetry={reexecuteQuery} />
      )}
    </Screen>
  );
}

function CampaignList({ campaigns }: { campaigns: Campaign[] }): ReactNode {
  const { t } = useLingui();
  if (campaigns.length === 0)
    return (
      <EmptyState
        icon={Megaphone}
        title={t`No ads`}
        message={t`Campaigns appear here once the operator imports them.`}
      />
    );
  return (
    <ScreenScroll>
      {sortBy(campaigns, [({ openReports }) => openReports.length === 0]).map((campaign) => (
        <CampaignReview key={campaign.id} campaign={campaign} />
      ))}
    </ScreenScroll>
  );
}
