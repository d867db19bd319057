import type { Language } from '@egx/rules/language';
import type { BrowserContext } from '@playwright/test';

/** The state of the app's persisted stores, by store name. */
export type StoreStates = Record<string, object>;

/** Saves each store's state before the app starts. A store that is already saved is kept, so reloads behave normally. */
export async function seedStores(context: BrowserContext, states: StoreStates): Promise<void> {
  for (const [name, state] of Object.entries(states)) {
    const storedValue = JSON.stringify({ state, version: 1 });
    // `about:blank` has no local storage.
    await context.addInitScript(
      `if (location.protocol === 'http:') localStorage[${JSON.stringify(name)}] ??= ${JSON.stringify(storedValue)};`,
    );
  }
}

/** Makes the app start as it does for a user who has finished onboarding and answered the offer of alerts. */
export function skipOnboarding(context: BrowserContext, language: Language): Promise<void> {
  return seedStores(context, {
    onboarding: { step: 'done' },
    'alert-opt-in': { isAnswered: true },
    preferences: { language },
  });
}
