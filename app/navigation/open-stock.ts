import { router } from 'expo-router';

/** Opens a stock's page. A second call for the same stock adds no second screen. */
export function openStock(companyId: string): void {
  router.push({ pathname: '/stock/[id]', params: { id: companyId } }, { dangerouslySingular: true });
}
