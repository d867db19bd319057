import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { DOCUMENT_DIRECTORY } from '../sample-market/document-stories';

/** Serves the sample market's PDFs on loopback, as the exchange's site serves real ones. */
export async function startDocumentServer(port = 0): Promise<{ origin: string; stop: () => Promise<void> }> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: DOCUMENT_DIRECTORY });
  return { origin: await server.listen({ host: '127.0.0.1', port }), stop: () => server.close() };
}
