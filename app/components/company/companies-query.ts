import { useQuery, type UseQueryState } from 'urql';
import { useStore } from 'zustand';
import { graphql, type ResultOf } from '../../api/graphql';
import { createSavedResult, useSavedData } from '../../stores/saved-result';
import { CompanyNameFragment } from './company-name';

export const CompaniesQuery = graphql(
  `
    query Companies {
      companies {
        ...CompanyName
        nameAr
        nameEn
        aliases
        currency
        isEgx30
        isListed
      }
    }
  `,
  [CompanyNameFragment],
);

export type Company = ResultOf<typeof CompaniesQuery>['companies'][number];

export const savedCompanies = createSavedResult('companies', CompaniesQuery);

interface Companies {
  /** Undefined until there is a response or a saved list. */
  companies: Company[] | undefined;
  result: UseQueryState;
  retryQuery: () => void;
}

export function useCompanies(): Companies {
  const [result, retryQuery] = useQuery({ query: CompaniesQuery });
  return { companies: useSavedData(savedCompanies, result)?.companies, result, retryQuery };
}

/** The list as the background sync saved it. It sends no request. */
export function useSavedCompanies(): Company[] {
  return useStore(savedCompanies.store).data?.companies ?? [];
}
