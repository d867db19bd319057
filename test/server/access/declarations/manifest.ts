export const fields = {
  'Query.eventManifest': { access: 'public', getArguments: () => ({ minImportance: 1, companyIds: [] }) },
  'Query.events': {
    access: 'public',
    getArguments: ({ eventId, hiddenEventId }) => ({ ids: [eventId, hiddenEventId] }),
  },
};
