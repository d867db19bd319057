import { createUser } from '../../support/accounts';

/**
 * Each file in `declarations/` covers one subject, and exports:
 * - `fields`: for each root field, `access` ('public', 'user' or 'editor') and `getArguments(fixture)`, which
 *   names the owner's rows wherever the field takes an id. A subscription adds `triggerEvent(fixture)`.
 *   A nested field is listed only if it has required arguments.
 * - `seedFixture(fixture)`, optionally: stores the subject's rows, and adds text that identifies them to
 *   `fixture.ownerSecrets` or `fixture.editorSecrets`.
 */
const subjects = Object.values(import.meta.glob('./declarations/*.ts', { eager: true }));

export const declarations = Object.assign({}, ...subjects.map((subject) => subject.fields));

/** Creates a new owner with a row in each user table. */
export async function createFixture(server) {
  const owner = await createUser(server);
  const companyId = server.runtime.companies.getDirectory().findBySymbol('COMI').id;
  const fixture = { server, owner, companyId, ownerSecrets: [owner.email], editorSecrets: [] };
  for (const subject of subjects) await subject.seedFixture?.(fixture);
  return fixture;
}
