import type { Generated, JSONColumnType } from 'kysely';
import type { Fingerprint } from './fingerprint';

declare module '../../platform/db/tables' {
  interface Tables {
    itemFingerprints: {
      itemId: string;
      fingerprint: JSONColumnType<Fingerprint>;
      /** True once an editor has placed the item. Automatic joining never moves it. */
      isPinned: Generated<boolean>;
    };
    itemLookupKeys: { lookupKey: string; publishedAt: Date; itemId: string };
  }
}
