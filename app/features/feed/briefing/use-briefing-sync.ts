import { MINUTE_MS } from '@egx/rules/durations';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useClient } from 'urql';
import { useIsScreenVisible, usePolling } from '../../../api/polling';
import { useResumeEffect } from '../../../device/connectivity';
import { useWatchItems } from '../../../stores/watchlist-store';
import { downloadBriefing, getCurrentVariables } from './briefing-store';
import { recordFeedActivity } from './visit-store';

/** Quotes change once a minute. */
const MAX_AGE_MS = MINUTE_MS;

/**
 * Keeps the saved briefing fresh while the feed is on screen. Returns a function that marks it outdated.
 * Coming back from an event within a minute sends no request.
 */
export function useBriefingSync(onNewVisit: () => void): () => void {
  const client = useClient();
  const isVisible = useIsScreenVisible();
  const watchItems = useWatchItems();
  const lastRequest = useRef<{ key: string; timeMs: number }>(undefined);

  function refreshIfOutdated(): void {
    if (!isVisible) return;
    if (recordFeedActivity()) onNewVisit();
    const request = { key: JSON.stringify(getCurrentVariables()), timeMs: Date.now() };
    const previous = lastRequest.current;
    if (previous?.key === request.key && Math.abs(request.timeMs - previous.timeMs) < MAX_AGE_MS) return;
    lastRequest.current = request;
    downloadBriefing(client).catch(() => {
      lastRequest.current = undefined;
    });
  }

  function invalidateBriefing(): void {
    lastRequest.current = undefined;
    refreshIfOutdated();
  }

  const handleChange = useEffectEvent(refreshIfOutdated);
  useEffect(() => handleChange(), [isVisible, watchItems]);
  useResumeEffect(refreshIfOutdated);
  usePolling(invalidateBriefing, MAX_AGE_MS);
  return invalidateBriefing;
}
