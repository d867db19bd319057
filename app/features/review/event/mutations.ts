import { graphql } from '../../../api/graphql';
import { ReviewEventFragment } from './review-event';

export const ApproveEventMutation = graphql(
  `
    mutation ApproveEvent($event: EventVersionInput!, $lastReportId: ID, $confirmsFigures: Boolean!) {
      approveEvent(event: $event, lastReportId: $lastReportId, confirmsFigures: $confirmsFigures) {
        ...ReviewEvent
      }
    }
  `,
  [ReviewEventFragment],
);

export const EditEventTextMutation = graphql(
  `
    mutation EditEventText($event: EventVersionInput!, $text: EventTextInput) {
      editEventText(event: $event, text: $text) {
        ...ReviewEvent
      }
    }
  `,
  [ReviewEventFragment],
);

export const SetEventImportanceMutation = graphql(
  `
    mutation SetEventImportance($event: EventVersionInput!, $importance: Int) {
      setEventImportance(event: $event, importance: $importance) {
        ...ReviewEvent
      }
    }
  `,
  [ReviewEventFragment],
);

export const SetEventCompaniesMutation = graphql(
  `
    mutation SetEventCompanies($event: EventVersionInput!, $companyIds: [ID!]) {
      setEventCompanies(event: $event, companyIds: $companyIds) {
        ...ReviewEvent
      }
    }
  `,
  [ReviewEventFragment],
);

export const SetEventHiddenMutation = graphql(
  `
    mutation SetEventHidden($event: EventVersionInput!, $isHidden: Boolean!) {
      setEventHidden(event: $event, isHidden: $isHidden) {
        ...ReviewEvent
      }
    }
  `,
  [ReviewEventFragment],
);

export const MergeEventMutation = graphql(
  `
    mutation MergeEvent($event: EventVersionInput!, $target: EventVersionInput!) {
      mergeEvent(event: $event, target: $target) {
        ...ReviewEvent
      }
    }
  `,
  [ReviewEventFragment],
);

export const SplitSourceMutation = graphql(
  `
    mutation SplitSource($event: EventVersionInput!, $sourceId: ID!) {
      splitSource(event: $event, sourceId: $sourceId) {
        ...ReviewEvent
      }
    }
  `,
  [ReviewEventFragment],
);
