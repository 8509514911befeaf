import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import closeWithGrace from 'close-with-grace';
import { createApp, type AppOptions } from './app.js';
import { checkpointDatabase } from './db/database.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Listens until SIGINT or SIGTERM, then finishes the open requests and closes the database. */
export function startServer(port: number, options: AppOptions): void {
  const { db, logger } = options;
  const app = createApp(options);
  const server = serve({ fetch: handleRequest, port }, (address) => {
    logger.info({ port: address.port }, 'Server listening');
  });

  async function handleRequest(request: Request, bindings: object): Promise<Response> {
    const response = await app.fetch(request, bindings);
    // A proxy would otherwise keep using its connection until SHUTDOWN_TIMEOUT_MS.
    if (!server.listening) response.headers.set('Connection', 'close');
    return response;
  }

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'Server stopping after an uncaught error');
    else logger.info({ signal }, 'Server stopping');
    if (server.listening) await promisify(server.close.bind(server))();
    await checkpointDatabase(db);
    db.$client.close();
  });
}
