import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { InvalidArgumentError } from 'commander';
import { CommandError, getErrorCode } from '../../tooling/errors';

const MAX_PORT = 65_535;

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) throw new InvalidArgumentError(`Use 0 to ${MAX_PORT}.`);
  return Number(text);
}

/** Returns `port` if it is free, or any free port if `port` is 0. */
export async function resolveFreePort(port: number, optionName: string): Promise<number> {
  try {
    // macOS lets a wildcard and a loopback listener share a port, so both are probed.
    return await probePort(await probePort(port), '127.0.0.1');
  } catch (error) {
    const explanation =
      getErrorCode(error) === 'EADDRINUSE'
        ? 'is in use. Stop the program that uses it, or'
        : `is not available (${getErrorCode(error)}):`;
    throw new CommandError(`Port ${port} ${explanation} run npm run dev -- ${optionName} PORT`);
  }
}

async function probePort(port: number, host?: string): Promise<number> {
  const server = createServer((socket) => socket.destroy()).listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address)
    throw new CommandError('This computer has no network address. Connect it, or run without --lan.');
  return address;
}
