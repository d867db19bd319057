import type { Generated } from 'kysely';

declare module '../platform/db/tables' {
  interface Tables {
    /** `version` changes whenever an event of the company's history does. A company without a row has no history. */
    historyVersions: { companyId: string; version: Generated<string> };
  }
}
