import { graphql, type ResultOf } from '../../api/graphql';
import { CompanyNameFragment } from '../../components/company/company-name';

export const CheckMessageQuery = graphql(
  `
    query CheckMessage($text: String!) {
      checkMessage(text: $text) {
        verdict
        headlineAr
        headlineEn
        subjectAr
        subjectEn
        checkedAt
        companies {
          ...CompanyName
        }
        highlights {
          start
          end
        }
        differences {
          claimedAr
          claimedEn
          publishedAr
          publishedEn
        }
        event {
          id
          titleAr
          titleEn
        }
        thread {
          id
          titleAr
          titleEn
          reportedTitleAr
          reportedTitleEn
          topic
          standing
          rankedAt
        }
      }
    }
  `,
  [CompanyNameFragment],
);

export type MessageCheck = ResultOf<typeof CheckMessageQuery>['checkMessage'];
