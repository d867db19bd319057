/** Shorter words differ by one letter by chance. */
const MIN_KEY_LENGTH = 4;
/** In a shorter word only a vowel may differ: another consonant makes another word. */
const MIN_LENGTH_FOR_CONSONANT_ERROR = 8;
const VOWEL = /[اويهaeiouy]/;
/** Letters that Egyptians pronounce alike, and so interchange. */
const HOMOPHONES: Record<string, string> = { ذ: 'ز', ظ: 'ز', ث: 'س', غ: 'ج' };

export function removeArticle(word: string): string {
  return word.replace(/^(?:و?ال|لل)(?=..)/, '');
}

/** Returns folded `word`, and then `word` without each letter in turn. Words that are one error apart share a key. */
export function listSpellingKeys(word: string): string[] {
  const spelling = word.replace(/[ذظثغ]/g, (letter) => HOMOPHONES[letter] ?? letter);
  const keys = [spelling];
  if (spelling.length <= MIN_KEY_LENGTH) return keys;
  for (let index = 0; index < spelling.length; index += 1) {
    if (spelling.length >= MIN_LENGTH_FOR_CONSONANT_ERROR || VOWEL.test(spelling.charAt(index)))
      keys.push(spelling.slice(0, index) + spelling.slice(index + 1));
  }
  return keys;
}
