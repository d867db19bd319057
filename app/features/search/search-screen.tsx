import { createCompanySearch } from '@egx/rules/company-search';
import { tokenizeText } from '@egx/rules/folding';
import { MAX_SEARCH_LENGTH } from '@egx/rules/limits';
import { useLingui } from '@lingui/react/macro';
import { orderBy } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompanies } from '../../components/company/companies-query';
import { EmptyState } from '../../ui/empty-state';
import { BackHeader } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { useSearchText } from '../../ui/use-search-text';
import { SearchResults } from './search-results';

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

  return (
    <Screen>
      <BackHeader title={t`Search`} />
      <View style={styles.searchField}>
        <SearchField
          autoFocus
          label={t`Search events and stocks`}
          placeholder={t`Stock or topic`}
          maxLength={MAX_SEARCH_LENGTH}
          {...fieldProps}
        />
      </View>
      {tokenizeText(searchText).join('').length < MIN_SEARCH_LENGTH ? (
        <EmptyState
          icon={Search}
          title={t`Search events and stocks`}
          message={t`Type a company's name, its symbol, or a word such as "dividend".`}
        />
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

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
