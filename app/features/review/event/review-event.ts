import { graphql, type ResultOf } from '../../../api/graphql';
import { SourceFragment } from '../../event/source-list';
import { EditorActionFragment } from '../history';
import { ReviewCardFragment } from '../review-card';

/** Select `version` only through this fragment, so that the cache never pairs a new version with old text. */
export const VersionedEventFragment = graphql(
  `
    fragment VersionedEvent on Event {
      ...ReviewCard
      summaryAr
      summaryEn
      whyAr
      whyEn
      review {
        version
      }
    }
  `,
  [ReviewCardFragment],
);

export const ReviewEventFragment = graphql(
  `
    fragment ReviewEvent on Event {
      ...VersionedEvent
      latestEventId
      review {
        editedFields
        hasEditedImportance
        hasEditedCompanies
        hasCorrectedFacts
        undoableAction
        actions {
          topic
          stage
          facts {
            name
            value
            sourceValue
          }
        }
        openReports {
          id
          reason
          note
          createdAt
        }
        sourceTexts {
          body
          hasWithheldFigures
          source {
            ...Source
          }
        }
        history {
          ...EditorAction
        }
      }
    }
  `,
  [EditorActionFragment, SourceFragment, VersionedEventFragment],
);

export const ReviewEventQuery = graphql(
  `
    query ReviewEvent($id: ID!) {
      reviewEvent(id: $id) {
        ...ReviewEvent
      }
    }
  `,
  [ReviewEventFragment],
);

export type LoadedEvent = ResultOf<typeof ReviewEventFragment>;
export type ReviewEvent = LoadedEvent & { review: NonNullable<LoadedEvent['review']> };

export interface ReviewEventProps {
  event: ReviewEvent;
  reloadEvent: () => void;
}

export function isReviewEvent(event: LoadedEvent | null | undefined): event is ReviewEvent {
  return Boolean(event?.review);
}

export function getEventVersion({ id, review }: { id: string; review: { version: number } }): {
  id: string;
  version: number;
} {
  return { id, version: review.version };
}

export function hasEdits({ review }: ReviewEvent): boolean {
  return (
    review.editedFields.length > 0 ||
    review.hasEditedImportance ||
    review.hasEditedCompanies ||
    review.hasCorrectedFacts
  );
}
