import { isWithdrawn } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { OtherActionTitle, OtherActionTitleFragment } from '../../../components/event/other-action-title';
import { Text } from '../../../ui/text';
import { CollapsedSection } from '../collapsed-section';
import { AssemblyFacts, AssemblyFactsFragment } from './assembly-facts';
import { CapitalFacts, CapitalFactsFragment } from './capital-facts';
import { DividendFacts, DividendFactsFragment } from './dividend-facts';
import { IpoFacts, IpoFactsFragment } from './ipo-facts';
import { RateFacts, RateFactsFragment } from './rate-facts';
import { ResultsFacts, ResultsFactsFragment } from './results-facts';
import { FactSourceFragment, FactSources } from './sourced-figure';
import { TenderOfferFacts, TenderOfferFactsFragment } from './tender-offer-facts';

const ActionFactsFragment = graphql(
  `
    fragment ActionFacts on EventFacts {
      __typename
      ...AssemblyFacts
      ...CapitalFacts
      ...DividendFacts
      ...IpoFacts
      ...RateFacts
      ...ResultsFacts
      ...TenderOfferFacts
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

export const EventFactsFragment = graphql(
  `
    fragment EventFacts on Event {
      action
      stage
      standing
      facts {
        ...ActionFacts
      }
      otherActions {
        action
        stage
        facts {
          ...ActionFacts
        }
        ...OtherActionTitle
      }
      steps {
        kind
      }
      factSources {
        ...FactSource
      }
    }
  `,
  [ActionFactsFragment, FactSourceFragment, OtherActionTitleFragment],
);

type FactsEvent = ResultOf<typeof EventFactsFragment>;

export function EventFacts({ event }: { event: FactsEvent }): ReactNode {
  const { t } = useLingui();
  if (event.standing === 'denied') return null;
  // The title has such an event's main figure, and its steps have its dates.
  const isRepetition = event.steps.length > 0 && event.factSources.length > 0 && hasTerms(event);
  return (
    <FactSources sources={event.factSources}>
      <CollapsedSection label={t`All terms and their sources`} isCollapsed={isRepetition}>
        <ActionFacts {...event} />
        {event.facts && hasTerms(event) && event.factSources.length > 0 && (
          <Text variant="caption" color="muted">{t`Tap a figure to see its line of the filing`}</Text>
        )}
      </CollapsedSection>
      {event.otherActions.map((action) => (
        <Fragment key={action.topic}>
          <OtherActionTitle action={action} />
          <ActionFacts {...action} />
        </Fragment>
      ))}
    </FactSources>
  );
}

/** A picture would present as settled the figures and dates that no longer hold. */
function hasTerms({ stage }: Pick<FactsEvent, 'stage'>): boolean {
  return stage !== 'denial' && !isWithdrawn(stage);
}

function ActionFacts({ action, stage, facts }: Pick<FactsEvent, 'action' | 'stage' | 'facts'>): ReactNode {
  if (!hasTerms({ stage })) return null;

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
