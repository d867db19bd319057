import { formatMoney } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { useLanguage } from '../../../i18n/language';
import { FactsCard } from './facts-card';

export const DividendFactsFragment = graphql(`
  fragment DividendFacts on DividendFacts {
    currency
    perShare
    cutOffDate
    exDate
    paymentDate
    instalments {
      perShare
      cutOffDate
      exDate
      paymentDate
    }
  }
`);

type Dividend = ResultOf<typeof DividendFactsFragment>;

export function DividendFacts({ facts }: { facts: Dividend }): ReactNode {
  const { t } = useLingui();
  const instalmentCount = facts.instalments.length;
  if (instalmentCount < 2) return <PaymentCard label={t`Dividend per share`} {...facts} />;

  return facts.instalments.map((instalment, index) => {
    const instalmentNumber = index + 1;
    return (
      <PaymentCard
        key={index}
        label={t`Instalment ${instalmentNumber} of ${instalmentCount}, per share`}
        currency={facts.currency}
        {...instalment}
      />
    );
  });
}

function PaymentCard({
  label,
  perShare,
  currency,
  ...dates
}: Omit<Dividend, 'instalments'> & { label: string }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  return (
    <FactsCard
      figures={[
        {
          label,
          value: perShare && currency ? formatMoney(perShare, currency, language, 'nominative') : null,
        },
      ]}
      dates={[
        { label: t`Cut-off`, date: dates.cutOffDate },
        { label: t`Ex-date`, date: dates.exDate },
        { label: t`Payment`, date: dates.paymentDate },
      ]}
    />
  );
}
