import { graphql, type ResultOf } from '../../api/graphql';
import { EventCardFragment } from '../../components/event/event-card';
import { AdFragment } from '../ads/ad';

export const FeedQuery = graphql(
  `
    query Feed(
      $minImportance: Int!
      $companyIds: [ID!]
      $ownedCompanyIds: [ID!]
      $topic: Topic
      $omitsPaperwork: Boolean
      $after: String
    ) {
      filingsBehindSince
      ads {
        ...Ad
      }
      feed(
        minImportance: $minImportance
        companyIds: $companyIds
        ownedCompanyIds: $ownedCompanyIds
        topic: $topic
        omitsPaperwork: $omitsPaperwork
        after: $after
      ) {
        events {
          day
          ...EventCard
        }
        nextCursor
      }
    }
  `,
  [AdFragment, EventCardFragment],
);

export type FeedEvent = ResultOf<typeof FeedQuery>['feed']['events'][number];
