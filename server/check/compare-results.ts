import { formatCount, formatPercent } from '@egx/rules/format';
import type { Localized } from '@egx/rules/language';
import { compareProfit, getMonthCount, type ProfitChange } from '@egx/rules/results';
import { compact } from 'es-toolkit';
import type { ResultsFigures } from '../model/facts';
import { getTokens, type MessageTerm } from './annotate';
import { findTerm, type Claim } from './claims';
import { isFigure } from './compare-figures';
import { localize, type Difference } from './difference';

const OUTCOMES: Record<ProfitChange['kind'] | 'profit' | 'loss', Localized> = {
  profit: { ar: 'ربح', en: 'A profit' },
  loss: { ar: 'خسارة', en: 'A loss' },
  profit_rose: { ar: 'ارتفاع الربح', en: 'Profit rose' },
  profit_fell: { ar: 'تراجع الربح', en: 'Profit fell' },
  loss_widened: { ar: 'زيادة الخسارة', en: 'Loss widened' },
  loss_narrowed: { ar: 'تراجع الخسارة', en: 'Loss narrowed' },
  turned_to_profit: { ar: 'تحول إلى الربح', en: 'Turned to profit' },
  turned_to_loss: { ar: 'تحول إلى الخسارة', en: 'Turned to loss' },
  unchanged: { ar: 'دون تغيير', en: 'Unchanged' },
};
const DIRECTION_CONCEPTS: MessageTerm['concept'][] = ['up', 'down', 'doubled', 'landed', 'swing'];
/** The growth that people call a doubling. */
const MIN_DOUBLING_PERCENT = 95;

/** Compares the period, basis, sign and direction of a claim about results. */
export function compareResults(claim: Claim, figures: ResultsFigures): Difference[] {
  const basis = findTerm(claim, 'consolidated', 'standalone');
  return compact([
    comparePeriod(claim, figures),
    basis && basis.concept !== (figures.basis ?? 'standalone') && { kind: 'wording' as const, term: basis },
    compareSign(claim, figures),
    ...claim.terms
      .filter(({ concept }) => DIRECTION_CONCEPTS.includes(concept))
      .map((term) => compareDirection(claim, term, figures)),
  ]);
}

function comparePeriod(claim: Claim, { period }: ResultsFigures): Difference | undefined {
  const term = findTerm(claim, 'period');
  if (!term?.period) return undefined;
  const monthCount = getMonthCount(period);
  const hasSameEnd = term.period.end !== undefined && term.period.end === period?.end;
  // A filing of three months is a first quarter, whichever month the company's year starts in.
  const isOtherQuarter =
    monthCount === 3 && !hasSameEnd && !/اول|first|1|شه|month|m$/.test(getTokens(term).join(' '));
  if (term.period.monthCount === monthCount && !isOtherQuarter) return undefined;
  // "Third-quarter results" names the nine-month filing, but that filing's figures are not the quarter's.
  const hasMeasure = claim.terms.some(isFigure) || findTerm(claim, 'up', 'down', 'doubled', 'swing', 'loss');
  if (hasSameEnd && !hasMeasure) return undefined;
  const published =
    monthCount && !isOtherQuarter
      ? localize((language) => formatCount(monthCount, 'month', language))
      : undefined;
  return { kind: 'period', term, published };
}

/** In "من خسارة لربح" and "ربح مقابل خسارة", the word after the cue is the prior period's. */
function findOutcome({ terms }: Claim): MessageTerm | undefined {
  return terms.find(
    ({ concept }, index) =>
      ['profit', 'loss'].includes(concept) &&
      !['from', 'comparison'].includes(terms[index - 1]?.concept ?? ''),
  );
}

function compareSign(claim: Claim, { netProfit }: ResultsFigures): Difference | undefined {
  // "أرباح الشركة طلعت خسارة" claims a loss.
  const term =
    findOutcome({ ...claim, terms: claim.terms.filter(({ concept }) => concept !== 'profit') }) ??
    findOutcome(claim) ??
    (findTerm(claim, 'revenue') ? undefined : findTerm(claim, 'AMOUNT'));
  const asksForResults = claim.isQuestion && term?.concept === 'profit' && !claim.terms.some(isFigure);
  if (!term || asksForResults) return undefined;
  const claimed = OUTCOMES[term.concept === 'loss' ? 'loss' : 'profit'];
  const published = netProfit === undefined ? undefined : OUTCOMES[netProfit < 0 ? 'loss' : 'profit'];
  return claimed === published ? undefined : { kind: 'outcome', term, claimed, published };
}

function compareDirection(claim: Claim, term: MessageTerm, figures: ResultsFigures): Difference | undefined {
  const earlierTerms = claim.terms.slice(0, claim.terms.indexOf(term)).toReversed();
  const measure = findTerm(
    { terms: [...earlierTerms, ...claim.terms] },
    'profit',
    'loss',
    'revenue',
    'results',
  );
  if (term.concept === 'landed' && measure?.concept === 'results') return undefined;
  if (measure?.concept === 'revenue') return { kind: 'outcome', term };

  const change = compareProfit(figures);
  const claimedKind = getClaimedChange(
    term,
    (term.concept === 'swing' ? findOutcome(claim) : measure)?.concept === 'loss',
  );
  const isLargeEnough = term.concept !== 'doubled' || (change?.percent ?? 0) >= MIN_DOUBLING_PERCENT;
  if (change ? change.kind === claimedKind && isLargeEnough : figures.direction === term.concept)
    return undefined;
  const percent = change?.percent ? ` ${formatPercent(change.percent)}` : '';
  return {
    kind: 'outcome',
    term,
    claimed: term.concept === 'doubled' ? undefined : OUTCOMES[claimedKind],
    published: change ? localize((language) => OUTCOMES[change.kind][language] + percent) : undefined,
  };
}

function getClaimedChange({ concept }: MessageTerm, isLoss: boolean): ProfitChange['kind'] {
  if (concept === 'swing') return isLoss ? 'turned_to_loss' : 'turned_to_profit';
  if (concept === 'up' || concept === 'doubled') return isLoss ? 'loss_widened' : 'profit_rose';
  return isLoss ? 'loss_narrowed' : 'profit_fell';
}
