import { compileVocabulary } from '@egx/rules/phrases';
import { sliceSentence, type Sentence } from './sentences';

const CLAUSE_CUES = compileVocabulary({
  reference: [
    'بالإشارة|إشارة|إلحاقا|إيماء|تنفيذا|عقب',
    'بناء|بناءا|عطفا على',
    'with|in reference to',
    'referring|further|pursuant to',
    'following|based-on',
  ],
  mainVerb: ['قرر|قررت|تقرر|وافق|وافقت|رفضت|تدعو|يدعو|تعلن|يعلن|نحيط', 'decided|invites|announces'],
});
const MAX_REFERENCE_CUE_LENGTH = 3;

/** Returns the index of the token after the first comma, or -1. */
export function findCommaIndex({ separators }: Sentence): number {
  return separators.findIndex((separator) => /[,،]/.test(separator));
}

/** Returns `sentence` without an opening reference to earlier news: "Further to the approval of 3 May, ...". */
export function removeReferenceClause(sentence: Sentence): Sentence {
  const [opening] = CLAUSE_CUES.findLongest(sentence.tokens.slice(0, MAX_REFERENCE_CUE_LENGTH));
  if (opening?.value !== 'reference' || opening.start > 0) return sentence;
  const commaIndex = findCommaIndex(sentence);
  const mainVerb = CLAUSE_CUES.findLongest(sentence.tokens).find(({ value }) => value === 'mainVerb');
  return sliceSentence(sentence, commaIndex > 0 ? commaIndex : (mainVerb?.start ?? 0));
}
