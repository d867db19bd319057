import { planRetry } from '@egx/server/alerts/retries';
import { sum } from 'es-toolkit';
import { expect, test } from 'vitest';

function createAttempt(deviceId, retryAfterSeconds = undefined) {
  return { deviceId, outcome: { status: 'retryable', reason: 'unavailable', retryAfterSeconds } };
}

function listDelays(attempts) {
  const delays = [];
  let plan = planRetry(attempts, undefined, new Date(0));
  while (plan) {
    delays.push(plan.delaySeconds);
    plan = planRetry(attempts, plan.retry, new Date(Math.ceil(sum(delays) * 1000) + 1));
  }
  return delays;
}

test('the delay doubles from one second', () => {
  const exponents = listDelays([createAttempt(1)]).map((delay) => Math.floor(Math.log2(delay)));
  expect(exponents.slice(0, 5)).toEqual([0, 1, 2, 3, 4]);
});

test('the last retry is 60 seconds after the first failure', () => {
  expect(sum(listDelays([createAttempt(1)]))).toBeCloseTo(60, 1);
});

test('no retry comes before the delay that the provider asks for', () => {
  expect(listDelays([createAttempt(1, 25)])).toEqual([25, 25]);
});

test('a delay of exactly 60 seconds allows one retry', () => {
  expect(listDelays([createAttempt(1, 60)])).toEqual([60]);
});

test('a delay past the deadline drops only its own device', () => {
  const plan = planRetry([createAttempt(1, 600), createAttempt(2)], undefined, new Date(0));
  expect(plan.retry.deviceIds).toEqual([2]);
});
