import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { AssemblyFacts, AssemblyFactsFragment } from './assembly-facts';
import { CapitalFacts, CapitalFactsFragment } from './capital-facts';
import { DividendFacts, DividendFactsFragment } from './dividend-facts';
import { IpoFacts, IpoFactsFragment } from './ipo-facts';
import { RateFacts, RateFactsFragment } from './rate-facts';
import { ResultsFacts, ResultsFactsFragment } from './results-facts';
import { TenderOfferFacts, TenderOfferFactsFragment } from './tender-offer-facts';

export const EventFactsFragment = graphql(
  `
    fragment EventFacts on Event {
      action
      stage
      standing
      facts {
        __typename
        ...AssemblyFacts
        ...CapitalFacts
        ...DividendFacts
        ...IpoFacts
        ...RateFacts
        ...ResultsFacts
        ...TenderOfferFacts
      }
    }
  `,
  [
    AssemblyFactsFragment,
    CapitalFactsFragment,
    DividendFactsFragment,
    IpoFactsFragment,
    RateFactsFragment,
    ResultsFactsFragment,
    TenderOfferFactsFragment,
  ],
);

export function EventFacts({ event }: { event: ResultOf<typeof EventFactsFragment> }): ReactNode {
  const { action, facts, stage, standing } = event;
  // A picture would present as settled the figures and dates that no longer hold.
  if (standing === 'denied' || stage === 'denial' || stage === 'cancelled' || stage === 'postponed')
    return null;

  switch (facts?.__typename) {
    case 'AssemblyFacts':
      return <AssemblyFacts facts={facts} />;
    case 'CapitalFacts':
      return <CapitalFacts facts={facts} />;
    case 'DealFacts':
      return action === 'tender_offer' && <TenderOfferFacts facts={facts} />;
    case 'DividendFacts':
      return <DividendFacts facts={facts} />;
    case 'IpoFacts':
      return <IpoFacts facts={facts} />;
    case 'RateFacts':
      return <RateFacts facts={facts} />;
    case 'ResultsFacts':
      return <ResultsFacts facts={facts} />;
    default:
      return null;
  }
}
