import { SECOND_MS } from '@hearthcut/core/durations';
import closeWithGrace from 'close-with-grace';
import type { RunningServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 30 * SECOND_MS;

/** Drains `server` and exits on a termination signal or an uncaught error. */
export function registerShutdownHandlers(server: RunningServer): void {
  const { logger } = server.context;
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'stopping after an uncaught error');
    else logger.info({ signal }, 'stopping');
    await server.stop();
  });
}
