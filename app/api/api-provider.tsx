import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Provider } from 'urql';
import { useServices } from '../services';
import { createApiClient } from './client';

export function ApiProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl } = useServices();
  const client = useMemo(() => createApiClient(apiUrl), [apiUrl]);
  return <Provider value={client}>{children}</Provider>;
}
