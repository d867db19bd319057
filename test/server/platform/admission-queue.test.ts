import { createAdmissionQueue } from '@egx/server/platform/http/admission-queue';
import { times } from 'es-toolkit/compat';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const LIMITS = { operationCapacity: 2, maxWaitingCount: 10, maxWaitMs: 500, leaseMs: 1000 };

let capacity;
let enqueueRequest;
let admitted;
let refused;

beforeEach(() => {
  vi.useFakeTimers();
  capacity = 1;
  admitted = [];
  refused = [];
  enqueueRequest = createAdmissionQueue({ ...LIMITS, getCapacity: () => capacity });
});
afterEach(() => vi.useRealTimers());

/** `name` is `client/operation`. */
function addRequest(name, cost = 1) {
  const ticket = enqueueRequest(...name.split('/'), cost);
  void ticket.isAdmitted.then((isAdmitted) => (isAdmitted ? admitted : refused).push(name));
  return ticket;
}

function addShortRequest(name) {
  const ticket = addRequest(name);
  void ticket.isAdmitted.then(ticket.release);
}

const settleQueue = () => vi.advanceTimersByTimeAsync(100);

test.each([
  ['clients', 'neighbour/feed'],
  ['the operations of one client', 'carrier/event'],
])('%s take turns', async (_subject, otherName) => {
  times(5, () => addShortRequest('carrier/feed'));
  addShortRequest(otherName);
  await settleQueue();
  expect(admitted.indexOf(otherName)).toBe(2);
});

test('the client with the least cost running goes first', async () => {
  capacity = 6;
  addRequest('heavy/search', 5);
  const ticket = addRequest('light/feed');
  addRequest('heavy/calendar');
  addRequest('light/event');
  ticket.release();
  await settleQueue();
  expect(admitted).toEqual(['heavy/search', 'light/feed', 'light/event']);
});

test('one operation of a client does not get the whole capacity', async () => {
  capacity = 10;
  times(5, () => addRequest('carrier/feed'));
  await settleQueue();
  expect(admitted).toHaveLength(LIMITS.operationCapacity);
});

test('lowering the cost of a running request admits the next', async () => {
  capacity = 2;
  const ticket = addRequest('first/feed', 5);
  addRequest('second/feed');
  ticket.setCost(1);
  await settleQueue();
  expect(admitted).toEqual(['first/feed', 'second/feed']);
});

test('a request is refused after the maximum wait', async () => {
  addRequest('first/feed');
  addRequest('second/feed');
  await vi.advanceTimersByTimeAsync(LIMITS.maxWaitMs);
  expect(refused).toEqual(['second/feed']);
});

test('a full queue refuses a request of its longest operation', async () => {
  times(LIMITS.maxWaitingCount + 1, () => addRequest('carrier/flood'));
  addRequest('carrier/feed');
  await settleQueue();
  expect(refused).toEqual(['carrier/flood']);
});

test('a request that is never released holds its capacity only for the lease', async () => {
  addRequest('first/sign-in');
  await vi.advanceTimersByTimeAsync(LIMITS.leaseMs);
  expect(await addRequest('second/feed').isAdmitted).toBe(true);
});

test('cancelling removes a waiting request, but frees nothing of a running one', async () => {
  const tickets = [addRequest('running/feed'), addRequest('waiting/feed')];
  addRequest('last/feed');
  for (const ticket of tickets) ticket.cancel();
  await settleQueue();
  expect({ admitted, refused }).toEqual({ admitted: ['running/feed'], refused: ['waiting/feed'] });
});
