import { maxBy } from 'es-toolkit';

export interface AdmissionLimits {
  /** A request starts while the cost of all running requests is below this. It is read at each decision. */
  getCapacity(): number;
  /** The same limit for one operation of one client. */
  operationCapacity: number;
  maxWaitingCount: number;
  maxWaitMs: number;
  /** After this long a request is assumed to wait for I/O, such as a mail server, and no longer counts as running. */
  leaseMs: number;
}

export interface Ticket {
  /** Resolves to false if the request waited too long, was displaced from a full queue or was cancelled. */
  isAdmitted: Promise<boolean>;
  /** Has no effect once the request is admitted: its work goes on without the client. */
  cancel: () => void;
  /** Replaces the cost of a running request. */
  setCost: (cost: number) => void;
  release: () => void;
}

export type EnqueueRequest = (clientKey: string, operationKey: string, cost: number) => Ticket;

interface Share {
  runningCost: number;
  /** Rises with each admission, so that equal shares take turns. */
  turn: number;
}

interface Client extends Share {
  key: string;
  operations: Map<string, Operation>;
}

interface Operation extends Share {
  key: string;
  client: Client;
  waiting: Set<QueuedRequest>;
  running: Set<QueuedRequest>;
}

interface QueuedRequest {
  operation: Operation;
  cost: number;
  timer?: NodeJS.Timeout;
  settle?: (isAdmitted: boolean) => void;
}

/**
 * A fair queue. The client with the least cost running goes next, and within it the operation with the least, so that
 * a flood waits behind itself. It holds nothing about a client that has no open request.
 */
export function createAdmissionQueue(limits: AdmissionLimits): EnqueueRequest {
  const clients = new Map<string, Client>();
  const waitingOperations = new Set<Operation>();
  let waitingCount = 0;
  let runningCost = 0;
  let lastTurn = 0;

  function getOperation(clientKey: string, key: string): Operation {
    const client: Client = clients.get(clientKey) ?? {
      key: clientKey,
      runningCost: 0,
      turn: lastTurn,
      operations: new Map(),
    };
    const operation = client.operations.get(key) ?? {
      key,
      runningCost: 0,
      turn: lastTurn,
      client,
      waiting: new Set(),
      running: new Set(),
    };
    clients.set(clientKey, client);
    client.operations.set(key, operation);
    return operation;
  }

  function addRunningCost(operation: Operation, cost: number): void {
    runningCost += cost;
    operation.runningCost += cost;
    operation.client.runningCost += cost;
  }

  function stopWaiting(request: QueuedRequest, isAdmitted: boolean): void {
    const { operation } = request;
    waitingCount -= 1;
    operation.waiting.delete(request);
    if (operation.waiting.size === 0) waitingOperations.delete(operation);
    clearTimeout(request.timer);
    request.settle?.(isAdmitted);
  }

  function deleteIfIdle({ key, client, waiting, running }: Operation): void {
    if (waiting.size + running.size === 0) client.operations.delete(key);
    if (client.operations.size === 0) clients.delete(client.key);
  }

  function refuseRequest(request: QueuedRequest | undefined): void {
    if (!request?.operation.waiting.has(request)) return;
    stopWaiting(request, false);
    deleteIfIdle(request.operation);
  }

  function finishRequest(request: QueuedRequest): void {
    if (!request.operation.running.delete(request)) return;
    clearTimeout(request.timer);
    addRunningCost(request.operation, -request.cost);
    deleteIfIdle(request.operation);
    admitRequests();
  }

  function admitRequests(): void {
    while (runningCost < limits.getCapacity()) {
      const [request] = selectNextOperation(waitingOperations, limits.operationCapacity)?.waiting ?? [];
      if (!request) return;
      const { operation } = request;
      stopWaiting(request, true);
      operation.running.add(request);
      operation.turn = operation.client.turn = ++lastTurn;
      addRunningCost(operation, request.cost);
      request.timer = setTimeout(finishRequest, limits.leaseMs, request).unref();
    }
  }

  return (clientKey, operationKey, cost) => {
    const operation = getOperation(clientKey, operationKey);
    const request: QueuedRequest = { operation, cost };
    const isAdmitted = new Promise<boolean>((resolve) => (request.settle = resolve));
    request.timer = setTimeout(refuseRequest, limits.maxWaitMs, request);
    waitingCount += 1;
    operation.waiting.add(request);
    waitingOperations.add(operation);
    admitRequests();
    if (waitingCount > limits.maxWaitingCount) {
      const [oldestOfLongest] = maxBy([...waitingOperations], ({ waiting }) => waiting.size)?.waiting ?? [];
      refuseRequest(oldestOfLongest);
    }

    return {
      isAdmitted,
      cancel: () => refuseRequest(request),
      setCost(newCost) {
        if (!operation.running.has(request)) return;
        addRunningCost(operation, newCost - request.cost);
        request.cost = newCost;
        admitRequests();
      },
      // Deferred, so that requests without I/O cannot follow each other within one turn of the event loop.
      release: () => void setImmediate(finishRequest, request),
    };
  };
}

function selectNextOperation(operations: Iterable<Operation>, capacity: number): Operation | undefined {
  let next: Operation | undefined;
  for (const operation of operations) {
    if (operation.runningCost >= capacity) continue;
    if (!next || (compareShares(operation.client, next.client) || compareShares(operation, next)) < 0)
      next = operation;
  }
  return next;
}

function compareShares(first: Share, second: Share): number {
  return first.runningCost - second.runningCost || first.turn - second.turn;
}
