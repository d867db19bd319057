import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Every event card starts with its importance badge. */
export function getEventCards(page) {
  return page.getByRole('button', { name: /^(Importance|الأهمية) \d/ });
}

export async function expectNoSeriousAxeViolation(page) {
  // Other result types cost time: axe computes a selector for each of their nodes.
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect(seriousViolations).toEqual([]);
}
