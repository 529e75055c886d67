import type { Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import type { App } from './app';

/**
 * Makes `app.close()` wait only for requests. Node would also wait for a connection that has sent
 * nothing yet, for the keep-alive that follows a reply, and for an unreachable WebSocket peer.
 */
export function drainConnectionsOnClose(app: App): void {
  const connections = new Set<Socket>();
  const upgradedConnections = new WeakSet<Duplex>();
  app.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  app.server.on('upgrade', (_request, connection) => upgradedConnections.add(connection));

  app.addHook('preClose', async () => {
    // The shortest timeout, since 0 disables it.
    app.server.keepAliveTimeout = 1;
    for (const connection of connections) {
      if (connection.bytesRead === 0 || upgradedConnections.has(connection)) connection.destroy();
    }
  });
}
