import { createCompanySearch } from '@egx/rules/company-search';
import { foldText, tokenizeText } from '@egx/rules/folding';
import { MAX_SEARCH_LENGTH } from '@egx/rules/limits';
import { useLingui } from '@lingui/react/macro';
import { orderBy } from 'es-toolkit';
import { useNavigation } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useCompanies, type Company } from '../../components/company/companies-query';
import { openMessageCheck } from '../../navigation/open-message-check';
import { useCheckedMessage } from '../../stores/checked-message';
import { BackHeader } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { useSearchText } from '../../ui/use-search-text';
import { MAX_QUERY_WORD_COUNT, saveRecentSearch } from './recent-searches';
import { SearchResults } from './search-results';
import { Suggestions } from './suggestions';

const MIN_SEARCH_LENGTH = 2;
const MAX_STOCK_COUNT = 3;

export function SearchScreen(): ReactNode {
  const { t } = useLingui();
  const { searchText, fieldProps } = useSearchText();
  const { companies } = useCompanies();
  const searchCompanies = useMemo(
    () => createCompanySearch(orderBy(companies ?? [], ['isListed', 'isEgx30'], ['desc', 'desc'])),
    [companies],
  );
  const navigation = useNavigation();
  useEffect(
    () =>
      // The screen loses focus when the user opens a result.
      navigation.addListener('blur', () => {
        if (searchText !== useCheckedMessage.getState().text) saveRecentSearch(searchText);
      }),
    [navigation, searchText],
  );

  function changeText(text: string): void {
    // A text field has no paste event, but only a paste adds several words at once.
    const addedWordCount = tokenizeText(text).length - tokenizeText(fieldProps.value).length;
    const isPastedMessage = addedWordCount > MAX_QUERY_WORD_COUNT && !isCompanyName(text, companies ?? []);
    if (isPastedMessage || text.length > MAX_SEARCH_LENGTH) {
      Keyboard.dismiss();
      openMessageCheck(text);
    } else {
      fieldProps.onChangeText(text);
    }
  }

  function repeatSearch(text: string): void {
    fieldProps.onChangeText(text);
    fieldProps.onSubmitEditing();
  }

  return (
    <Screen>
      <BackHeader title={t`Search`} />
      <View style={styles.searchField}>
        <SearchField
          autoFocus
          label={t`Search events and stocks`}
          placeholder={t`Stock, topic, or paste a message`}
          // A limit would cut a pasted message.
          maxLength={undefined}
          {...fieldProps}
          onChangeText={changeText}
        />
      </View>
      {tokenizeText(searchText).join('').length < MIN_SEARCH_LENGTH ? (
        <Suggestions companies={companies ?? []} onSearch={repeatSearch} />
      ) : (
        <SearchResults
          // A new search starts at the top, and never shows the events of the previous one.
          key={searchText}
          searchText={searchText}
          companies={searchCompanies(searchText).slice(0, MAX_STOCK_COUNT)}
        />
      )}
    </Screen>
  );
}

function isCompanyName(text: string, companies: Company[]): boolean {
  const foldedText = foldText(text);
  return companies.some(({ nameAr, nameEn }) => foldText([nameAr, nameEn].join(' ')).includes(foldedText));
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
