import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { FactsCard } from './facts-card';
import { useMoneyFigure } from './use-money-figure';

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
  const value = useMoneyFigure(perShare, currency);
  return (
    <FactsCard
      figures={[{ label, value, fact: { perShare } }]}
      dates={[
        { label: t`Cut-off`, date: dates.cutOffDate, factName: 'cutOffDate' },
        { label: t`Ex-date`, date: dates.exDate, factName: 'exDate' },
        { label: t`Payment`, date: dates.paymentDate, factName: 'paymentDate' },
      ]}
    />
  );
}
