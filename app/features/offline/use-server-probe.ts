import { SECOND_MS } from '@egx/rules/durations';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useClient, type Client } from 'urql';
import { graphql } from '../../api/graphql';
import { useReconnectEffect } from '../../api/subscriptions';
import { onNetworkChange, reportReachability, useIsOffline } from '../../device/connectivity';

const PROBE_INTERVAL_MS = 5 * SECOND_MS;

const ProbeQuery = graphql(`
  query Probe {
    __typename
  }
`);

/** Probes the server while it is unreachable. The network state does not change when a server outage ends. */
export function useServerProbe(): void {
  const client = useClient();
  const isOffline = useIsOffline();

  useEffect(
    () => onNetworkChange((isConnected) => (isConnected ? probeServer(client) : reportReachability(false))),
    [client],
  );

  useReconnectEffect(() => {
    if (isOffline) probeServer(client);
  });

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(() => probeServer(client), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [client, isOffline]);
}

/** `reachabilityExchange` reports the outcome. */
function probeServer(client: Client): void {
  if (AppState.currentState === 'background') return;
  void client.query(ProbeQuery, {}, { requestPolicy: 'network-only' }).toPromise();
}
