import { MINUTE_MS } from '@egx/rules/durations';
import { random } from 'es-toolkit';
import { create } from 'zustand';

const MIN_DEFERRAL_MS = MINUTE_MS;
const MAX_DEFERRAL_MS = 5 * MINUTE_MS;

/** While `pathname` is set, only the screen at that path loads data. */
export const useRefreshDeferral = create<{ pathname: string | null }>(() => ({ pathname: null }));

let deferralTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Defers the refreshes that follow a start or a resume. Thousands of phones open an alert within seconds, and the
 * random duration spreads those that stay on its screen.
 */
export function deferRefreshes(pathname: string): void {
  clearTimeout(deferralTimer);
  deferralTimer = setTimeout(endRefreshDeferral, random(MIN_DEFERRAL_MS, MAX_DEFERRAL_MS));
  useRefreshDeferral.setState({ pathname });
}

export function endRefreshDeferral(): void {
  clearTimeout(deferralTimer);
  useRefreshDeferral.setState({ pathname: null });
}

export function isRefreshDeferred(): boolean {
  return useRefreshDeferral.getState().pathname !== null;
}
