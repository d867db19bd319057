import type { AdInteraction } from '@egx/rules/ads';
import { getMarketDay } from '@egx/rules/market-time';
import { useNavigation } from 'expo-router';
import { AppState } from 'react-native';
import { useClient, type Client } from 'urql';
import { graphql } from '../../api/graphql';
import { ANONYMOUS_CONTEXT } from '../../stores/auth-exchange';
import type { AdSlot } from './use-ad-slots';

const CountAdInteractionMutation = graphql(`
  mutation CountAdInteraction($adId: ID!, $interaction: AdInteraction!) {
    countAdInteraction(adId: $adId, interaction: $interaction)
  }
`);

const countedKeys = new Set<string>();

/** Counts an interaction once per slot and Cairo day. A failed request is not repeated: it may have been counted. */
export function countInteraction(client: Client, slot: AdSlot, interaction: AdInteraction): void {
  const key = `${getMarketDay(new Date())}:${slot.key}:${interaction}`;
  if (countedKeys.has(key)) return;
  countedKeys.add(key);
  const variables = { adId: slot.ad.id, interaction };
  void client.mutation(CountAdInteractionMutation, variables, ANONYMOUS_CONTEXT).toPromise();
}

/** Returns a function that counts a view of each slot, unless another screen or app covers the list. */
export function useAdViewCounter(): (slots: AdSlot[]) => void {
  const client = useClient();
  const navigation = useNavigation();
  return (slots) => {
    if (!navigation.isFocused() || AppState.currentState !== 'active') return;
    for (const slot of slots) countInteraction(client, slot, 'view');
  };
}
