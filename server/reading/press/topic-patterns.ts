import type { Topic } from '@egx/rules/events';
import type { Cue, CuePattern } from './cues';

export interface TopicPattern extends CuePattern {
  topic: Topic;
}

const CORPORATE_ACTION_CUES: readonly Cue[] = [
  'ipo',
  'localOffering',
  'stake',
  'dividend',
  'distribution',
  'capitalChange',
  'acquisition',
  'halt',
  'listing',
];

/** A tip whatever the subject. */
export const TIP_PATTERNS: readonly CuePattern[] = [
  { cue: 'advice' },
  // A company commissions a fair value before a deal or a delisting.
  { cue: 'fairValue', without: ['appraisal', 'approved', 'halt', 'acquisition', 'ipo', 'localOffering'] },
  { cue: 'researchHouse', withAny: ['fairValue', 'valuationTerm', 'preference'] },
  { cue: 'preference', withAny: ['share', 'issuer'] },
  { cue: 'ratingChange', withAny: ['stockRating', 'share'] },
  {
    cue: 'valuation',
    withAny: ['stockRating', 'sharePrice'],
    without: ['sum', 'profit', ...CORPORATE_ACTION_CUES],
  },
  { cue: 'technicalAnalysis' },
];

/** Whatever a research house says of a company's share in a headline is a view of its price. */
export const SHARE_OPINION_PATTERN: CuePattern = {
  cue: 'researchHouse',
  and: 'share',
  without: CORPORATE_ACTION_CUES,
  notAfter: ['share'],
};

/** A tip when the subject is a share, an index or the exchange. */
export const PRICE_FORECAST_PATTERNS: readonly CuePattern[] = [
  { cue: 'chartTerm', without: ['listing'] },
  { cue: 'forecast', withAny: ['priceMove'] },
];

/** Off topic even when a listed company is named. */
export const CONSUMER_PATTERNS: readonly CuePattern[] = [
  {
    cue: 'priceList',
    without: ['profit', 'revenue', 'statedFigure', 'macro'],
    notAfter: ['exchange', 'share'],
  },
  { cue: 'savingsOffer', without: ['exchange', 'share'] },
  { cue: 'lifestyle', without: ['exchange', 'share', 'profit', 'ipo', 'dividend', 'acquisition', 'macro'] },
];

const DEAL_STAGES: readonly Cue[] = [
  'intended',
  'proposed',
  'approved',
  'completed',
  'postponed',
  'cancelled',
];
const OTHER_DISTRIBUTIONS: readonly Cue[] = ['bond', 'capitalChange', 'treasuryShares', 'acquisition'];

const ENTITLEMENT_CUES: readonly Cue[] = ['dividend', 'distribution', 'cashDistribution', 'capitalChange'];

/** A question, a forecast or a demand, which composed text would state as the company's decision. */
export const SPECULATION_PATTERN: CuePattern = {
  cue: 'speculation',
  withAny: ENTITLEMENT_CUES,
  without: ['approved', 'proposed', 'declared'],
  notAfter: [...ENTITLEMENT_CUES, 'profit', 'earns'],
};

/** For an item about a listed company. The pattern whose cue comes first in the headline wins. */
export const COMPANY_PATTERNS: readonly TopicPattern[] = [
  { topic: 'assembly', cue: 'assembly', withAny: ['assemblyCall'], without: ['assemblyResolution'] },
  { topic: 'halt', cue: 'halt', without: ['bond', 'priceLimitPause'] },
  { topic: 'capital', cue: 'capitalChange' },
  { topic: 'debt', cue: 'bond', withAny: ['dividend', 'halt', 'client'] },
  { topic: 'dividend', cue: 'dividend', without: ['bond'], notAfter: ['researchHouse'] },
  {
    topic: 'dividend',
    cue: 'distribution',
    withAny: ['dividendTerms'],
    without: OTHER_DISTRIBUTIONS,
  },
  { topic: 'dividend', cue: 'cashDistribution', without: OTHER_DISTRIBUTIONS },
  {
    topic: 'deal',
    cue: 'acquisition',
    without: ['nonEquity', 'treasuryShares', 'adviser', 'flotation'],
    notAfter: ['ipo', 'localOffering'],
  },
  {
    topic: 'deal',
    cue: 'stake',
    withAny: ['trade', 'resize'],
    without: ['nonEquity', 'treasuryShares', 'ipo', 'localOffering', 'offering', 'flotation', 'profit'],
  },
  {
    topic: 'results',
    cue: 'profit',
    withAny: ['period', 'change', 'report', 'statements'],
    without: ['futurePeriod'],
    notAfter: ['guidance', 'otherFigure'],
  },
  {
    topic: 'results',
    cue: 'revenue',
    withAny: ['period', 'report'],
    without: ['futurePeriod', 'otherFigure'],
    notAfter: ['guidance'],
  },
  {
    topic: 'results',
    cue: 'statedFigure',
    without: ['projectedFigure', 'futurePeriod', 'otherFigure'],
    notAfter: ['guidance'],
  },
  // A result, and then a target: "تحقق أرباحًا قياسية وتستهدف مضاعفتها العام المقبل".
  {
    topic: 'results',
    cue: 'report',
    and: 'guidance',
    withAny: ['profit', 'statedFigure'],
    notAfter: ['guidance', 'futurePeriod', 'share'],
  },
  { topic: 'results', cue: 'earns', notAfter: ['share'] },
  {
    topic: 'results',
    cue: 'statements',
    without: ['upcoming', 'announcedDate'],
    notAfter: ['guidance', 'postponed'],
  },
];

