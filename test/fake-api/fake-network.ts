import { DomainError, type ErrorCode } from '@hearthcut/core/errors';
import { getEndpoint, type FakeApi, type FakeRequest, type FakeResponse } from './fake-api';
import { serveSocket } from './socket-server';

/** `http-only` drops and refuses sockets, and lets requests through. */
export type NetworkMode = 'online' | 'offline' | 'http-only';

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;

/**
 * The link between the app and the fake API, where tests inject faults. An `endpoint` is
 * `METHOD /path`, without the query.
 */
export function createFakeNetwork(api: FakeApi) {
  let mode: NetworkMode = 'online';
  const exchanges: { endpoint: string; request: FakeRequest; status: number }[] = [];
  const refusalCodes = new Map<string, ErrorCode>();
  const heldDeliveries = new Map<string, (() => void)[]>();
  const sockets = new Map<ReturnType<typeof serveSocket>, () => void>();

  return {
    /** Every request that reached the API, oldest first. */
    exchanges,

    listStatuses: (endpoint: string) =>
      exchanges.filter((exchange) => exchange.endpoint === endpoint).map(({ status }) => status),

    /** The access token of each socket whose handshake was accepted. */
    listSocketTokens: () => [...sockets.keys()].flatMap((socket) => socket.getToken() ?? []),

    setMode(newMode: NetworkMode) {
      mode = newMode;
      if (mode !== 'online') sockets.forEach((dropConnection) => dropConnection());
    },

    /** Replies to every later request for `endpoint` with this error. */
    refuseRequests(endpoint: string, code: ErrorCode) {
      refusalCodes.set(endpoint, code);
    },

    /** The API still handles the requests. Unless the returned function is called, they time out. */
    holdResponses(endpoint: string) {
      const deliveries: (() => void)[] = [];
      heldDeliveries.set(endpoint, deliveries);
      return function releaseResponses() {
        heldDeliveries.delete(endpoint);
        deliveries.forEach((deliverResponse) => setTimeout(deliverResponse));
      };
    },

    sendRequest(
      request: FakeRequest,
      onResponse: (response: FakeResponse) => void,
      onError: () => void,
    ) {
      if (mode === 'offline') return void setTimeout(onError);
      const endpoint = getEndpoint(request);
      const code = refusalCodes.get(endpoint);
      const response = code
        ? api.createResponse(new DomainError(code))
        : api.handleRequest(request);
      exchanges.push({ endpoint, request, status: response.status });

      const deliverResponse = () => onResponse(response);
      const held = heldDeliveries.get(endpoint);
      if (held) held.push(deliverResponse);
      else setTimeout(deliverResponse);
    },

    /** Returns null if the connection fails. */
    openSocket(onPacket: (packet: string) => void, onDrop: () => void) {
      if (mode !== 'online') return null;
      const socket = serveSocket(api, (packet) => {
        setTimeout(() => sockets.has(socket) && onPacket(packet));
      });
      function closeSocket() {
        sockets.delete(socket);
        socket.endSession();
      }
      sockets.set(socket, () => {
        closeSocket();
        setTimeout(onDrop);
      });
      return { sendPacket: socket.handlePacket, closeSocket };
    },
  };
}
