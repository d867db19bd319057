export const fields = {
  'Query.about': { access: 'public' },
  'Query.filingsBehindSince': { access: 'public' },
  'Query.sourceStatuses': { access: 'editor' },
};
