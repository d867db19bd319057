export interface AccountDeletion {
  idDigest: string;
  accountCreatedAt: Date;
  deletedAt: Date;
}

declare module '../platform/db/tables' {
  interface Tables {
    accountDeletions: AccountDeletion;
  }
}
