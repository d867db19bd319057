import type { FilingKind, Stage } from '@egx/rules/events';
import { addDays, type IsoDate } from '@egx/rules/market-time';
import { range, uniq } from 'es-toolkit';
import type { NoticeFacts } from '../../model/facts';
import type { Action } from '../../model/reading';
import { findFigure, getNumber, listFigures } from '../../text/figures';
import { localizeText, locateSpan } from '../../text/sentences';
import type { AnnotatedSentence } from '../../text/terms';
import { findAssemblyType } from '../assembly/read';
import {
  assertsAny,
  createFigureFinder,
  isTermOf,
  listAsserted,
  mentionsAny,
  type AnnotatedText,
} from '../lexicon';
import { createAction } from '../read-facts';
import { checkDate } from '../schedule';
import { ASSEMBLY_CONCEPTS } from '../stage';
import { statesNoMaterialNews } from './kinds';

type NoticeTopic = 'company' | 'routine' | 'market';
type Figures = ReturnType<typeof findFigures>;

const SUBSTANTIVE_KINDS: (FilingKind | undefined)[] = [
  'press_response',
  'lawsuit',
  'contract',
  'budget',
  'treasury_shares',
];
/** These are routine unless their text names a matter of substance. */
const OPEN_KINDS: (FilingKind | undefined)[] = [
  'board_decisions',
  'assembly_decisions',
  'minutes',
  'management_change',
  'regulator_statement',
  'statement',
];
const PAST_DAYS = { min: -365, max: 0 };
const COMING_DAYS = { min: -1, max: 60 };
const MAX_HOLIDAY_LENGTH = 10;
const MAX_SUBJECT_LENGTH = 110;
const MARKET_SUFFIX = /\((?:سوق الشركات|بورصة النيل|SMEs|Nilex).{0,40}$/i;
const QUOTATION = /["“«]([^"“”«»\n]{15,160})["”»](?![^"“”«»\n]{0,60}["“”«»]|[^"“”«»\n]*[”»])/;

const findFigures = createFigureFinder({
  other: ['reopening|insteadOf ~~5 [DATE]'],
  fine: ['fine ~3 [PRICE|AMOUNT]', '[PRICE|AMOUNT] fine'],
  article: ['article [NUMBER]', 'article NUMBER and? [NUMBER]'],
  pastMeeting: [`board|${ASSEMBLY_CONCEPTS.join('|')} ~4 held [DATE]`],
  comingMeeting: ['call ~5 [DATE]'],
  session: ['treasury ~3 session word? [DATE]', 'treasury [DATE] word? session'],
  rangeStart: ['from|starting [DATE] to|until DATE'],
  day: ['holiday|decided ~~20 [DATE]'],
});

/** A company's filing without an action is `company` news when its text has substance. */
export function findCompanyTopic([text]: AnnotatedText[], kind: FilingKind | undefined): NoticeTopic {
  if (SUBSTANTIVE_KINDS.includes(kind)) return 'company';
  if (!text || !OPEN_KINDS.includes(kind)) return 'routine';
  const isStatement = kind === 'statement' || kind === 'regulator_statement';
  const hasOwnWords = text.sentences.some(({ terms }) =>
    terms.some(({ concept, context }) => concept === 'word' && context !== 'past'),
  );
  const isFormality = mentionsAny(
    text.sentences,
    'disclosureReport',
    'board',
    'deadline',
    ...ASSEMBLY_CONCEPTS,
  );
  const isAffiliateAction =
    mentionsAny(text.sentences, 'affiliate', 'namedAffiliate') &&
    mentionsAny(text.sentences, 'increase', 'dividend', 'acquisition', 'stakeSale', 'merger', 'AMOUNT');
  return isAffiliateAction ||
    assertsAny(text.sentences, 'business', 'appointment', 'property') ||
    (isStatement && hasOwnWords && !isFormality)
    ? 'company'
    : 'routine';
}

export function findMarketTopic(texts: AnnotatedText[]): NoticeTopic {
  const titles = texts.flatMap(({ title }) => title);
  if (assertsAny(titles, 'holderTrade', 'periodicForm')) return 'routine';
  const sentences = assertsAny(titles, 'board') ? titles : texts.flatMap((text) => text.sentences);
  return mentionsAny(sentences, 'market', 'regulation', 'regulator', 'holiday') ? 'market' : 'routine';
}

/** Reads a filing that announces no material action. */
export function readNotice(
  text: AnnotatedText,
  kind: FilingKind | undefined,
  classification: { topic: NoticeTopic; stage: Stage },
): Action {
  const figures = findFigures(text.sentences);
  const isCorrection = classification.stage === 'unstated' && assertsAny(text.title, 'correction');
  const stage = isCorrection ? 'correction' : classification.stage;
  return createAction(
    { ...classification, stage },
    { facts: readNoticeFacts(text, kind, figures), figures },
    text,
  );
}

