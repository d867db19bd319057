import { getTicker } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useQuery } from 'urql';
import { graphql, type ResultOf } from '../../../api/graphql';
import { QueryFallback } from '../../../api/query-fallback';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { CardList } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { openLink } from '../../../ui/open-link';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import { QuotedText } from '../quoted-text';
import { useEditorMutation } from '../use-editor-mutation';

const WithheldItemsQuery = graphql(`
  query WithheldItems {
    withheldItems {
      id
      reason
      title
      lead
      url
      sourceName
      publishedAt
      companies {
        id
        symbol
      }
    }
  }
`);

const RestoreWithheldItemMutation = graphql(`
  mutation RestoreWithheldItem($id: ID!) {
    restoreWithheldItem(id: $id)
  }
`);

type WithheldItem = ResultOf<typeof WithheldItemsQuery>['withheldItems'][number];

export function WithheldList(): ReactNode {
  const { t } = useLingui();
  const [result, reexecuteQuery] = useQuery({ query: WithheldItemsQuery, requestPolicy: 'network-only' });
  const items = result.data?.withheldItems;
  if (!items) return <QueryFallback result={result} onRetry={reexecuteQuery} />;
  if (items.length === 0)
    return (
      <EmptyState
        icon={ClipboardCheck}
        title={t`Nothing here now`}
        message={t`An article appears here when it names a listed company and reads as a tip or as off topic.`}
        action={{ label: t`Refresh`, onPress: () => reexecuteQuery() }}
      />
    );
  return (
    <CardList
      items={items}
      getKey={(item) => item.id}
      renderItem={renderCard}
      estimatedItemHeight={220}
      isRefreshing={result.fetching}
      onRefresh={() => reexecuteQuery()}
    />
  );
}

function renderCard(item: WithheldItem): ReactNode {
  return <WithheldCard key={item.id} item={item} />;
}

function WithheldCard({ item }: { item: WithheldItem }): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  const { saveChanges, isSaving, errorMessage } = useEditorMutation(RestoreWithheldItemMutation);
  const { id, url } = item;

  async function restoreItem(): Promise<void> {
    if (await saveChanges({ id }))
      showToast({ message: t`Restored. A headline with advice waits under “Flagged” until you rewrite it.` });
  }

  return (
    <Card>
      <Row gap="sm" wraps>
        {item.companies.map((company) => (
          <Tag key={company.id} variant="neutral" label={getTicker(company.symbol)} />
        ))}
        <Tag variant="warning" label={item.reason === 'tip' ? t`Tip` : t`Off topic`} />
      </Row>
      <QuotedText variant="bodyStrong" text={item.title} />
      <QuotedText variant="label" color="muted" numberOfLines={4} text={item.lead} />
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="caption" color="muted">
          {item.sourceName}
        </Text>
        <Text variant="caption" color="muted">
          {formatTimestamp(item.publishedAt)}
        </Text>
      </Row>
      {errorMessage !== undefined && (
        <Text role="alert" variant="label" color="warning">
          {errorMessage}
        </Text>
      )}
      <Row gap="sm" justify="space-between" wraps>
        <Button
          variant="secondary"
          label={t`Restore as company news`}
          isLoading={isSaving}
          onPress={() => void restoreItem()}
        />
        {url !== null && (
          <Button
            role="link"
            variant="plain"
            icon={ExternalLink}
            label={t`Open the original`}
            onPress={() => void openLink(url)}
          />
        )}
      </Row>
    </Card>
  );
}
