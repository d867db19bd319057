import { isolateLtr } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { Callout } from '../../ui/callout';
import { formatSymbol } from '../company/company-name';
import { useWatchItems } from '../watchlist/watchlist-store';

export const OwnerLineFragment = graphql(`
  fragment OwnerLine on Event {
    companies {
      id
      symbol
    }
  }
`);

/** Relates an event to the user's holdings. Renders nothing when they own none of its companies. */
export function OwnerLine({ event }: { event: ResultOf<typeof OwnerLineFragment> }): ReactNode {
  const { t } = useLingui();
  const ownedItems = useWatchItems().filter((item) => item.isOwned);
  const ownedCompanies = event.companies.filter(({ id }) => ownedItems.some((item) => item.companyId === id));
  if (ownedCompanies.length === 0) return null;

  const symbols = isolateLtr(ownedCompanies.map((company) => formatSymbol(company.symbol)).join(', '));
  return (
    <Callout
      icon={Briefcase}
      text={event.companies.length === 1 ? t`You own this stock` : t`You own ${symbols}`}
    />
  );
}
