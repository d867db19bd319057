import { formatMoney } from '@egx/rules/format';
import { useLanguage } from '../../../i18n/language';

/** Returns null when the source stated no amount or no currency. */
export function useMoneyFigure(amount: number | null, currency: string | null): string | null {
  const language = useLanguage();
  return amount && currency ? formatMoney(amount, currency, language, 'nominative') : null;
}
