import type { VendorAdapters } from '@hearthcut/server/ports';
import { execaNode } from 'execa';
import { HttpClient } from './http-client';

/** Pauses the next call of an adapter method, before the vendor acts or before its reply returns. */
export interface Breakpoint {
  adapter: keyof VendorAdapters;
  method: string;
  position: 'call' | 'return';
}

export type ApiProcess = Awaited<ReturnType<typeof spawnApiProcess>>;

/** The real API with stand-in vendors, in a child process on a loopback port. */
export async function spawnApiProcess(environment: NodeJS.ProcessEnv) {
  const child = execaNode(new URL('api-process-entry.ts', import.meta.url), {
    nodeOptions: ['--import', 'tsx'],
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_POOL_SIZE: '4',
      // Longer than any test, so that a call paused at a breakpoint never times out.
      ADAPTER_TIMEOUT_MS: '180000',
      CODES_PER_ADDRESS_PER_HOUR: '100000',
      ...environment,
    },
    ipc: true,
    forceKillAfterDelay: false,
    reject: false,
  });
  const url = await child.getOneMessage().then(String, async () => {
    throw new Error(`The API process did not start: ${(await child).stderr}`);
  });

  return {
    url,
    stranger: new HttpClient(url),
    /** Resolves with the exit status and the output, once the process has exited. */
    stop: async (signal: NodeJS.Signals) => {
      child.kill(signal);
      const { exitCode, stdout, stderr } = await child;
      return { exitCode, stdout, stderr };
    },
    setBreakpoint: async (breakpoint: Breakpoint) => {
      const reached = child.getOneMessage({ filter: (message) => message === 'paused' });
      await Promise.all([child.getOneMessage(), child.sendMessage({ ...breakpoint })]);
      return { reached, resume: () => child.sendMessage('resume') };
    },
  };
}
