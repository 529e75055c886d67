import { loadAdapters } from './load-adapters';
import { parseEnvironment, productionEnvironmentSchema } from './settings';
import { registerShutdownHandlers } from './shutdown';
import { startServer } from './start-server';

try {
  const settings = parseEnvironment(productionEnvironmentSchema, process.env);
  const adapters = await loadAdapters(settings.ADAPTERS_MODULE);
  const clock = { now: () => new Date() };
  registerShutdownHandlers(await startServer({ settings, ports: { ...adapters, clock } }));
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Hearthcut cannot start. ${message || code}`);
  process.exit(1);
}
