import { truncateText } from '@egx/rules/sanitize';
import { compact, memoize, uniqBy } from 'es-toolkit';
import { MAX_PASSAGE_LENGTH } from '../../documents/limits';
import type { DocumentContext, DocumentFindings, DocumentPage, Line, Word } from '../../model/document';
import { lacksSize, type Action } from '../../model/reading';
import {
  addRecitedTerms,
  findDecisionMaker,
  mergeActions,
  readSentenceActions,
  type DecisionMaker,
} from './actions';
import {
  confirmSentence,
  listKnownFigures,
  listLinesToReread,
  MASK,
  type ConfirmedSentence,
} from './confirmation';
import {
  CURRENCY_PATTERN,
  isNews,
  isProse,
  listCandidates,
  selectPassages,
  type Candidate,
} from './passages';
import { removePrivateLists } from './privacy';
import { buildResults, findProfitStatements, isUnderResultsHeading } from './results';
import { findComparison, listRows } from './results-table';
import { joinWords, listSentences, type DocumentSentence } from './sentences';
import { correctSpelling, correctWord } from './spelling';

const MAX_TEXT_LENGTH = 20_000;
/** Bounds the second readings and the reader's work. */
const MAX_STATEMENTS = 30;
/** Added to the score of a sentence that an action was read from, so that it is quoted. */
const EVIDENCE_BONUS = 4;

export type LineRereader = (page: DocumentPage, line: Line) => Promise<Word[]>;
type Confirmer = <Sentence extends DocumentSentence>(
  sentences: Sentence[],
) => Promise<(Sentence & ConfirmedSentence)[]>;

export interface PagesReading {
  findings: DocumentFindings;
  passages: (Candidate & ConfirmedSentence)[];
  text: string;
}

interface Evidence {
  action: Action;
  sentence: ConfirmedSentence;
}

/** Finds the passages and the actions of a document. */
export async function readPages(
  allPages: readonly DocumentPage[],
  context: DocumentContext,
  rereadLine: LineRereader,
): Promise<PagesReading> {
  const pages = allPages.map(removePrivateLists).map(correctSpelling);
  const sentences = pages.flatMap(listSentences);
  const knownFigures = listKnownFigures(sentences, context.filingText);
  const getPageRereader = memoize((page: DocumentPage) => memoize((line: Line) => rereadLine(page, line)));
  const confirm: Confirmer = async (selection) => {
    const confirmedSentences = [];
    for (const sentence of selection.slice(0, MAX_STATEMENTS)) {
      const lines = listLinesToReread(sentence);
      const secondWords = await Promise.all(lines.map((line) => getPageRereader(sentence.page)(line)));
      confirmedSentences.push({
        ...sentence,
        ...confirmSentence(sentence, secondWords.flat().map(correctWord), knownFigures),
      });
    }
    return confirmedSentences;
  };

  const maskedSentences = sentences.map((sentence) => confirmSentence(sentence, [], knownFigures));
  const candidates = listCandidates(sentences);
  const results = await readResults(pages, sentences, candidates, confirm, context);
  const decisionMaker = findDecisionMaker(sentences, context);
  // A results release recalls the year's deals and dividends.
  const decisions =
    results.length > 0 && !decisionMaker
      ? []
      : await readDecisions(candidates, decisionMaker, confirm, context);
  const actions = mergeActions([...decisions, ...results].map(({ action }) => action));

  const evidenceWords = new Set(
    [...decisions.filter(({ action }) => !lacksSize(action) || actions.some(lacksSize)), ...results].map(
      ({ sentence }) => sentence.words,
    ),
  );
  const bestSentences = await confirm(
    selectPassages(
      candidates.map((candidate) => ({
        ...candidate,
        score: candidate.score + (evidenceWords.has(candidate.words) ? EVIDENCE_BONUS : 0),
      })),
    ),
  );
  const passages = bestSentences.map((sentence) => ({
    ...sentence,
    text: truncateText(sentence.text, MAX_PASSAGE_LENGTH),
  }));
  const news = uniqBy(passages.filter(isNews), ({ lang }) => lang);
  return {
    findings: {
      actions,
      hasNews: news.length > 0,
      excerpt: Object.fromEntries(
        news.filter(({ isScanned }) => !isScanned).map(({ lang, text }) => [lang, text]),
      ),
      hasUnconfirmedFigure: actions.some((action) => lacksScannedFigure(action, decisions)),
    },
    passages,
    text: maskedSentences
      .filter(isProse)
      .map(({ text }) => text)
      .join('\n')
      .slice(0, MAX_TEXT_LENGTH),
  };
}

