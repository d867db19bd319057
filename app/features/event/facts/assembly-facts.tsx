import { formatTime } from '@egx/rules/format-date';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../../api/graphql';
import { useLanguage } from '../../../i18n/language';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import { FactsCard } from './facts-card';

export const ASSEMBLY_LABELS = {
  ordinary: msg`Ordinary assembly`,
  extraordinary: msg`Extraordinary assembly`,
  both: msg`Ordinary and extraordinary assemblies`,
};

export const AssemblyFactsFragment = graphql(`
  fragment AssemblyFacts on AssemblyFacts {
    type
    date
    time
  }
`);

export function AssemblyFacts({ facts }: { facts: ResultOf<typeof AssemblyFactsFragment> }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { formatDayHeading } = useDateFormatter();
  const { type, date, time } = facts;
  if (!date) return null;
  return (
    <FactsCard
      figures={[
        {
          label: type ? t(ASSEMBLY_LABELS[type]) : t`General assembly`,
          value: formatDayHeading(date),
          fact: { date },
        },
        { label: t`Cairo time`, value: time && formatTime(time, language), fact: { time } },
      ]}
    />
  );
}
