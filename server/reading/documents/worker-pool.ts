import workerpool from 'workerpool';
import { DocumentError } from '../../documents/errors';
import { MAX_HEAP_MEGABYTES, READ_TIMEOUT_MS } from '../../documents/limits';
import type { DocumentReader, DocumentReading } from '../../model/document';
import { describeError } from '../../platform/errors';
import { resolveServerPath } from '../../platform/paths';

const WASM_PAGES_PER_MEGABYTE = 16;

/**
 * Reads documents in child processes, which start on first use. Threads would not do: a crash in a native library
 * would end the server, and their memory limit does not cover WebAssembly.
 */
export function createDocumentReader(workerCount: number, timeoutMs = READ_TIMEOUT_MS): DocumentReader {
  const pool = workerpool.pool(resolveServerPath('reading/documents/worker.js'), {
    workerType: 'process',
    maxWorkers: Math.max(workerCount, 1),
    forkOpts: {
      serialization: 'advanced',
      // A worker parses untrusted files, so it gets none of the server's secrets.
      env: {},
      execArgv: [
        `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
        `--wasm-max-mem-pages=${MAX_HEAP_MEGABYTES * WASM_PAGES_PER_MEGABYTE}`,
      ],
    },
  });
  const shutdown = new AbortController();
  return {
    signal: shutdown.signal,
    async readDocument(bytes, context) {
      try {
        return (await pool.exec('readDocument', [bytes, context]).timeout(timeoutMs)) as DocumentReading;
      } catch (error) {
        if (error instanceof workerpool.Promise.TimeoutError)
          throw new DocumentError(`Reading timed out after ${timeoutMs} ms`);
        throw new DocumentError(
          error instanceof workerpool.TerminateError ? 'The worker process crashed' : describeError(error),
        );
      }
    },
    async stop() {
      shutdown.abort();
      await pool.terminate(true);
    },
  };
}