/** A headline with one of these is about results only when a pattern above says so. */
export const NON_RESULTS_CUES: readonly Cue[] = [
  'guidance',
  'projectedFigure',
  'futurePeriod',
  'announcedDate',
  'share',
  'activity',
  'otherFigure',
  'appointment',
];

const NON_DEAL_CUES: readonly Cue[] = [
  'nonEquity',
  'treasuryShares',
  'bond',
  'activity',
  'profit',
  'revenue',
  'balance',
];

/** For a headline that no pattern above matches: a topic's noun with little support. The first match wins. */
export const WEAK_COMPANY_PATTERNS: readonly TopicPattern[] = [
  { topic: 'dividend', cue: 'shareholders', and: 'dividendTerms', without: ['statements', 'trade'] },
  { topic: 'ipo', cue: 'offering', without: ['activity', 'adviser', 'foreign', 'profit', 'revenue'] },
  { topic: 'results', cue: 'profit', and: 'figure', without: NON_RESULTS_CUES },
  {
    topic: 'capital',
    cue: 'capital',
    withAny: ['resize', 'change'],
    without: ['share', 'activity', 'profit'],
  },
  { topic: 'deal', cue: 'stake', withAny: [...DEAL_STAGES, 'change'], without: NON_DEAL_CUES },
  { topic: 'deal', cue: 'transaction', withAny: DEAL_STAGES, without: [...NON_DEAL_CUES, 'share'] },
  { topic: 'deal', cue: 'trade', and: 'subsidiary', without: NON_DEAL_CUES, notAfter: ['subsidiary'] },
  { topic: 'results', cue: 'period', and: 'balance', without: NON_RESULTS_CUES },
  { topic: 'results', cue: 'period', and: 'sum', withAny: ['report'], without: NON_RESULTS_CUES },
  {
    topic: 'results',
    cue: 'interimPeriod',
    withAny: ['change', 'report'],
    without: [...NON_RESULTS_CUES, 'intended'],
  },
  { topic: 'results', cue: 'revenue', and: 'figure', withAny: ['change'], without: NON_RESULTS_CUES },
  { topic: 'results', cue: 'balance', and: 'sum', withAny: ['change', 'report'], without: NON_RESULTS_CUES },
];

/** A lead that draws on a results report. */
export const RESULTS_LEAD_PATTERNS: readonly CuePattern[] = [
  { cue: 'statements', notAfter: ['guidance'] },
  { cue: 'profit', withAny: ['period'], notAfter: ['guidance'] },
  { cue: 'statedFigure', withAny: ['period'], notAfter: ['guidance'] },
];

const OTHER_OFFERINGS: readonly Cue[] = ['ipoProgram', 'bond', 'bankProduct', 'capitalChange', 'halt'];

/** An offering or a new listing, whose company is usually not listed yet. */
export const IPO_PATTERNS: readonly CuePattern[] = [
  { cue: 'flotation', without: ['ipoProgram', 'bond'] },
  { cue: 'ipo', without: OTHER_OFFERINGS },
  { cue: 'localOffering', without: OTHER_OFFERINGS },
  { cue: 'listing', withAny: ['exchange'], without: [...OTHER_OFFERINGS, 'marketStructure', 'index'] },
];

/** For an item about no listed company and no other country. The first matching pattern wins. */
export const DOMESTIC_PATTERNS: readonly TopicPattern[] = [
  {
    topic: 'debt',
    cue: 'bond',
    withAny: ['egypt', 'government', 'centralBank', 'exchange'],
    notAfter: ['marketStructure', 'international', 'macro'],
  },
  {
    topic: 'halt',
    cue: 'halt',
    and: 'exchange',
    withAny: ['approved'],
    without: ['marketStructure', 'index', 'figure', 'bond'],
  },
  { topic: 'market', cue: 'exchange', notAfter: ['commodity'] },
  { topic: 'market', cue: 'index' },
  { topic: 'market', cue: 'sessionSummary' },
  { topic: 'market', cue: 'share', withAny: ['egypt'] },
  { topic: 'market', cue: 'ipoProgram' },
  { topic: 'market', cue: 'marketStructure', without: ['licensing'] },
  { topic: 'market', cue: 'macro', notAfter: ['commodity'] },
  { topic: 'market', cue: 'macro', withAny: ['egypt'], without: ['priceList'] },
  { topic: 'market', cue: 'treasuryShares' },
  { topic: 'market', cue: 'international', withAny: ['egypt', 'government', 'programReview'] },
  { topic: 'market', cue: 'interestRate', without: ['bankProduct'], notAfter: ['commodity'] },
  {
    topic: 'market',
    cue: 'egyptianCentralBank',
    withAny: ['interestRate', 'rates'],
    notAfter: ['commodity'],
  },
];
