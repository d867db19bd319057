import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { BrowserContext } from '@playwright/test';
import Fastify from 'fastify';
import { exportApp } from '../expo';
import { resolveProjectPath } from '../paths';

const EXPORT_DIRECTORY = resolveProjectPath('dev/app/dist');

/** What the development ribbon says about the data. */
export type DataSource = 'file' | 'sample';

interface DevSettings {
  apiUrl: string;
  pushPort?: number;
  dataSource?: DataSource;
}

/** Exports the development entry for the web. With `REUSE_EXPORT=1`, an existing export is kept. */
export async function exportWebApp(signal?: AbortSignal): Promise<void> {
  if (process.env.REUSE_EXPORT === '1' && existsSync(path.join(EXPORT_DIRECTORY, 'index.html'))) return;
  await exportApp('dev/app', ['--platform', 'web', '--output-dir', EXPORT_DIRECTORY], signal);
}

/** Serves the last export as a single-page app on a free loopback port. */
export async function serveWebApp(): Promise<{ url: string; stop: () => Promise<void> }> {
  const http = Fastify({ forceCloseConnections: true });
  await http.register(fastifyStatic, { root: EXPORT_DIRECTORY });
  // Only a navigation falls back to the page, so that a missing asset is still an error.
  http.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.code(404).send(),
  );
  return { url: await http.listen({ host: '127.0.0.1', port: 0 }), stop: () => http.close() };
}

export async function injectDevSettings(context: BrowserContext, settings: DevSettings): Promise<void> {
  await context.addInitScript(
    `globalThis.egxDev = { ...globalThis.egxDev, ...${JSON.stringify(settings)} };`,
  );
}
