import { SECOND_MS } from '@hearthcut/core/durations';
import closeWithGrace from 'close-with-grace';
import { loadAdapters } from './load-adapters';
import { parseEnvironment, productionEnvironmentSchema } from './settings';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 30 * SECOND_MS;

try {
  const settings = parseEnvironment(productionEnvironmentSchema, process.env);
  const adapters = await loadAdapters(settings.ADAPTERS_MODULE);
  const clock = { now: () => new Date() };
  const server = await startServer({ settings, ports: { ...adapters, clock } });
  const { logger } = server.context;

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.fatal({ err }, 'stopping after an uncaught error');
    await server.stop();
  });
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Hearthcut cannot start. ${message || code}`);
  process.exit(1);
}
