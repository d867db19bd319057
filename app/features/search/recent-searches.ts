import { foldText, tokenizeText } from '@egx/rules/folding';
import { uniqBy } from 'es-toolkit';
import { createPersistedStore } from '../../device/persisted-store';
import { onSignOut } from '../../stores/session-store';

const MAX_RECENT_SEARCH_COUNT = 5;
/** A longer text may be someone's chat message, which is never saved. */
export const MAX_QUERY_WORD_COUNT = 3;

export const useRecentSearches = createPersistedStore({
  name: 'recent-searches',
  version: 1,
  initialState: { texts: [] as string[] },
});

onSignOut(clearRecentSearches);

export function saveRecentSearch(text: string): void {
  const wordCount = tokenizeText(text).length;
  if (wordCount === 0 || wordCount > MAX_QUERY_WORD_COUNT) return;
  useRecentSearches.setState(({ texts }) => ({
    texts: uniqBy([text, ...texts], foldText).slice(0, MAX_RECENT_SEARCH_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({ texts: [] });
}
