import type { FastifyRequest } from 'fastify';
import { Logger as WorkerLogger } from 'graphile-worker';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

const DATA_EXCEPTION_CODE = /^22\w{3}$/;

/** The message of a PostgreSQL data exception quotes the rejected value. */
function getLoggableStack({ code, message, stack }: NodeJS.ErrnoException): string | undefined {
  return DATA_EXCEPTION_CODE.test(code ?? '') ? stack?.replace(message, 'data exception') : stack;
}

// Allow-lists: a URL holds coordinates and addresses, and a database error's detail holds row values.
const serializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error: NodeJS.ErrnoException) => ({
    type: error.name,
    code: error.code,
    stack: getLoggableStack(error),
  }),
};

export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers }, destination);
}

const WORKER_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[WORKER_LEVELS[level]](message));
}
