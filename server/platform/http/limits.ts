/** Costs are in the unit of `getDocumentCost`. */
export const API_LIMITS = {
  requestBytes: 64 * 1024,
  uploadTimeoutMs: 30_000,
  socketMessageBytes: 16 * 1024,
  /** Messages, pings and pongs. */
  socketFramesPerMinute: 120,
  /** Unsent bytes beyond the operating system's buffer. */
  socketBufferBytes: 32 * 1024,
  cachedDocuments: 1024,
  documentTokens: 1500,
  /** The standard introspection query needs 15. */
  documentDepth: 16,
  aliasLength: 64,
  documentCost: 250_000,
  /** Lower, because a subscription runs again for each event. */
  subscriptionCost: 5000,
  subscriptionsPerSocket: 10,
  /** In one process. Subscribers of the same document count once. */
  distinctSubscriptions: 20,
};

/** Capacities are the total cost of the requests that run at once in one process. */
export const ADMISSION_LIMITS = {
  /** About 60 feed pages. */
  capacity: 1_000_000,
  /** Two feed pages, which leaves most of the event loop and of the database to news and alerts. */
  capacityDuringUrgentJobs: 30_000,
  operationCapacity: 125_000,
  maxWaitingCount: 5000,
  /** Half of the app's request timeout. */
  maxWaitMs: 10_000,
  leaseMs: 1000,
};

/** The cost of each action, in addition to that of its document. */
export const ACTION_COSTS = {
  request: 1000,
  sharePage: 5000,
  /** It serializes up to 3,000 entries. */
  calendarFeed: 100_000,
  /** Parsing, validating and compiling a document that is not in the cache. */
  uncachedDocument: 50_000,
};
