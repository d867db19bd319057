import { deriveMatters } from '@egx/server/events/matters/derive';

let statementCount = 0;

/** Each created statement is filed a second after the previous one of its day. */
export function createStatement(topic, facts, { day = '2027-01-10', ...overrides } = {}) {
  statementCount += 1;
  return {
    eventId: `event-${statementCount}`,
    threadId: null,
    filedAtMs: Date.parse(`${day}T07:00:00Z`) + statementCount * 1000,
    day,
    sequence: '',
    isOfficial: true,
    importance: 3,
    companyIds: ['company-1'],
    topic,
    stage: 'unstated',
    facts,
    ...overrides,
  };
}

/** Returns the effects of the statements of each matter. */
export function listEffects(statements) {
  return deriveMatters(statements).map((matter) => matter.statements.map(({ effect }) => effect));
}
