import { compileVocabulary } from '@egx/rules/phrases';
import type { RateFacts } from '../../model/facts';
import { findCueAfter, findCueBefore, listCueValues } from '../../text/cues';
import type { ItemText } from '../../text/item-text';
import { findNumbers, roundFigure, type NumberMention } from '../../text/numbers';
import { findPercentages } from '../../text/percentages';
import { sliceSentence, type Sentence } from '../../text/sentences';

type Decision = NonNullable<RateFacts['decision']>;

const BASIS_POINTS_PER_PERCENT = 100;
/** A larger figure after "rates" is a level, not a change. */
const MAX_CHANGE_PERCENT = 7;
/** Allows for the bank's full name between the verb and "rates". */
const MAX_VERB_GAP = 10;

const DECISIONS = compileVocabulary({
  raised: [
    'رفع|يرفع|ترفع|رفعت|زيادة',
    'raise|raises|raised|hike|hikes|hiked|increase|increases|increased|lifts',
  ],
  cut: ['خفض|يخفض|تخفض|خفضت|تخفيض', 'cut|cuts|lower|lowers|lowered|reduce|reduces|reduced|slashes|trims'],
  unchanged: [
    'تثبيت|يثبت|تثبت|ثبت|ثبتت|إبقاء|يبقي|تبقي|أبقى|أبقت|دون-تغيير',
    'keep|keeps|kept|hold|holds|leave|leaves|left|maintain|maintains|maintained|unchanged|steady',
  ],
});
const RATE_WORDS = compileVocabulary({
  rate: [
    'الفائدة',
    'سعر|سعري|أسعار عائد',
    'interest|policy|key|deposit|lending|overnight rate cut|hike|hold|',
    'rates|rate-cut|rate-hike|rate-hold',
  ],
  other: ['inflation|exchange|growth|unemployment|tax rates'],
});
/** The rate of one of these is not a policy rate. */
const PRODUCTS = compileVocabulary({ product: ['مبادرة|شهادات|عطاء', 'initiative|certificates|auction'] });
/** What follows these is background: an earlier or expected decision, a running total or a reason. */
const BACKGROUND_CUES = compileVocabulary({
  background: [
    'بعد|عقب|رغم|منذ|توقعات|إجمالي|تضخم',
    'after|following|despite|since|expectations|cumulative|total|inflation',
  ],
  other: ['يخالف|تخالف|يواجه|يحارب|يكبح التوقعات|التضخم'],
});
/** A publication with one of these in its title reviews decisions that were announced before. */
const REVIEWS = compileVocabulary({ review: ['تقرير|محضر|نشرة', 'report|minutes|bulletin'] });
const RECOLLECTIONS = compileVocabulary({
  recollection: ['وكان|وكانت', 'اجتماع السابق|الماضي|الأخير', 'had', 'previous|last meeting'],
  other: ['اجتماع الأخير لعام|للعام|هذا-العام', 'its last meeting of'],
});
/** These, or a percentage, tell a decision from a remark on rates. */
const RESOLUTIONS = compileVocabulary({
  resolution: ['قرر|قررت|تقرر|يقرر|نقطة|دون-تغيير', 'decided|decides|voted|bps|point|points|unchanged'],
});
const RATE_NAMES = compileVocabulary({
  depositRatePercent: ['إيداع', 'deposit|deposits'],
  lendingRatePercent: ['إقراض', 'lending'],
  other: ['العملية الرئيسية', 'الائتمان والخصم', 'تضخم|احتياطي', 'main-operation|discount|inflation|reserve'],
});
const FIGURE_ROLES = compileVocabulary({
  change: ['بنسبة|بواقع|بمقدار|ب|فائدة', 'by|rates'],
  level: ['إلى|عند|لتصبح|ليصبح|مستوى', 'to|at'],
  previous: ['من|مقابل', 'from'],
});
const POINT_UNITS = compileVocabulary({
  basis: ['نقطة|نقاط أساس|', 'basis point|points', 'bps|bp'],
  percentage: ['نقطة|نقاط مئوية', 'percentage point|points'],
});

