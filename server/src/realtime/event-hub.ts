import type {
  ClientToServerEvents,
  ServerEventPayloads,
} from '@hearthcut/core/schemas/socket-events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { once } from 'node:events';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { Server, type DefaultEventsMap } from 'socket.io';
import type { Session } from '../accounts/sessions';
import { createPool } from '../database/connection';
import type { Settings } from '../settings';

export type SocketServer = Server<
  ClientToServerEvents,
  DefaultEventsMap,
  DefaultEventsMap,
  Session
>;

/** Sends an event to every socket of the given users, on any API process. */
export type PublishEvent = <Name extends keyof ServerEventPayloads>(
  // Not empty: socket.io broadcasts to everyone when given no room.
  userIds: [string, ...string[]],
  name: Name,
  payload: ServerEventPayloads[Name],
) => void;

export interface EventHub {
  io: SocketServer;
  publishEvent: PublishEvent;
  close(): Promise<void>;
}

const MAX_PACKET_BYTES = 4096;

/** The adapter reconnects without releasing its dead LISTEN client, which would exhaust the pool. */
function releaseEndedClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
}

/** Resolves once this process hears the events of the others. */
export async function startEventHub(settings: Settings, logger: Logger): Promise<EventHub> {
  // One connection listens and one notifies, which keeps this process's events in order.
  const pool = createPool(settings.DATABASE_URL, logger, { max: 2 });
  releaseEndedClients(pool);

  const errorHandler = (err: Error): void => logger.warn({ err }, 'socket event not relayed');
  const adapter = createAdapter(pool, { errorHandler });
  const [listeningClient] = await once(pool, 'acquire');
  const io: SocketServer = new Server({
    adapter,
    cors: { origin: settings.CORS_ORIGINS },
    maxHttpBufferSize: MAX_PACKET_BYTES,
    serveClient: false,
  });
  // Waits for LISTEN: an adapter closed before then never releases its client.
  await once(listeningClient, 'drain');

  return {
    io,
    publishEvent: (userIds, name: string, payload) => void io.to(userIds).emit(name, payload),
    close: async () => {
      await io.close();
      // Queued behind the unsent events, which ending the pool would discard.
      await pool.query('select').catch(errorHandler);
      await pool.end();
    },
  };
}
