/** Costs are in the unit of `getDocumentCost`. */
export const API_LIMITS = {
  requestBytes: 64 * 1024,
  uploadTimeoutMs: 30_000,
  socketMessageBytes: 16 * 1024,
  documentTokens: 1500,
  /** The standard introspection query needs 15. */
  documentDepth: 16,
  aliasLength: 64,
  documentCost: 250_000,
  /** Lower, because a subscription runs again for each event. */
  subscriptionCost: 5000,
  subscriptionsPerSocket: 10,
};

/** What each action takes from its network's rate limit, in addition to the cost of its document. */
export const ACTION_COSTS = {
  request: 1000,
  socketMessage: 1000,
  sharePage: 5000,
  /** It serializes up to 3,000 entries. */
  calendarFeed: 100_000,
  /** Parsing, validating and compiling a document that is not in the cache. */
  uncachedDocument: 50_000,
};
