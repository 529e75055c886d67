import fastifyStatic from '@fastify/static';
import { execa } from 'execa';
import Fastify from 'fastify';
import path from 'node:path';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../../dev');
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/**
 * Exports the dev entry for the web, serves it and sets `APP_URL` for the workers. If `APP_URL` is
 * already set, such as to a running Metro server, the tests use that instead.
 */
export default async function serveApp() {
  if (process.env.APP_URL) return undefined;

  await execa('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: DEV_DIRECTORY,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  server.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send(),
  );
  process.env.APP_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return () => server.close();
}
