export const fields = {
  // The fixture's hidden event is about this company.
  'Query.searchEvents': { access: 'public', getArguments: () => ({ text: 'COMI' }) },
  'Query.checkMessage': { access: 'public', getArguments: () => ({ text: 'COMI dividend' }) },
};
