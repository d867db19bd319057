import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { PushMessage, PushOutcome, PushSender } from '@egx/server/model/push-sender';
import { WebSocket, WebSocketServer } from 'ws';

interface SocketSender extends PushSender {
  port: number;
}

/**
 * Stands in for FCM and APNs. An open app connects to `ws://HOST:PORT/?token=PUSH_TOKEN` and receives each of its
 * notifications as one JSON text frame.
 */
export async function startSocketSender(host = '127.0.0.1'): Promise<SocketSender> {
  const server = new WebSocketServer({ host, port: 0 });
  const tokensBySocket = new WeakMap<WebSocket, string | null>();
  server.on('connection', (socket, request) => {
    tokensBySocket.set(socket, new URLSearchParams(request.url?.split('?')[1]).get('token'));
    socket.on('error', () => socket.terminate());
  });
  await once(server, 'listening');

  function sendMessage({ token, notification }: PushMessage): PushOutcome {
    const sockets = [...server.clients].filter(
      (socket) => tokensBySocket.get(socket) === token && socket.readyState === WebSocket.OPEN,
    );
    if (sockets.length === 0) return { status: 'retryable', reason: 'No open app has this push token' };
    for (const socket of sockets) socket.send(JSON.stringify(notification));
    return { status: 'accepted' };
  }

  return {
    port: (server.address() as AddressInfo).port,
    sendBatch: (messages) => Promise.resolve(messages.map(sendMessage)),
    async close() {
      for (const socket of server.clients) socket.terminate();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
