import { once } from 'node:events';
import { CommandError } from '../../tooling/errors';
import { spawnExpo } from '../../tooling/expo';
import { waitUntil } from '../../tooling/wait-until';

const STOP_TIMEOUT_MS = 3000;

interface AppServerOptions {
  port: number;
  /** The `EXPO_PUBLIC_*` variables that dev/app reads. */
  appSettings: Record<string, string>;
  /** The address at which phones reach this computer. Without it, only this computer can connect. */
  lanAddress: string | undefined;
  signal: AbortSignal;
  onReady: () => void;
}

/** Runs Expo's development server until `signal` aborts. Rejects if the server exits by itself. */
export async function runAppServer({
  port,
  appSettings,
  lanAddress,
  signal,
  onReady,
}: AppServerOptions): Promise<void> {
  signal.throwIfAborted();
  const child = spawnExpo(
    'dev/app',
    ['start', '--port', String(port), lanAddress ? '--lan' : '--localhost'],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        ...appSettings,
        NODE_ENV: 'development',
        // `localhost` may resolve to ::1 first, but `adb reverse` and many clients connect to 127.0.0.1.
        NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
  );
  const exitPromise = once(child, 'exit');
  const hasExited = (): boolean => child.exitCode !== null || child.signalCode !== null;
  function stopChild(): void {
    child.kill();
    setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS).unref();
  }
  signal.addEventListener('abort', stopChild);
  // Covers an uncaught exception, which skips the `finally` block.
  process.once('exit', stopChild);

  const pageUrl = `http://127.0.0.1:${port}`;
  try {
    // Expo prints its address before it answers, so its start-up output is discarded.
    child.stdout?.resume();
    await waitUntil(async () => hasExited() || isReachable(pageUrl, signal), {
      description: 'the Expo server',
      intervalMs: 200,
      signal,
    });
    if (!hasExited()) await buildWebBundle(pageUrl, signal);
    child.stdout?.pipe(process.stdout);
    if (!hasExited()) onReady();
    await exitPromise;
    // Ctrl-C also reaches Expo, which may exit with code 0 before this process handles the signal.
    if (!signal.aborted && child.exitCode !== 0)
      throw new CommandError(
        `The Expo server exited (${child.exitCode ?? child.signalCode}). See its output above.`,
      );
  } finally {
    stopChild();
    await exitPromise;
  }
}

function isReachable(url: string, signal: AbortSignal): Promise<boolean> {
  return fetch(url, { method: 'HEAD', signal }).then(
    (response) => response.ok,
    () => false,
  );
}

/** Metro builds a bundle on its first request, during which a browser would show a blank page. */
async function buildWebBundle(pageUrl: string, signal: AbortSignal): Promise<void> {
  const html = await (await fetch(pageUrl, { signal })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${pageUrl} has no script element`);
  await (await fetch(new URL(bundlePath, pageUrl), { signal })).arrayBuffer();
}
