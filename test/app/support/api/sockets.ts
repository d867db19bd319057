import { act } from '@testing-library/react-native';
import { api, executeOperation } from './resolvers';

const openSockets = new Set();

beforeEach(() => openSockets.clear());

/** Sends `value` to the app's subscribers of a field of `Subscription`. */
export async function emitSubscription(fieldName, value) {
  api[fieldName].mockReturnValue(value);
  await act(async () => {
    for (const socket of openSockets) {
      for (const [id, request] of socket.subscriptions) {
        if (request.query.includes(fieldName))
          socket.receiveMessage({ type: 'next', id, payload: await executeOperation(request) });
      }
    }
  });
}

/** Drops every connection, as a restart of the server does. */
export function closeSockets() {
  for (const socket of openSockets) socket.close();
}

/** Returns a `WebSocket` whose peer speaks graphql-transport-ws. */
export function createWebSocketClass(isOnline) {
  return class FakeWebSocket {
    static CONNECTING = 0;
    static OPEN = 1;
    static CLOSING = 2;
    static CLOSED = 3;

    readyState = FakeWebSocket.CONNECTING;
    subscriptions = new Map();

    constructor() {
      queueMicrotask(() => (isOnline() ? this.open() : this.close()));
    }

    open() {
      this.readyState = FakeWebSocket.OPEN;
      openSockets.add(this);
      this.onopen();
    }

    close(code = 1006) {
      this.readyState = FakeWebSocket.CLOSED;
      openSockets.delete(this);
      this.onclose({ code, reason: '' });
    }

    send(text) {
      const { type, id, payload } = JSON.parse(text);
      if (type === 'connection_init') this.receiveMessage({ type: 'connection_ack' });
      if (type === 'ping') this.receiveMessage({ type: 'pong' });
      if (type === 'subscribe') this.subscriptions.set(id, payload);
      if (type === 'complete') this.subscriptions.delete(id);
    }

    receiveMessage(message) {
      queueMicrotask(() => this.onmessage?.({ data: JSON.stringify(message) }));
    }
  };
}
