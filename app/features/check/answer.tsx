import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useQuery } from 'urql';
import { QueryFallback } from '../../api/query-fallback';
import { Button } from '../../ui/button';
import { Disclaimer } from '../../ui/disclaimer';
import { CheckMessageQuery } from './check-query';
import { CheckedStock } from './checked-stock';
import { ForwardButton } from './forward-button';
import { MessageQuote } from './message-quote';
import { PublishedEvents } from './published-events';
import { VerdictCard } from './verdict-card';

export function Answer({ text, onEdit }: { text: string; onEdit: () => void }): ReactNode {
  const { t } = useLingui();
  const [result, retryQuery] = useQuery({
    query: CheckMessageQuery,
    variables: { text },
    requestPolicy: 'network-only',
  });
  const check = result.data?.checkMessage;
  return (
    <>
      <MessageQuote text={text} highlights={check?.highlights ?? []} onEdit={onEdit} />
      {check ? (
        <>
          <VerdictCard check={check} />
          {check.verdict === 'unclear' ? (
            <Button label={t`Edit the message`} onPress={onEdit} />
          ) : (
            <ForwardButton check={check} />
          )}
          <PublishedEvents check={check} />
          {check.companies.map((company) => (
            <CheckedStock key={company.id} company={company} />
          ))}
          <Disclaimer />
        </>
      ) : (
        <QueryFallback result={result} onRetry={retryQuery} cardCount={2} />
      )}
    </>
  );
}
