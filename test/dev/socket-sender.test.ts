import { once } from 'node:events';
import { afterEach, beforeEach, expect, test } from 'vitest';
import WebSocket from 'ws';
import { startSocketSender } from '../../dev/stand-ins/socket-sender';

const NOTIFICATION = { id: 'id', title: 'Test alert', body: 'Body', data: { kind: 'test' } };

let sender, socket;
beforeEach(async () => {
  sender = await startSocketSender();
  socket = new WebSocket(`ws://127.0.0.1:${sender.port}/?token=connected`);
  await once(socket, 'open');
});
afterEach(() => sender.close());

test('a connected app receives its notification as one JSON frame', async () => {
  const frame = once(socket, 'message');
  expect(await sender.sendBatch([{ token: 'connected', notification: NOTIFICATION }])).toEqual([
    { status: 'accepted' },
  ]);
  expect(JSON.parse((await frame)[0])).toEqual(NOTIFICATION);
});

test('a token without a connection is retryable', async () => {
  expect(await sender.sendBatch([{ token: 'other', notification: NOTIFICATION }])).toMatchObject([
    { status: 'retryable' },
  ]);
});
