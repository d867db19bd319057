import type { Topic } from '@egx/rules/events';
import {
  findCueIndex,
  hasAnyCue,
  matchesPattern,
  type Article,
  type Cue,
  type CuePattern,
  type Passage,
} from './cues';
import { isForeignItem } from './location';
import { isRateDecision } from './rate-decision';
import {
  COMPANY_PATTERNS,
  CONSUMER_PATTERNS,
  DOMESTIC_PATTERNS,
  IPO_PATTERNS,
  PRICE_FORECAST_PATTERNS,
  RESULTS_DETAIL_PATTERNS,
  RESULTS_LEAD_PATTERNS,
  TIP_PATTERNS,
} from './topic-patterns';

/** The topics that a lead can supply for a vague headline. Leads mention profits too often in passing. */
const LEAD_TOPICS: readonly Topic[] = ['dividend', 'capital', 'deal', 'halt'];
const NON_RESULTS_CUES: readonly Cue[] = [
  'guidance',
  'projectedFigure',
  'futurePeriod',
  'announcedDate',
  'share',
];
const EGYPTIAN_OFFERING_CUES: readonly Cue[] = ['egypt', 'government', 'exchange', 'localOffering'];

function matchesAnyPattern(passage: Passage, patterns: readonly CuePattern[]): boolean {
  return patterns.some((pattern) => matchesPattern(passage, pattern));
}

function isTip(passage: Passage): boolean {
  return (
    matchesAnyPattern(passage, TIP_PATTERNS) ||
    (hasAnyCue(passage, ['share', 'index', 'exchange']) &&
      matchesAnyPattern(passage, PRICE_FORECAST_PATTERNS))
  );
}

/** True for a headline on one line of the results, such as deposits or subscribers. */
function isResultsDetail({ headline, lead }: Article): boolean {
  if (hasAnyCue(headline, NON_RESULTS_CUES)) return false;
  const hasFigure = headline.tokens.includes('num');
  if (hasFigure && matchesAnyPattern(headline, RESULTS_DETAIL_PATTERNS)) return true;
  const isReport = hasAnyCue(headline, ['change', 'report', 'revenue', 'balance']);
  return isReport && matchesAnyPattern(lead, RESULTS_LEAD_PATTERNS);
}

function findCompanyTopic(passage: Passage): Topic | undefined {
  const [earliest] = COMPANY_PATTERNS.filter((pattern) => matchesPattern(passage, pattern)).sort(
    (first, second) => findCueIndex(passage, [first.cue]) - findCueIndex(passage, [second.cue]),
  );
  return earliest?.topic;
}

function classifyCompanyItem(article: Article, isForeign: boolean): Topic {
  const { headline, opening } = article;
  const headlineTopic = findCompanyTopic(headline);
  if (headlineTopic) return headlineTopic;
  if (!isForeign && matchesAnyPattern(headline, IPO_PATTERNS)) return 'ipo';
  if (headline.cues.has('sessionSummary')) return 'market';
  if (isResultsDetail(article)) return 'results';
  const openingTopic = findCompanyTopic(opening);
  return openingTopic && LEAD_TOPICS.includes(openingTopic) ? openingTopic : 'company';
}

function classifyDomesticItem({ headline, lead }: Article): Topic {
  // Headlines on a well-known foreign company's offering name no country either.
  const isEgyptian = hasAnyCue(headline, EGYPTIAN_OFFERING_CUES) || lead.cues.has('egypt');
  if (isEgyptian && matchesAnyPattern(headline, IPO_PATTERNS)) return 'ipo';
  return DOMESTIC_PATTERNS.find((pattern) => matchesPattern(headline, pattern))?.topic ?? 'off_topic';
}

function classifySubject(article: Article, hasCompany: boolean): Topic {
  const { headline, lead } = article;
  const isForeign = isForeignItem(headline, lead);
  if (!isForeign && isRateDecision(headline)) return 'rate';
  if (matchesAnyPattern(headline, CONSUMER_PATTERNS) || (isForeign && !hasCompany)) return 'off_topic';
  if (isTip(headline)) return 'tip';
  return hasCompany ? classifyCompanyItem(article, isForeign) : classifyDomesticItem(article);
}

export function classifyTopic(article: Article, hasCompany: boolean): Topic {
  const topic = classifySubject(article, hasCompany);
  // Analysts' notes often run under a neutral headline. A fair value or an outlook is normal in the
  // lead of a material report, so there only a recommendation counts.
  if (topic === 'company' || topic === 'market') return isTip(article.lead) ? 'tip' : topic;
  return topic !== 'off_topic' && article.lead.cues.has('advice') ? 'tip' : topic;
}
