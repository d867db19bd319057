import { tokenizeText } from '@egx/rules/folding';
import { standardizeWord } from '../check/dialect';
import { MESSAGE_LEXICON, type MessageConcept } from '../check/lexicon';
import { isSubject, SUBJECTS } from '../check/subjects';
import { CONCEPTS, type Concept } from '../events/joining/vocabulary';

const DETAIL_WORDS: Partial<Record<MessageConcept, string>> = {
  payout: SUBJECTS.dividend.searchWords,
  profit: 'أرباح ربح profit profits',
  loss: 'خسائر خسارة loss losses',
  revenue: 'إيرادات revenue revenues',
};

/** The concepts of press stories whose words translate each other closely. */
const STORY_CONCEPTS: Concept[] = [
  'bonds',
  'sukuk',
  'securitization',
  'loan',
  'factory',
  'land',
  'hotel',
  'licence',
  'appointment',
  'resignation',
];
const STORY_WORDS = STORY_CONCEPTS.map((concept) => tokenizeText(CONCEPTS[concept].join(' ')));

/** Returns the folded words, of both languages, that events use for what `word` means in a chat message. */
export function listSynonyms(word: string): string[] {
  const concept = MESSAGE_LEXICON.findAll([standardizeWord(word).word])[0]?.value;
  const words = concept && (isSubject(concept) ? SUBJECTS[concept].searchWords : DETAIL_WORDS[concept]);
  return words ? tokenizeText(words) : (STORY_WORDS.find((storyWords) => storyWords.includes(word)) ?? []);
}
