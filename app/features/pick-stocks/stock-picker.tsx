import { createCompanySearch } from '@egx/rules/company-search';
import { useLingui } from '@lingui/react/macro';
import { orderBy } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../api/query-fallback';
import { useCompanies, type Company } from '../../components/company/companies-query';
import { useIsKeyboardVisible } from '../../device/keyboard';
import { useWatchlist } from '../../stores/watchlist-store';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { ScreenFooter } from '../../ui/screen';
import { SearchField } from '../../ui/text-field';
import { MAX_TITLE_FONT_SCALE, SPACING } from '../../ui/theme';
import { StockOption } from './stock-option';

/** A searchable list of companies that edits the watchlist directly. `children` are its footer. */
export function StockPicker({ children }: PropsWithChildren): ReactNode {
  const { t } = useLingui();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const { companies, result, retryQuery } = useCompanies();
  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label={t`Search for a stock`}
          placeholder={t`Name or symbol`}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {companies ? (
        <SearchResults companies={companies} searchText={deferredSearchText} />
      ) : (
        <QueryFallback result={result} onRetry={retryQuery} cardCount={10} lineWidths={['60%', '35%']} />
      )}
      {/* On a small phone, the keyboard and the footer would leave no space for the results. */}
      {!isKeyboardVisible && <ScreenFooter>{children}</ScreenFooter>}
    </>
  );
}

function SearchResults({ companies, searchText }: { companies: Company[]; searchText: string }): ReactNode {
  const { t } = useLingui();
  // Read once, so that a row does not move when it is pressed.
  const [followedIds] = useState(() => new Set(useWatchlist.getState().items.map((item) => item.companyId)));
  const searchCompanies = useMemo(
    () => createCompanySearch(listOptions(companies, followedIds)),
    [companies, followedIds],
  );
  const matches = useMemo(() => searchCompanies(searchText), [searchCompanies, searchText]);

  if (matches.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t`No matching company`}
        message={t`Try part of the name, in Arabic or English, or the symbol.`}
      />
    );
  }
  // The key resets the scroll position for each search.
  return (
    <CardList
      key={searchText}
      items={matches}
      getKey={getCompanyId}
      renderItem={renderOption}
      estimatedItemHeight={64}
    />
  );
}

/** Followed companies first, then the EGX30. A delisted company appears only while it is followed. */
function listOptions(companies: Company[], followedIds: Set<string>): Company[] {
  return orderBy(
    companies.filter((company) => company.isListed || followedIds.has(company.id)),
    [(company) => followedIds.has(company.id), 'isEgx30', 'symbol'],
    ['desc', 'desc', 'asc'],
  );
}

function getCompanyId(company: Company): string {
  return company.id;
}

function renderOption(company: Company): ReactNode {
  return <StockOption company={company} />;
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
