import { tokenizeText } from '@egx/rules/folding';
import { compact, takeWhile } from 'es-toolkit';
import type { Company } from '../../model/company';
import { locateSpan } from '../../text/sentences';
import type { AnnotatedSentence, Term } from '../../text/terms';
import { isTermOf, mentionsAny, type AnnotatedText, type Concept } from '../../topics/lexicon';
import { ASSEMBLY_CONCEPTS } from '../../topics/stage';
import { TOPIC_TABLE } from '../../topics/table';
import type { Filing } from './filing';

const DECISION_VERBS: Concept[] = ['approved', 'decided', 'declared', 'proposed'];
/** The company that is named directly after one of these owns the action. */
const OWNED_NOUNS: Concept[] = [
  ...ASSEMBLY_CONCEPTS,
  ...TOPIC_TABLE.capital.subjects,
  'board',
  'dividend',
  'delisting',
];
/** Without the article, these open a name. With it, they refer to the issuer. */
const ARABIC_NAME_PREFIX = /^ل?(?:شركه|بنك)$/;
/** `parseFiling` replaces the issuer's name with spaces. */
const BLANKED_NAME = / {4}/;

/** Empty without `issuers`. */
export function listIssuerNames(issuers: Company[], filings: Filing[] = []): string[] {
  if (issuers.length === 0) return [];
  return compact([
    ...issuers.flatMap((issuer) => [
      issuer.nameAr,
      issuer.nameEn,
      issuer.shortNameAr,
      issuer.shortNameEn,
      ...issuer.aliases,
    ]),
    ...filings.flatMap(({ heading, issuerName }) => [heading, issuerName]),
  ]);
}

/** Cuts each sentence where it turns to the action of a named company other than the issuer. Returns `text` itself if none does. */
export function omitOtherCompanyActions(text: AnnotatedText, issuerNames: string[]): AnnotatedText {
  if (issuerNames.length === 0) return text;
  const issuerTokens = new Set(tokenizeText(issuerNames.join(' ')));
  const body = text.body.map((sentence) => {
    // A deal names its other party, and is the issuer's news nevertheless.
    if (mentionsAny([sentence], ...TOPIC_TABLE.deal.subjects)) return sentence;
    const end = sentence.terms.findIndex((_, index) => {
      const name = [...findArabicOwnerName(sentence, index), ...findEnglishOwnerName(sentence, index)];
      return name.length > 0 && !name.some(({ start }) => issuerTokens.has(sentence.tokens[start] ?? ''));
    });
    return end < 0 ? sentence : { ...sentence, terms: sentence.terms.slice(0, end) };
  });
  const isUnchanged = body.every((sentence, index) => sentence === text.body[index]);
  return isUnchanged ? text : { ...text, body, sentences: [...text.title, ...body] };
}

/** Reads the name in "الجمعية العامة لشركة النيل", "زيادة رأس المال المصدر لشركة النيل" and "وافقت شركة النيل". */
function findArabicOwnerName(sentence: AnnotatedSentence, index: number): Term[] {
  const { terms, tokens } = sentence;
  if (!isTermOf(terms[index], [...OWNED_NOUNS, ...DECISION_VERBS])) return [];
  const prefix = terms.slice(index + 1).find((term) => !isTermOf(term, ['capital', 'and']));
  return prefix && ARABIC_NAME_PREFIX.test(tokens[prefix.start] ?? '')
    ? listNameWords(sentence, terms.indexOf(prefix) + 1)
    : [];
}

/** Reads the name in "the assembly of Nile Packaging", "Nile Company approved" and "Nile Packaging declared". */
function findEnglishOwnerName(sentence: AnnotatedSentence, index: number): Term[] {
  const { terms, tokens } = sentence;
  const isOwnedNoun = isTermOf(terms[index], OWNED_NOUNS) && tokens[terms[index]?.end ?? 0] === 'of';
  const isSubject = index === 0 && terms.some((term) => isTermOf(term, DECISION_VERBS));
  if (!isOwnedNoun && !isSubject) return [];
  const start = isOwnedNoun ? index + 1 : 0;
  const name = takeWhile(listNameWords(sentence, start), (word) => isCapitalized(sentence, word));
  const [next, afterNext] = terms.slice(start + name.length);
  if (next && tokens[next.start] === 'company')
    return isOwnedNoun || isTermOf(afterNext, DECISION_VERBS) ? name : [];
  // An authority also approves, but only a company declares.
  return name.length > 1 && (isOwnedNoun || next?.concept === 'declared') ? name : [];
}

function listNameWords(sentence: AnnotatedSentence, index: number): Term[] {
  const words = takeWhile(sentence.terms.slice(index), ({ concept }) => concept === 'word');
  if (words.length === 0) return [];
  const start = sentence.terms[index - 1]?.start ?? 0;
  const [from, to] = locateSpan(sentence, { start, end: (words.at(-1)?.end ?? start) + 1 });
  return BLANKED_NAME.test(sentence.text.slice(from - sentence.offset, to - sentence.offset)) ? [] : words;
}

function isCapitalized(sentence: AnnotatedSentence, word: Term): boolean {
  const [start] = locateSpan(sentence, word);
  return /[A-Z]/.test(sentence.text.charAt(start - sentence.offset));
}
