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
  NON_RESULTS_CUES,
  PRICE_FORECAST_PATTERNS,
  RESULTS_LEAD_PATTERNS,
  SHARE_OPINION_PATTERN,
  SPECULATION_PATTERN,
  TIP_PATTERNS,
  WEAK_COMPANY_PATTERNS,
} from './topic-patterns';

/** The topics that a lead can supply for a vague headline. Leads mention profits too often in passing. */
const LEAD_TOPICS: readonly Topic[] = ['dividend', 'capital', 'deal', 'halt'];
const OTHER_SUBJECT_CUES: readonly Cue[] = [
  'nonEquity',
  'treasuryShares',
  'appointment',
  'ipoProgram',
  'otherFigure',
  'notCapital',
  'fairValue',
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

/** True for a quotation or a single figure from a results report, which only the lead identifies as such. */
function hasResultsLead({ headline, lead, opening }: Article): boolean {
  if (hasAnyCue(headline, NON_RESULTS_CUES)) return false;
  if (hasAnyCue(headline, ['change', 'report', 'profit', 'revenue', 'balance', 'period']))
    return matchesAnyPattern(lead, RESULTS_LEAD_PATTERNS);
  const isExcerpt = hasAnyCue(headline, ['figure', 'assembly']) || headline.text.includes(':');
  return isExcerpt && matchesAnyPattern(opening, RESULTS_LEAD_PATTERNS);
}

function findCompanyTopic(passage: Passage): Topic | undefined {
  const topics = COMPANY_PATTERNS.filter((pattern) => matchesPattern(passage, pattern))
    .sort((first, second) => findCueIndex(passage, [first.cue]) - findCueIndex(passage, [second.cue]))
    .map(({ topic }) => topic);
  // An assembly adopts results that are weeks old, so what else it decides is the news.
  const isAssemblyNews = hasAnyCue(passage, ['assembly', 'shareholders']);
  return (isAssemblyNews ? topics.find((topic) => topic !== 'results') : undefined) ?? topics[0];
}

function classifyCompanyItem(article: Article, isForeign: boolean): Topic {
  const { headline, opening } = article;
  if (matchesPattern(headline, SPECULATION_PATTERN)) return 'company';
  const headlineTopic = findCompanyTopic(headline);
  if (headlineTopic) return headlineTopic;
  if (!isForeign && matchesAnyPattern(headline, IPO_PATTERNS)) return 'ipo';
  if (headline.cues.has('sessionSummary')) return 'market';
  const weakPattern = WEAK_COMPANY_PATTERNS.find((pattern) => matchesPattern(headline, pattern));
  if (weakPattern) return weakPattern.topic;
  const openingTopic = findCompanyTopic(opening);
  const isVague = !hasAnyCue(headline, OTHER_SUBJECT_CUES);
  if (isVague && openingTopic && LEAD_TOPICS.includes(openingTopic)) return openingTopic;
  return hasResultsLead(article) ? 'results' : 'company';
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
  if (isTip(headline) || (hasCompany && matchesPattern(headline, SHARE_OPINION_PATTERN))) return 'tip';
  return hasCompany ? classifyCompanyItem(article, isForeign) : classifyDomesticItem(article);
}

export function classifyTopic(article: Article, hasCompany: boolean): Topic {
  const topic = classifySubject(article, hasCompany);
  // Analysts' notes often run under a neutral headline. An outlook is normal in the lead of a material
  // report or of a session's wrap, so there only a recommendation counts.
  const isWrap = topic === 'market' && article.lead.cues.has('pastSession');
  if ((topic === 'company' || topic === 'market') && !isWrap) return isTip(article.lead) ? 'tip' : topic;
  return topic !== 'off_topic' && article.lead.cues.has('advice') ? 'tip' : topic;
}
