import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** Opens an acknowledged graphql-transport-ws connection. `messages` holds what the server sent after that. */
export async function openSocket(serverUrl, options = {}) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/graphql`, 'graphql-transport-ws', options);
  onTestFinished(() => socket.terminate());
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  const messages = [];
  const sendMessage = (message) => socket.send(JSON.stringify(message));
  await once(socket, 'open');
  sendMessage({ type: 'connection_init' });
  await Promise.race([once(socket, 'message'), closeCode]);
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  return {
    socket,
    messages,
    closeCode,
    sendMessage,
    subscribe: (id, query = 'subscription { eventPublished { id } }') =>
      sendMessage({ type: 'subscribe', id, payload: { query } }),
  };
}
