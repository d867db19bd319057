export const fields = {
  'Query.filingsBehindSince': { access: 'public' },
  'Query.sourceStatuses': { access: 'editor' },
};