function readNoticeFacts(text: AnnotatedText, kind: FilingKind | undefined, figures: Figures): NoticeFacts {
  const { title, body, sentences, publicationDay } = text;
  const findDate = (role: Figures[number]['role'], days: typeof PAST_DAYS): IsoDate | undefined =>
    checkDate(findFigure(figures, role), publicationDay, days).date;
  switch (kind) {
    case 'fine': {
      // The answer to an appeal repeats the fine, whether it upholds or lifts it.
      if (mentionsAny(body, 'appeal', 'cancelled')) return {};
      const [fine, ...otherFines] = listFigures(figures, 'fine');
      return {
        ...(otherFines.length === 0 && { amount: readFineAmount(fine), currency: fine?.currency }),
        ...(isForLateStatements(text, figures)
          ? { reason: 'late_statements' }
          : { articles: listArticles(figures, fine) }),
      };
    }
    case 'board_meeting':
      return { date: findDate('comingMeeting', COMING_DAYS) };
    case 'board_decisions':
    case 'assembly_decisions':
    case 'minutes': {
      const isAssembly =
        assertsAny(title, ...ASSEMBLY_CONCEPTS) ||
        (!assertsAny(title, 'board') && assertsAny(body, ...ASSEMBLY_CONCEPTS));
      const meeting =
        isAssembly && kind !== 'board_decisions' ? (findAssemblyType(title) ?? 'assembly') : 'board';
      return { meeting, date: findDate('pastMeeting', PAST_DAYS) };
    }
    case 'treasury_shares':
    case 'treasury_trade': {
      const sides = uniq(
        listAsserted(
          sentences.filter((sentence) => mentionsAny([sentence], 'treasury')),
          ['purchase', 'sale'],
        ),
      );
      return { side: sides.length === 1 ? sides[0] : undefined, date: findDate('session', PAST_DAYS) };
    }
    case 'press_response': {
      const quote = QUOTATION.exec(
        body.find((sentence) => mentionsAny([sentence], 'pressStory'))?.text ?? '',
      )?.[1]?.trim();
      return { quote: localizeText(quote) };
    }
    case 'statement':
      return mentionsAny(title, 'release', 'statement') && !mentionsAny(title, 'regarding', 'otherAuthority')
        ? { hasBareTitle: true }
        : { subject: localizeText(findTitleSubject(title)) };
    case 'contract':
    case 'lawsuit':
      return { subject: localizeText(findTitleSubject(title)) };
    case 'price_move_statement':
      return { hasNoMaterialNews: statesNoMaterialNews(text) || undefined };
    case 'holiday':
      return {
        holidays: listHolidays(
          figures.filter(({ sentence }) => body.some((line) => line === sentence)),
          publicationDay,
        ),
      };
    default:
      return {};
  }
}

/** Returns what follows "concerning" in a title, when it has words of its own. */
function findTitleSubject(title: AnnotatedSentence[]): string | undefined {
  const sentence = title.at(-1);
  const index = sentence?.terms.findIndex(({ concept }) => concept === 'regarding') ?? -1;
  const cue = sentence?.terms[index];
  if (
    !cue ||
    !sentence.terms
      .slice(index)
      .some((term) => isTermOf(term, ['word', 'business', 'affiliate', 'property', 'otherAuthority']))
  )
    return undefined;
  const subject = sentence.text
    .slice(locateSpan(sentence, cue)[1] - sentence.offset)
    .replace(MARKET_SUFFIX, '')
    .trim();
  return subject.length <= MAX_SUBJECT_LENGTH ? subject : undefined;
}

/** No fine is a few pounds, so the point of "5.000" separates thousands. */
function readFineAmount(fine: Figures[number] | undefined): number | undefined {
  const amount = getNumber(fine);
  const hasPoint = fine?.sentence.tokens
    .slice(fine.start, fine.end)
    .some((token) => /^\d{1,3}\.\d{3}$/.test(token));
  return amount && hasPoint ? Math.round(amount * 1000) : amount;
}

/** Articles 46 and 47 of the listing rules set the deadlines for financial statements. */
function isForLateStatements({ body }: AnnotatedText, figures: Figures): boolean {
  const article = getNumber(figures.find(({ role }) => role === 'article'));
  return (
    (article === 46 || article === 47) &&
    mentionsAny(body, 'statements') &&
    !mentionsAny(body, ...ASSEMBLY_CONCEPTS)
  );
}

/** A decision cites the broken rule after the fine, in the same sentence. */
function listArticles(figures: Figures, fine: Figures[number] | undefined): number[] | undefined {
  const citations = figures.filter(
    ({ role, sentence, start }) => role === 'article' && sentence === fine?.sentence && start > fine.start,
  );
  const isBreach =
    fine && mentionsAny([fine.sentence], 'breach') && !mentionsAny([fine.sentence], 'statements');
  return isBreach && citations.length > 0
    ? uniq(citations.flatMap((citation) => getNumber(citation) ?? []))
    : undefined;
}

function listHolidays(figures: Figures, publicationDay: IsoDate): IsoDate[] | undefined {
  const dates = figures.filter(({ role }) => role === 'day' || role === 'rangeStart');
  const days = dates.flatMap((figure, index) => {
    const { date } = checkDate(figure, publicationDay, COMING_DAYS);
    const isRange = figure.role === 'rangeStart';
    const lastDay = isRange ? checkDate(dates[index + 1], publicationDay, COMING_DAYS).date : date;
    if (!date || !lastDay || lastDay >= addDays(date, MAX_HOLIDAY_LENGTH)) return [];
    return range(MAX_HOLIDAY_LENGTH)
      .map((offset) => addDays(date, offset))
      .filter((day) => day <= lastDay);
  });
  return days.length > 0 ? uniq(days) : undefined;
}
