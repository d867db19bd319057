import type { CodePurpose, Role } from '@egx/rules/accounts';
import type { Language } from '@egx/rules/language';
import type { Generated, Selectable } from 'kysely';

interface UserTable {
  id: Generated<number>;
  email: string;
  passwordHash: string;
  role: Generated<Role>;
  lang: Language;
  alertThreshold: Generated<number>;
  /** HH:mm:ss in `timeZone`. */
  quietStart: string | null;
  quietEnd: string | null;
  timeZone: Generated<string>;
  rateAlerts: Generated<boolean>;
  cutOffReminders: Generated<boolean>;
  briefingAlerts: Generated<boolean>;
  largeMoveAlerts: Generated<boolean>;
  createdAt: Date;
}

interface SessionTable {
  id: Generated<string>;
  userId: number;
  familyDigest: string;
  tokenDigest: string;
  createdAt: Date;
  refreshedAt: Date;
  expiresAt: Date;
}

interface ChallengeTable {
  id: Generated<string>;
  purpose: CodePurpose;
  email: string;
  lang: Language;
  passwordHash: string | null;
  codeDigest: string;
  codeChallenge: string;
  attemptCount: Generated<number>;
  expiresAt: Date;
}

interface AttemptCounterTable {
  key: string;
  points: number;
  /** Unix time in milliseconds. */
  expire: string | null;
}

export type UserRow = Selectable<UserTable>;
export type ChallengeRow = Selectable<ChallengeTable>;

declare module '../platform/db/tables' {
  interface Tables {
    users: UserTable;
    sessions: SessionTable;
    challenges: ChallengeTable;
    attemptCounters: AttemptCounterTable;
  }
}
