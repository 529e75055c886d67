import { DomainError } from '@hearthcut/core/errors';
import {
  locationPingSchema,
  type PingAcknowledgement,
} from '@hearthcut/core/schemas/socket-events';
import { authenticateToken, type Session } from '../accounts/sessions';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { toDomainError } from '../http/error-replies';
import { recordLocationPing } from '../tracking/location-pings';
import type { SocketServer } from './event-hub';

async function handlePing(
  context: AppContext,
  session: Session,
  payload: unknown,
): Promise<PingAcknowledgement> {
  try {
    await context.rateLimiter.consume('requestsPerUser', session.userId);
    const ping = locationPingSchema.safeParse(payload);
    if (!ping.success) throw new DomainError('invalid_input');
    await recordLocationPing(context, session.userId, ping.data);
    return { isAccepted: true };
  } catch (error) {
    return { isAccepted: false, code: toDomainError(error, context.logger).code };
  }
}

export function serveSockets(io: SocketServer, app: App, context: AppContext): void {
  io.attach(app.server);
  // Closing the transport, and not the socket, makes clients reconnect to another process.
  app.addHook('preClose', async () => void io.engine.close());

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      socket.data = await authenticateToken(context, typeof token === 'string' ? token : '');
      await context.rateLimiter.consume('requestsPerUser', socket.data.userId);
      next();
    } catch (thrown) {
      const error = toDomainError(thrown, context.logger);
      next(Object.assign(error, { data: error.toBody() }));
    }
  });

  io.on('connection', (socket) => {
    const session = socket.data;
    void socket.join(session.userId);

    const remainingMs = session.tokenExpiresAt.getTime() - context.clock.now().getTime();
    const expiryTimer = setTimeout(() => socket.disconnect(true), remainingMs);
    socket.on('disconnect', () => clearTimeout(expiryTimer));

    socket.on('location:ping', async (payload, acknowledge) => {
      const acknowledgement = await handlePing(context, session, payload);
      if (typeof acknowledge === 'function') acknowledge(acknowledgement);
    });
  });
}
