import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { sortBy } from 'es-toolkit';
import Activity from 'lucide-react-native/icons/activity';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useQuery } from 'urql';
import { graphql, type ResultOf } from '../../api/graphql';
import { QueryFallback } from '../../api/query-fallback';
import { EventText } from '../../components/event/event-text';
import { Card, Divider } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { BackHeader } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Screen, ScreenScroll } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { Text, type TextProps } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { Collapsible } from './collapsible';

const SourceStatusesQuery = graphql(`
  query SourceStatuses {
    sourceStatuses {
      id
      health
      behindSince
      lastSuccessAt
      lastRecordAt
      nextPollAt
      lastError
      rejectedRecords {
        id
        reason
        excerpt
        receivedAt
      }
    }
  }
`);

type SourceStatus = ResultOf<typeof SourceStatusesQuery>['sourceStatuses'][number];

const HEALTH_LABELS: Record<SourceStatus['health'], MessageDescriptor> = {
  healthy: msg`Working`,
  failing: msg`Failing`,
  silent: msg`Silent for too long`,
};

export function SourceHealthScreen(): ReactNode {
  const { t } = useLingui();
  const [result, reexecuteQuery] = useQuery({ query: SourceStatusesQuery, requestPolicy: 'network-only' });
  const statuses = result.data?.sourceStatuses;
  return (
    <Screen>
      <BackHeader title={t`Source health`}>
        <IconButton
          icon={RefreshCw}
          size={20}
          label={t`Refresh`}
          disabled={result.fetching}
          onPress={() => reexecuteQuery()}
        />
      </BackHeader>
      {statuses ? (
        <StatusList statuses={statuses} />
      ) : (
        <QueryFallback result={result} onRetry={reexecuteQuery} />
      )}
    </Screen>
  );
}

function StatusList({ statuses }: { statuses: SourceStatus[] }): ReactNode {
  const { t } = useLingui();
  if (statuses.length === 0)
    return (
      <EmptyState
        icon={Activity}
        title={t`No sources`}
        message={t`The operator lists the sources in the server’s settings.`}
      />
    );
  return (
    <ScreenScroll tabIndex={0}>
      {sortBy(statuses, [({ health }) => health === 'healthy']).map((status) => (
        <StatusCard key={status.id} status={status} />
      ))}
    </ScreenScroll>
  );
}

function StatusCard({ status }: { status: SourceStatus }): ReactNode {
  const { t } = useLingui();
  const rejectedCount = status.rejectedRecords.length;
  return (
    <Card>
      <Row gap="sm" justify="space-between" wraps>
        <Text role="heading" aria-level={2} variant="headline">
          {status.id}
        </Text>
        <Tag
          variant={status.health === 'healthy' ? 'brand' : 'warning'}
          label={t(HEALTH_LABELS[status.health])}
        />
      </Row>
      {status.health === 'failing' && <DiagnosticText color="warning" text={status.lastError} />}
      <TimeRow label={t`Behind since`} timestamp={status.behindSince} />
      <TimeRow label={t`Last successful check`} timestamp={status.lastSuccessAt} />
      <TimeRow label={t`Last new item`} timestamp={status.lastRecordAt} />
      <TimeRow label={t`Next check`} timestamp={status.nextPollAt} />
      {rejectedCount > 0 && (
        <Collapsible title={t`Latest rejected records: ${rejectedCount}`}>
          {status.rejectedRecords.map((record) => (
            <Column key={record.id} gap="xs">
              <Divider />
              <TimeRow label={t`Received`} timestamp={record.receivedAt} />
              <DiagnosticText color="warning" text={record.reason} />
              <DiagnosticText numberOfLines={4} text={record.excerpt} />
            </Column>
          ))}
        </Collapsible>
      )}
    </Card>
  );
}

/** An error message or JSON. It runs left to right even when most of its words are Arabic. */
function DiagnosticText({ text, ...props }: TextProps & { text: string | null }): ReactNode {
  return <EventText selectable variant="caption" ar={null} en={text} {...props} />;
}

function TimeRow({ label, timestamp }: { label: string; timestamp: string | null }): ReactNode {
  const { formatTimestamp } = useDateFormatter();
  if (!timestamp) return null;
  return (
    <Row gap="sm" justify="space-between" wraps>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="label">{formatTimestamp(timestamp)}</Text>
    </Row>
  );
}
