export async function seedFixture({ server, companyId }) {
  await server.db
    .insertInto('quotes')
    .values({ companyId, asOf: '2026-06-17T11:00:00+03:00', last: 80, changePct: 1, currency: 'EGP' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const fields = {
  'Query.companies': { access: 'public' },
  'Query.market': { access: 'public' },
  'Query.holidays': { access: 'public' },
  'Query.marketState': { access: 'public' },
  'Query.stock': { access: 'public', getArguments: ({ companyId }) => ({ id: companyId }) },
  'Query.companyHistory': { access: 'public', getArguments: ({ companyId }) => ({ companyId }) },
  'Query.companyHistories': {
    access: 'public',
    getArguments: ({ companyId }) => ({ companyIds: [companyId] }),
  },
  'Query.company': { access: 'public', getArguments: ({ companyId }) => ({ id: companyId }) },
};