export function readRateFacts({ sentences }: ItemText): RateFacts {
  const statements = sentences.flatMap(findStatements);
  const decision = statements[0]?.decision;
  const changes = statements
    .filter((statement) => statement.decision === decision)
    .map(({ clause }) => findChange(clause));
  const levels = sentences.map(findLevels);
  const depositRatePercent = levels.find((level) => level.depositRatePercent)?.depositRatePercent;
  const lendingRatePercent = levels.find((level) => level.lendingRatePercent)?.lendingRatePercent;
  const isInverted = (depositRatePercent ?? 0) >= (lendingRatePercent ?? Infinity);
  return {
    decision,
    changeBasisPoints: decision === 'unchanged' ? undefined : changes.find(Boolean),
    ...(!isInverted && { depositRatePercent, lendingRatePercent }),
  };
}

/** True when an official item announces a decision, and does not only recall or discuss one. */
export function hasRateDecision({ title, sentences }: ItemText): boolean {
  const candidates = listCueValues(REVIEWS, title).length > 0 ? title : sentences;
  return candidates
    .flatMap((sentence) => findStatements(removeRecollection(sentence)))
    .some(
      ({ clause }) => RESOLUTIONS.findAll(clause.tokens).length > 0 || findPercentages(clause).length > 0,
    );
}

function removeRecollection(sentence: Sentence): Sentence {
  const cue = RECOLLECTIONS.findLongest(sentence.tokens).find(({ value }) => value === 'recollection');
  return cue ? sliceSentence(sentence, 0, cue.start) : sentence;
}

function findStatements(sentence: Sentence): { decision: Decision; clause: Sentence }[] {
  const rateWords = RATE_WORDS.findLongest(sentence.tokens).filter(({ value }) => value === 'rate');
  if (rateWords.length === 0 || PRODUCTS.findAll(sentence.tokens).length > 0) return [];
  const backgroundCues = BACKGROUND_CUES.findLongest(sentence.tokens).filter(
    ({ value }) => value === 'background',
  );
  const verbs = DECISIONS.findLongest(sentence.tokens).filter(
    (candidate) =>
      !findCueBefore(backgroundCues, candidate, 2) &&
      rateWords.some(({ start }) => Math.abs(start - candidate.end) <= MAX_VERB_GAP),
  );
  const [firstVerb] = verbs;
  if (!firstVerb) return [];
  // In "يخفض الاحتياطي ويثبت الفائدة", the rate is the object of the last verb before it.
  const objectEnd = rateWords.find(({ end }) => end > firstVerb.start)?.end ?? 0;
  const verb = verbs.findLast(({ start }) => start < objectEnd) ?? firstVerb;
  return [
    { decision: verb.value, clause: sliceSentence(sentence, 0, findCueAfter(backgroundCues, verb)?.start) },
  ];
}

function findChange(clause: Sentence): number | undefined {
  const units = POINT_UNITS.findLongest(clause.tokens);
  const points = findNumbers(clause).find((number) => findCueAfter(units, number, 0));
  if (points && findCueAfter(units, points, 0)?.value === 'basis') return points.value;
  const percent = points ?? findFigures(clause).find(({ role }) => role === 'change');
  return percent && roundFigure(percent.value * BASIS_POINTS_PER_PERCENT);
}

/** Pairs names and levels by order, since statements list the names and then the levels "respectively". */
function findLevels(sentence: Sentence): RateFacts {
  const levels = findFigures(sentence).filter(({ role }) => role === 'level');
  const names = RATE_NAMES.findLongest(sentence.tokens);
  if (levels.length < Math.min(names.length, 2)) return {};
  return Object.fromEntries(names.map(({ value }, index) => [value, levels[index]?.value]));
}

function findFigures(sentence: Sentence): (NumberMention & { role: string })[] {
  const roles = FIGURE_ROLES.findLongest(sentence.tokens);
  return findPercentages(sentence).map((percentage) => {
    const role = findCueBefore(roles, percentage, 0)?.value ?? 'level';
    return {
      ...percentage,
      role: role === 'change' && percentage.value > MAX_CHANGE_PERCENT ? 'level' : role,
    };
  });
}
