import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import closeWithGrace from 'close-with-grace';
import { createApp, type AppOptions } from './app.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Listens until SIGINT or SIGTERM, then finishes the open requests and closes the database. */
export function startServer(port: number, options: AppOptions): void {
  const { db, logger } = options;
  const server = serve({ fetch: createApp(options).fetch, port }, (address) => {
    logger.info({ port: address.port }, 'Server listening');
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'Server stopping after an uncaught error');
    else logger.info({ signal }, 'Server stopping');
    if (server.listening) await promisify(server.close.bind(server))();
    db.$client.close();
  });
}
