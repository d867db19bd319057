import { DAY_MS } from '@egx/rules/durations';
import { DEFAULT_ALERT_LEVEL, type WatchItem } from '@egx/rules/watchlist';
import { hashNewPassword } from '@egx/server/accounts/passwords';
import type { Runtime } from '@egx/server/runtime';
import { saveWatchItems } from '@egx/server/watchlist/items';

export const SAMPLE_PASSWORD = 'felucca on the nile';

export const SAMPLE_ACCOUNTS = [
  {
    email: 'investor@example.com',
    role: 'user',
    ownedSymbols: ['COMI', 'SWDY', 'SNBL', 'MNRA'],
    followedSymbols: ['FWRY', 'TMGH', 'LOTS', 'MRSA'],
  },
  { email: 'editor@example.com', role: 'editor', ownedSymbols: [], followedSymbols: [] },
] as const;

/** Creates each sample account that does not exist, so edits made while developing survive a restart. */
export async function seedSampleAccounts({ db, companies, now }: Runtime): Promise<void> {
  const directory = companies.getDirectory();
  const lastReadAt = new Date(now().getTime() - DAY_MS).toISOString();
  const toWatchItems = (symbols: readonly string[], isOwned: boolean): WatchItem[] =>
    symbols
      .flatMap((symbol) => directory.findBySymbol(symbol) ?? [])
      .map((company) => ({ companyId: company.id, isOwned, alertLevel: DEFAULT_ALERT_LEVEL, lastReadAt }));

  for (const { email, role, ownedSymbols, followedSymbols } of SAMPLE_ACCOUNTS) {
    const passwordHash = await hashNewPassword(SAMPLE_PASSWORD, email);
    const user = await db
      .insertInto('users')
      .values({ email, role, passwordHash, lang: 'ar', createdAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) continue;
    const items = [...toWatchItems(ownedSymbols, true), ...toWatchItems(followedSymbols, false)];
    await db.transaction().execute((transaction) => saveWatchItems(transaction, user.id, [], items));
  }
}