async function readDecisions(
  candidates: Candidate[],
  decisionMaker: DecisionMaker,
  confirm: Confirmer,
  context: DocumentContext,
): Promise<Evidence[]> {
  // A list of decisions has news anywhere. A release has it in its main sentence, and in others that announce something.
  const mainSentences = selectPassages(candidates).filter(
    ({ cues }, index) => index === 0 || cues.includes('decision') || cues.includes('leadIn'),
  );
  const statements = (decisionMaker ? candidates : mainSentences).filter(
    ({ cues, words }) =>
      cues.some((cue) => ['decision', 'leadIn', 'denial', 'payout'].includes(cue)) &&
      !cues.includes('rule') &&
      (!cues.includes('routine') || /سهم|\bshares?\b|capital/.test(joinWords(words))),
  );
  const evidence: Evidence[] = [];
  const read = (sentence: ConfirmedSentence): Action[] =>
    readSentenceActions(sentence, decisionMaker, context);
  for (const sentence of await confirm(statements)) {
    for (const action of read(sentence)) {
      const recitedActions = (await confirm(compact([sentence.recital]))).flatMap(read);
      evidence.push({ action: addRecitedTerms(action, sentence, recitedActions), sentence });
    }
  }
  return evidence;
}

/** Returns the results with the first sentence of each language that states them. */
async function readResults(
  pages: DocumentPage[],
  sentences: DocumentSentence[],
  candidates: Candidate[],
  confirm: Confirmer,
  { publishedAt }: DocumentContext,
): Promise<Evidence[]> {
  const profitSentences = candidates
    .filter(({ cues }) => cues.includes('profit') && !cues.includes('payout'))
    .slice(0, MAX_STATEMENTS)
    .filter((candidate) => isUnderResultsHeading(candidate, sentences));
  const statements = findProfitStatements(await confirm(profitSentences), publishedAt);
  const [first] = statements;
  if (!first) return [];
  const opening = await confirm(sentences.filter(({ lang }) => lang === first.sentence.lang));
  const figures = buildResults(statements, sentences, opening, publishedAt);
  if (!figures.period?.end) return [];
  const confirmRows = (measure: 'profit' | 'revenue'): Promise<ConfirmedSentence[]> =>
    confirm(pages.flatMap((page) => listRows(page, measure)));
  const facts = {
    ...figures,
    ...findComparison(await confirmRows('profit'), await confirmRows('revenue'), figures),
  };
  if (facts.priorNetProfit !== undefined) delete facts.statedChangePercent;
  const action: Action = { topic: 'results', stage: 'unstated', facts };
  return uniqBy(statements, ({ sentence }) => sentence.lang).map(({ sentence }) => ({ action, sentence }));
}

function lacksScannedFigure(action: Action, decisions: readonly Evidence[]): boolean {
  const showsFigure = ({ isScanned, lang, text }: ConfirmedSentence): boolean =>
    isScanned &&
    (lang === 'ar' || text.includes(MASK)) &&
    (CURRENCY_PATTERN.test(text) || /لكل|للسهم|for (?:each|every)/.test(text));
  return (
    lacksSize(action) &&
    decisions.some((decision) => decision.action.topic === action.topic && showsFigure(decision.sentence))
  );
}
