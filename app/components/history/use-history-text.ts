import { formatAmount, formatCount, formatNumber, formatSignedPercent } from '@egx/rules/format';
import { formatMonth } from '@egx/rules/format-date';
import { compareProfit, getChangeFractionDigits } from '@egx/rules/results';
import { useLingui } from '@lingui/react/macro';
import { useLanguage } from '../../i18n/language';
import { bindFigures } from '../../ui/bind-figures';
import type { ShareChange, Statement } from './history-data';

const RATIO_FRACTION_DIGITS = 3;

interface HistoryText {
  /** `9 months to September 2025`. */
  describePeriod: (period: Pick<Statement, 'end' | 'monthCount'>) => string;
  /** `Profit of EGP 4.2 billion`. */
  describeProfit: (figure: Pick<Statement, 'netProfit' | 'currency'>) => string;
  /** `+38%` or `Turned to a loss`. Null when the periods cannot be compared. */
  describeChange: (figures: Pick<Statement, 'netProfit' | 'priorNetProfit'>) => string | null;
  describeBasis: (basis: Statement['basis']) => string;
  describeShareChange: (change: ShareChange) => string;
}

export function formatProfitChange(percent: number): string {
  return formatSignedPercent(percent, getChangeFractionDigits(Math.abs(percent)));
}

export function useHistoryText(): HistoryText {
  const { t } = useLingui();
  const language = useLanguage();
  return {
    describePeriod: ({ end, monthCount }) => {
      const duration = formatCount(monthCount, 'month', language);
      const month = formatMonth(end, language, { hasYear: true });
      return t`${duration} to ${month}`;
    },
    describeProfit: ({ netProfit, currency }) => {
      const amount = bindFigures(formatAmount(Math.abs(netProfit), currency, language));
      return netProfit < 0 ? t`Loss of ${amount}` : t`Profit of ${amount}`;
    },
    describeChange: (figures) => {
      const change = compareProfit(figures);
      const descriptions = {
        profit_rose: formatProfitChange(change?.percent ?? 0),
        profit_fell: formatProfitChange(-(change?.percent ?? 0)),
        loss_widened: t`Wider loss`,
        loss_narrowed: t`Narrower loss`,
        turned_to_profit: t`Turned to a profit`,
        turned_to_loss: t`Turned to a loss`,
        unchanged: t`Unchanged`,
      };
      return change && descriptions[change.kind];
    },
    describeBasis: (basis) => {
      if (!basis) return t`Basis not stated`;
      return basis === 'consolidated' ? t`Consolidated` : t`Standalone`;
    },
    describeShareChange: ({ action, factor }) => {
      const ratios = { bonus: factor - 1, split: factor, reverse_split: 1 / factor };
      const ratio = formatNumber(ratios[action], RATIO_FRACTION_DIGITS);
      return {
        bonus: t`Bonus shares: ${ratio} for each share`,
        split: t`Split: each share into ${ratio}`,
        reverse_split: t`Reverse split: ${ratio} into one share`,
      }[action];
    },
  };
}
