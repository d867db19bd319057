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

export const CorrectEventMutation = graphql(
  `
    mutation CorrectEvent($event: EventVersionInput!, $correction: CorrectionInput) {
      correctEvent(event: $event, correction: $correction) {
        ...ReviewEvent
      }
    }
  `,
  [ReviewEventFragment],
);

export const UndoEventActionMutation = graphql(
  `
    mutation UndoEventAction($event: EventVersionInput!) {
      undoEventAction(event: $event) {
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
