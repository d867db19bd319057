import { getTicker } from '@egx/rules/format';
import { computeEntitlement } from '@egx/rules/personal-line/entitlement';
import { describeHoldingActions } from '@egx/rules/personal-line/holding-line';
import { describeRateHoldings } from '@egx/rules/personal-line/rate-line';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { usePreferences } from '../../stores/preferences';
import { useWatchItems } from '../../stores/watchlist-store';
import { bindFigures } from '../../ui/bind-figures';
import { Callout } from '../../ui/callout';
import { useToday } from '../../ui/today';
import { useSavedCompanies } from '../company/companies-query';
import { useHoldings } from '../watchlist/use-holdings';

const OwnerTermsFragment = graphql(`
  fragment OwnerTerms on EventFacts {
    __typename
    ... on DividendFacts {
      currency
      perShare
      cutOffDate
      exDate
      paymentDate
      instalments {
        perShare
        paymentDate
      }
    }
    ... on CapitalFacts {
      currency
      shareRatio
      pricePerShare
      cutOffDate
      exDate
      paymentDate
    }
    ... on DealFacts {
      currency
      pricePerShare
    }
    ... on RateFacts {
      decision
    }
  }
`);

export const OwnerLineFragment = graphql(
  `
    fragment OwnerLine on Event {
      topic
      action
      stage
      standing
      hasWithdrawnTerms
      companies {
        id
        isin
        symbol
        currency
      }
      facts {
        ...OwnerTerms
      }
      otherActions {
        topic
        action
        stage
        facts {
          ...OwnerTerms
        }
      }
    }
  `,
  [OwnerTermsFragment],
);

interface OwnerLineProps {
  event: ResultOf<typeof OwnerLineFragment>;
  /** Leaves out a line that would say only that the user owns the stock. */
  requiresAmount?: boolean;
}

/** Relates an event to the user's holdings. Renders nothing when it concerns none of them. */
export function OwnerLine({ event, requiresAmount = false }: OwnerLineProps): ReactNode {
  const language = useLanguage();
  const today = useToday();
  const hidesAmounts = usePreferences((preferences) => preferences.hidesAmounts);
  const shownHoldings = useHoldings().filter(
    ({ pendingChanges }) => !hidesAmounts && pendingChanges.length === 0,
  );
  const ownedIds = useWatchItems().flatMap((item) => (item.isOwned ? item.companyId : []));
  const { facts, stage, standing } = event;
  if (ownedIds.length === 0) return null;

  const isDenied = standing === 'denied' || stage === 'denial';
  if (facts?.__typename === 'RateFacts' && facts.decision && !isDenied)
    return <RateLine ownedIds={ownedIds} />;

  const actions = [event, ...event.otherActions].map((action) => ({
    ...event,
    ...action,
    facts: action.facts && 'currency' in action.facts ? action.facts : null,
  }));
  return event.companies
    .filter((line) => ownedIds.includes(line.id))
    .map((line) => {
      const { shareCount, history } = shownHoldings.find(({ companyId }) => companyId === line.id) ?? {};
      const holding = {
        line,
        ticker: getTicker(line.symbol),
        shareCount,
        shareChanges: history?.shareChanges,
      };
      const hasAmount = actions.some(
        (action) => holding.shareCount && computeEntitlement(action, line, holding.shareCount),
      );
      if (requiresAmount && !hasAmount) return null;
      return (
        <Callout
          key={line.id}
          icon={Briefcase}
          text={bindFigures(describeHoldingActions(actions, holding, language, today).join('\n'))}
        />
      );
    });
}

function RateLine({ ownedIds }: { ownedIds: string[] }): ReactNode {
  const language = useLanguage();
  const ownedCompanies = useSavedCompanies().filter(({ id }) => ownedIds.includes(id));
  const holdings = ownedCompanies.map(({ symbol, sectorEn }) => ({
    ticker: getTicker(symbol),
    sectorEn,
  }));
  const text = describeRateHoldings(holdings, language);
  return text !== null && <Callout icon={Briefcase} text={text} />;
}
