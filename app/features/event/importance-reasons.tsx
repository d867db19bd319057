import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { getImportanceReasonLabel } from '../../components/event/event-labels';
import { useLanguage } from '../../i18n/language';
import { Text } from '../../ui/text';

export const ImportanceReasonsFragment = graphql(`
  fragment ImportanceReasons on Event {
    importance
    importanceReasons {
      code
    }
  }
`);

export function ImportanceReasons({
  event,
}: {
  event: ResultOf<typeof ImportanceReasonsFragment>;
}): ReactNode {
  const { t } = useLingui();
  const separator = useLanguage() === 'ar' ? '، و' : '; ';
  const { importance, importanceReasons } = event;
  if (importanceReasons.length === 0) return null;
  const reasons = importanceReasons
    .map(({ code }) => lowerInitial(t(getImportanceReasonLabel(code))))
    .join(separator);
  return (
    <Text
      variant="label"
      color="muted"
    >{t`Its importance is ${importance} of 5, based on: ${reasons}.`}</Text>
  );
}

/** Keeps an abbreviation such as IPO. */
function lowerInitial(label: string): string {
  return label.replace(/^[A-Z](?![A-Z])/, (letter) => letter.toLowerCase());
}
