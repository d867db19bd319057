import { createCompanySearch } from '@egx/rules/company-search';
import { useLingui } from '@lingui/react/macro';
import { union, xor } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { useQuery } from 'urql';
import { CompaniesQuery } from '../../components/company/companies-query';
import { CompanyName } from '../../components/company/company-name';
import { Button } from '../../ui/button';
import { CheckMark } from '../../ui/check-mark';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SearchField } from '../../ui/text-field';
import { Touchable } from '../../ui/touchable';

const MAX_MATCH_COUNT = 4;

interface CompanyPickerProps {
  companyIds: string[];
  onChange: (companyIds: string[]) => void;
}

/** A search field above its best matches and the chosen companies, which keep the order of choosing. */
export function CompanyPicker({ companyIds, onChange }: CompanyPickerProps): ReactNode {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  const [{ data, error }, reexecuteQuery] = useQuery({
    query: CompaniesQuery,
    requestPolicy: 'cache-and-network',
  });
  const searchCompanies = useMemo(() => createCompanySearch(data?.companies ?? []), [data]);
  const isSearching = searchText.trim() !== '';
  const matches = isSearching ? searchCompanies(searchText).slice(0, MAX_MATCH_COUNT) : [];
  const selectedCompanies = companyIds.flatMap(
    (companyId) => data?.companies.find(({ id }) => id === companyId) ?? [],
  );

  function toggleCompany(companyId: string): void {
    setSearchText('');
    onChange(xor(companyIds, [companyId]));
  }

  return (
    <Column gap="sm">
      <SearchField
        label={t`Search for a stock`}
        placeholder={t`Name or symbol`}
        value={searchText}
        onChangeText={setSearchText}
      />
      {error && <Button variant="plain" label={t`Reload the companies`} onPress={() => reexecuteQuery()} />}
      {data && isSearching && matches.length === 0 && (
        <Text variant="label" color="muted">{t`No matching company`}</Text>
      )}
      {union(matches, selectedCompanies).map((company) => (
        <Touchable
          key={company.id}
          role="checkbox"
          aria-checked={companyIds.includes(company.id)}
          onPress={() => toggleCompany(company.id)}
        >
          <Row gap="md">
            <CompanyName company={company} />
            <CheckMark isChecked={companyIds.includes(company.id)} />
          </Row>
        </Touchable>
      ))}
    </Column>
  );
}
