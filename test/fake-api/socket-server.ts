import { DAY_MS } from '@hearthcut/core/durations';
import { DomainError } from '@hearthcut/core/errors';
import type { FakeApi } from './fake-api';
import { authenticateToken } from './sessions';

/** Packet prefixes, from https://socket.io/docs/v4/socket-io-protocol/. */
const PACKET_TYPES = {
  open: '0',
  connect: '40',
  disconnect: '41',
  event: '42',
  connectError: '44',
};

/** The heartbeat interval outlasts any test, so the fake sends no heartbeats. */
const HANDSHAKE = { sid: 'engine', upgrades: [], pingInterval: 20 * DAY_MS, pingTimeout: 0 };

/** The server's side of one socket.io connection. The app runs the real client against it. */
export function serveSocket(api: FakeApi, writePacket: (packet: string) => void) {
  const { state, clock } = api;
  let connection: { token: string; userId: string; expiryTimer: NodeJS.Timeout } | undefined;

  function sendPacket(type: keyof typeof PACKET_TYPES, data?: unknown) {
    writePacket(PACKET_TYPES[type] + (JSON.stringify(data) ?? ''));
  }

  function sendEvent(name: string, payload: unknown) {
    sendPacket('event', [name, payload]);
  }

  function endSession() {
    if (!connection) return;
    clearTimeout(connection.expiryTimer);
    state.socketEvents.off(connection.userId, sendEvent);
    connection = undefined;
  }

  function expireSession() {
    endSession();
    sendPacket('disconnect');
  }

  function handleHandshake({ token }: { token: string }) {
    endSession();
    try {
      const { session, remainingMs } = authenticateToken(state, token, clock.now());
      const expiryTimer = setTimeout(expireSession, remainingMs);
      connection = { token, userId: session.user.id, expiryTimer };
      state.socketEvents.on(connection.userId, sendEvent);
      sendPacket('connect', { sid: session.id });
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      sendPacket('connectError', { message: error.message, data: error.toBody() });
    }
  }

  function handleEvent([name, { bookingId, ...body }]: [string, { bookingId: string }]) {
    if (name !== 'location:ping') throw new Error(`The fake API has no handler for event ${name}.`);
    const headers = { authorization: `Bearer ${connection?.token}` };
    api.handleRequest({ method: 'POST', url: `/bookings/${bookingId}/location`, headers, body });
  }

  function handlePacket(packet: string) {
    const [type, json] = [packet.slice(0, 2), packet.slice(2)];
    if (type === PACKET_TYPES.connect) handleHandshake(JSON.parse(json));
    if (type === PACKET_TYPES.event) handleEvent(JSON.parse(json));
    if (type === PACKET_TYPES.disconnect) endSession();
  }

  sendPacket('open', HANDSHAKE);
  return { handlePacket, endSession, getToken: () => connection?.token };
}
