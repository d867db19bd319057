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

export interface SearchTables {
  searchDocuments: SearchDocument;
  searchPostings: SearchPosting;
}
