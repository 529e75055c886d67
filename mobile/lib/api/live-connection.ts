import { SECOND_MS } from '@hearthcut/core/durations';
import type { ErrorBody } from '@hearthcut/core/errors';
import type {
  ClientToServerEvents,
  ServerToClientEvents,
} from '@hearthcut/core/schemas/socket-events';
import { io, type Socket } from 'socket.io-client';
import type { ApiClient } from './api-client';

const REFUSED_HANDSHAKE_RETRY_MS = 2 * SECOND_MS;

export interface LiveConnection {
  socket: Socket<ServerToClientEvents, ClientToServerEvents>;
  /** Connects, and keeps reconnecting with a valid token until `closeConnection` is called. */
  openConnection(): void;
  closeConnection(): void;
}

export function createLiveConnection({ apiUrl, session }: ApiClient): LiveConnection {
  let sentToken: string | undefined;
  let rejectedToken: string | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket: LiveConnection['socket'] = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: async (sendHandshake) => {
      // If the refresh fails, the server refuses the empty handshake, which schedules a retry.
      sentToken = await session.getAccessToken(rejectedToken).catch(() => undefined);
      sendHandshake({ token: sentToken });
    },
  });

  // socket.io reconnects after a network failure, but not after the server refuses or closes it.
  socket.on('connect_error', (error: Error & { data?: Partial<ErrorBody> }) => {
    if (socket.active || !session.getCredentials()) return;
    if (error.data?.code === 'unauthenticated') rejectedToken = sentToken;
    retryTimer = setTimeout(() => socket.connect(), REFUSED_HANDSHAKE_RETRY_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason !== 'io server disconnect') return;
    rejectedToken = sentToken;
    socket.connect();
  });

  return {
    socket,
    openConnection: () => socket.connect(),
    closeConnection() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
}
