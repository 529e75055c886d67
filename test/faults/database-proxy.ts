import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy for `databaseUrl`, so that a test cuts only its own connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const connections = new Set<Socket>();
  let isCut = false;

  const server = createServer({ noDelay: true }, (connection) => {
    if (isCut) return void connection.resetAndDestroy();
    connections.add(connection);
    const upstream = connect(target).setNoDelay();
    pipeline(connection, upstream, connection, () => connections.delete(connection));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cutConnections() {
    isCut = true;
    for (const connection of connections) connection.destroy();
  }
  onTestFinished(() => {
    cutConnections();
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    cutConnections,
    /** Holds back PostgreSQL's replies on the open connections, until `flushReplies`. */
    bufferReplies: () => connections.forEach((connection) => connection.cork()),
    flushReplies: () => connections.forEach((connection) => connection.uncork()),
    acceptConnections: () => {
      isCut = false;
    },
  };
}
