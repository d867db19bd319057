/** A few thousand words make up nearly all of the market's text. */
const MAX_CACHED_WORD_COUNT = 20_000;

/** Memoizes a pure function of one word, in bounded memory. Callers share a result, so they must not mutate it. */
export function memoizeByWord<Result extends object | string>(
  compute: (word: string) => Result,
): (word: string) => Result {
  const resultsByWord = new Map<string, Result>();
  return (word) => {
    const cachedResult = resultsByWord.get(word);
    if (cachedResult !== undefined) return cachedResult;
    if (resultsByWord.size >= MAX_CACHED_WORD_COUNT) resultsByWord.clear();
    const result = compute(word);
    resultsByWord.set(word, result);
    return result;
  };
}
