import { registerShutdownHandlers } from '@hearthcut/server/shutdown';
import { once } from 'node:events';
import { startDevServer } from '../../dev/server/start-dev-server';
import type { Breakpoint } from './api-process';

const server = await startDevServer({
  databaseUrl: String(process.env.DATABASE_URL),
  environment: process.env,
});
registerShutdownHandlers(server);

function pauseUntilResumed() {
  process.send?.('paused');
  return once(process, 'message');
}

function setBreakpoint({ adapter, method, position }: Breakpoint) {
  const target = server.context[adapter];
  const original = Reflect.get(target, method);
  Reflect.set(target, method, async (...parameters: unknown[]) => {
    Reflect.set(target, method, original);
    if (position === 'call') await pauseUntilResumed();
    const result = await original(...parameters);
    if (position === 'return') await pauseUntilResumed();
    return result;
  });
  process.send?.('set');
}

process.on('message', (message: Breakpoint | 'resume') => {
  if (message !== 'resume') setBreakpoint(message);
});
process.on('disconnect', () => process.exit(1));
process.send?.(server.url);
