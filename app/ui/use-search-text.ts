import { debounce } from 'es-toolkit';
import { useState } from 'react';

const DEBOUNCE_MS = 300;

interface SearchText {
  /** The typed text, trimmed and debounced. */
  searchText: string;
  /** For a `SearchField`. */
  fieldProps: { value: string; onChangeText: (text: string) => void; onSubmitEditing: () => void };
}

/** The state of a search that sends a request for each `searchText`. */
export function useSearchText(): SearchText {
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');
  const [scheduleSearch] = useState(() => debounce(setSearchText, DEBOUNCE_MS));

  function changeText(text: string): void {
    setTypedText(text);
    scheduleSearch(text.trim());
  }

  return {
    searchText,
    fieldProps: { value: typedText, onChangeText: changeText, onSubmitEditing: scheduleSearch.flush },
  };
}
