export interface SearchDocument {
  eventId: string;
  rankedAt: Date;
  terms: string[];
}

export interface SearchPosting {
  term: string;
  rankedAt: Date;
  eventId: string;
}

declare module '../platform/db/tables' {
  interface Tables {
    searchDocuments: SearchDocument;
    searchPostings: SearchPosting;
  }
}
