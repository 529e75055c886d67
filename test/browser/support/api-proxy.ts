import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** `http-only` drops the socket and lets HTTP requests through. */
export type NetworkMode = 'online' | 'http-only' | 'offline';

/** A TCP proxy between one page and the test's API, which can drop real connections. */
export async function startApiProxy(apiUrl: string) {
  const { hostname, port } = new URL(apiUrl);
  const connections = new Set<Socket>();
  const webSockets = new WeakSet<Socket>();
  let mode: NetworkMode = 'online';

  function isBlocked(connection: Socket) {
    return mode === 'offline' || (mode === 'http-only' && webSockets.has(connection));
  }

  function setMode(nextMode: NetworkMode) {
    mode = nextMode;
    [...connections].filter(isBlocked).forEach((connection) => connection.destroy());
  }

  const server = createServer((connection) => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
    connection.on('error', () => connection.destroy());
    connection.once('data', (firstChunk) => {
      if (firstChunk.includes('GET /socket.io/')) webSockets.add(connection);
      if (isBlocked(connection)) return connection.destroy();
      const upstream = connect(Number(port), hostname);
      upstream.write(firstChunk);
      pipeline(connection, upstream, connection, () => upstream.destroy());
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setMode,
    stop() {
      server.close();
      setMode('offline');
    },
  };
}
