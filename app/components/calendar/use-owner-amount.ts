import { formatCount, formatMoney } from '@egx/rules/format';
import { computePastShareCount } from '@egx/rules/holdings';
import { multiplyShares } from '@egx/rules/personal-line/entitlement';
import { useLingui } from '@lingui/react/macro';
import { round } from 'es-toolkit';
import { useLanguage } from '../../i18n/language';
import { usePreferences } from '../../stores/preferences';
import { bindFigures } from '../../ui/bind-figures';
import { useToday } from '../../ui/today';
import { useHoldings } from '../watchlist/use-holdings';
import { hasAnyCompany, type CalendarEntry } from './calendar-query';

/** Words what `entry` comes to for the user's shares. Null when no figure is certain, or amounts are hidden. */
export function useOwnerAmount(entry: CalendarEntry): string | null {
  const { t } = useLingui();
  const language = useLanguage();
  const today = useToday();
  const hidesAmounts = usePreferences((preferences) => preferences.hidesAmounts);
  const [holding, otherLineHolding] = useHoldings().filter(({ companyId }) =>
    hasAnyCompany(entry, [companyId]),
  );
  if (!holding || otherLineHolding || holding.pendingChanges.length > 0) return null;
  if (hidesAmounts || !entry.terms || entry.status !== 'scheduled') return null;

  const { currency, cutOffDate, perShare, pricePerShare, shareRatio } = entry.terms;
  const shareCount = computePastShareCount(
    holding.shareCount,
    holding.history?.shareChanges ?? [],
    cutOffDate ?? entry.date,
    today,
  );
  const newShareCount = shareRatio ? multiplyShares(shareCount, shareRatio) : 0;
  const shares = formatCount(newShareCount, 'share', language);
  const formatTotal = (price: number | null, count: number): string | null =>
    price && currency && count > 0
      ? bindFigures(formatMoney(round(price * count, 2), currency, language, 'nominative'))
      : null;
  // An issuer's lines trade in different currencies, and a price belongs to one of them.
  const price = entry.companies.length === 1 ? pricePerShare : null;

  switch (entry.type) {
    case 'dividend_cutoff':
    case 'dividend_payment': {
      const amount = formatTotal(perShare, shareCount);
      return amount && t`Yours: ${amount} before tax`;
    }
    case 'bonus_cutoff':
      return newShareCount > 0 ? t`Yours: ${shares}` : null;
    case 'rights_cutoff':
    case 'subscription_end': {
      const amount = formatTotal(price, newShareCount);
      return amount && t`Your right: ${shares}, which cost ${amount}`;
    }
    case 'offer_end': {
      const amount = formatTotal(price, shareCount);
      return amount && t`Your shares at the offer price: ${amount}`;
    }
    default:
      return null;
  }
}
