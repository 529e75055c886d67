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
  { relay: (events: UserEvent[]) => void },
  Session
>;

/** Sends an event to every socket of the given users, on any API process. */
export type PublishEvent = <Name extends keyof ServerEventPayloads>(
  // Not empty: socket.io broadcasts to everyone when given no room.
  userIds: [string, ...string[]],
  name: Name,
  payload: ServerEventPayloads[Name],
) => void;

type UserEvent = [userIds: string[], name: string, payload: object];

export interface EventHub {
  io: SocketServer;
  publishEvent: PublishEvent;
  close(): Promise<void>;
}

const MAX_PACKET_BYTES = 4096;

// Each NOTIFY queues behind other commits, so one for every event could not keep up with them.
const RELAY_DELAY_MS = 5;
// A larger batch could exceed NOTIFY's 8,000 bytes, and would then travel out of order.
const MAX_RELAY_BATCH_SIZE = 25;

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

  const unrelayedEvents: UserEvent[] = [];
  let relayTimer: NodeJS.Timeout | undefined;

  function emitLocally([userIds, name, payload]: UserEvent): void {
    io.local.to(userIds).emit(name, payload);
  }

  function relayEvents(): void {
    clearTimeout(relayTimer);
    if (unrelayedEvents.length > 0) io.serverSideEmit('relay', unrelayedEvents.splice(0));
  }

  function publishEvent(...event: UserEvent): void {
    emitLocally(event);
    const count = unrelayedEvents.push(event);
    if (count === 1) relayTimer = setTimeout(relayEvents, RELAY_DELAY_MS);
    else if (count === MAX_RELAY_BATCH_SIZE) relayEvents();
  }

  io.on('relay', (events) => events.forEach(emitLocally));

  return {
    io,
    publishEvent,
    close: async () => {
      relayEvents();
      await io.close();
      // Queued behind the unsent events, which ending the pool would discard.
      await pool.query('select').catch(errorHandler);
      await pool.end();
    },
  };
}
