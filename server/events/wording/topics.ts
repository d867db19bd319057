import type { EventSubject } from '../../model/event';
import { composeAssemblyWording } from '../../topics/assembly/wording';
import { composeCapitalWording } from '../../topics/capital/wording';
import { composeDealWording } from '../../topics/deal/wording';
import { composeDividendWording } from '../../topics/dividend/wording';
import { composeHaltWording } from '../../topics/halt/wording';
import { composeIpoWording } from '../../topics/ipo/wording';
import { composeRateWording } from '../../topics/rate/wording';
import { composeResultsWording } from '../../topics/results/wording';
import type { TopicWording } from '../../wording/phrases';

const COMPANY_NEWS_MEANING = {
  ar: 'تلتزم الشركات المقيدة بالإفصاح عن التطورات التي قد تؤثر في نشاطها، لتصل إلى كل المستثمرين في وقت واحد.',
  en: 'Listed companies must disclose developments that may affect their business, so that all investors learn of them at once.',
};
const MARKET_NEWS_MEANING = {
  ar: 'يخص هذا الخبر السوق أو الاقتصاد كله، وليس شركة بعينها.',
  en: 'This concerns the market or the economy as a whole, not one company.',
};

export function composeTopicWording(subject: EventSubject): TopicWording {
  const { topic, facts, stage } = subject.reading;
  // The facts of a denial are the ones that it denies.
  if (stage === 'denial') return { why: [] };
  switch (topic) {
    case 'results':
      return composeResultsWording(facts, subject);
    case 'dividend':
      return composeDividendWording(facts, subject);
    case 'capital':
      return composeCapitalWording(facts, subject);
    case 'deal':
      return composeDealWording(facts, subject);
    case 'halt':
      return composeHaltWording(facts, subject);
    case 'ipo':
      return composeIpoWording(facts, subject);
    case 'assembly':
      return composeAssemblyWording(facts, subject);
    case 'rate':
      return composeRateWording(facts);
    default:
      return { why: [topic === 'market' ? MARKET_NEWS_MEANING : COMPANY_NEWS_MEANING] };
  }
}
