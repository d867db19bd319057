import { toEventFacts } from '@egx/server/api/events/facts';
import { expect, test } from 'vitest';
import { readOfficialItem, readRelease } from '../../support/reading';

test.each([
  'بيان من الشركة بشأن تقدمها بعرض شراء إجباري للاستحواذ على 90% من أسهم شركة البردي للورق',
  'FRA approved the mandatory tender offer on the shares of Papyrus Paper',
])('puts the target of "%s" before its issuer', (body) => {
  expect(readRelease(body).companyIds).toEqual(['PAPR', 'GLAS']);
});

test('marks the target as unknown when neither of two companies has a role', () => {
  expect(readRelease('FRA approved the Papyrus Paper tender offer').facts.hasUnknownTarget).toBe(true);
});

test('the API gives no price for an offer whose target is unknown', () => {
  expect(toEventFacts(readRelease('The Papyrus Paper tender offer at EGP 4 per share'))).toBeNull();
});

test("does not take a bidder's second share line for the target", () => {
  const reading = readOfficialItem(
    'Release from Marsa Bank (DUAL.CA-DUALA.CA)',
    'The board approved submitting a purchase offer for the shares of Gull Foods',
  );
  expect(reading.facts.action).toBe('acquisition');
});
