import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { InvalidArgumentError } from 'commander';
import { randomInt, retry } from 'es-toolkit';
import { CommandError, getErrorCode } from '../../tooling/errors';

const MAX_PORT = 65_535;
/** Below the ephemeral range, where any connection could take a port between its probe and its use. */
const ARBITRARY_PORTS = { min: 20_000, max: 30_000, attemptCount: 10 };

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) throw new InvalidArgumentError(`Use 0 to ${MAX_PORT}.`);
  return Number(text);
}

/** Returns `port` if it is free, or any free port if `port` is 0. */
export async function resolveFreePort(port: number, optionName: string): Promise<number> {
  const { min, max, attemptCount } = ARBITRARY_PORTS;
  if (port === 0) return retry(() => resolveFreePort(randomInt(min, max), optionName), attemptCount);
  try {
    // macOS lets a wildcard and a loopback listener share a port, so both are probed.
    await probePort(port);
    await probePort(port, '127.0.0.1');
    return port;
  } catch (error) {
    const explanation =
      getErrorCode(error) === 'EADDRINUSE'
        ? 'is in use. Stop the program that uses it, or'
        : `is not available (${getErrorCode(error)}):`;
    throw new CommandError(`Port ${port} ${explanation} run npm run dev -- ${optionName} PORT`);
  }
}

async function probePort(port: number, host?: string): Promise<void> {
  const server = createServer((socket) => socket.destroy()).listen(port, host);
  await once(server, 'listening');
  await once(server.close(), 'close');
}

export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address)
    throw new CommandError('This computer has no network address. Connect it, or run without --lan.');
  return address;
}
