import type {
  PingAcknowledgement,
  ServerEventPayloads,
} from '@hearthcut/core/schemas/socket-events';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { HttpClient } from './http-client';

type EventName = keyof ServerEventPayloads;

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

/**
 * Connects as `user`, records every event, and closes when the test ends. Rejects with the
 * `connect_error`, whose `data.code` is the API's error code.
 */
export async function connectSocket(user: HttpClient, apiUrl = user.apiUrl) {
  const socket = io(apiUrl, {
    auth: { token: user.tokens?.accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());

  const events: { name: EventName; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  function listPayloads<Name extends EventName>(name: Name) {
    return events
      .filter((event) => event.name === name)
      .map((event) => event.payload as ServerEventPayloads[Name]);
  }

  /** Resolves with the first matching payload, which may have arrived already. */
  async function waitForEvent<Name extends EventName>(
    name: Name,
    isMatch: (payload: ServerEventPayloads[Name]) => boolean = () => true,
  ): Promise<ServerEventPayloads[Name]> {
    const payload = listPayloads(name).find(isMatch);
    if (payload) return payload;
    await new Promise((resolve) => socket.once<string>(name, resolve));
    return waitForEvent(name, isMatch);
  }

  function sendPing(ping: unknown): Promise<PingAcknowledgement> {
    return socket.emitWithAck('location:ping', ping);
  }

  return { socket, events, listPayloads, waitForEvent, sendPing };
}
