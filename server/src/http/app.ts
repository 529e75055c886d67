import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@hearthcut/core/durations';
import { LIMITS } from '@hearthcut/core/limits';
import { SERVER_TIME_HEADER } from '@hearthcut/core/schemas/common';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { AppContext } from '../context';
import { createNotFoundError } from '../database/rows';
import { enforceAccessRules } from './access';
import { drainConnectionsOnClose } from './connection-draining';
import { sendErrorReply, sendProtocolErrorReply } from './error-replies';
import { SingleLineLogController } from './request-log';
import { compileSerializer, compileValidator } from './schema-compilers';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_JSON_BODY_BYTES = 64 * 1024;
const REQUEST_ID_HEADER = 'x-request-id';

/** No reply is a page, so a browser must not run, frame or reinterpret one. */
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Many HTTP clients send a JSON content type with every POST, with or without a body. */
function acceptEmptyJsonBodies(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}

/** The HTTP server with its plugins and hooks, and no routes yet. */
export async function createApp(context: AppContext): Promise<App> {
  const { settings } = context;
  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new SingleLineLogController(),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: 5 * MINUTE_MS,
    frameworkErrors: sendErrorReply,
    clientErrorHandler: sendProtocolErrorReply,
    // A request on an open connection is still served, because the pool closes after the app.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  drainConnectionsOnClose(app);
  acceptEmptyJsonBodies(app);
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendErrorReply);
  app.setNotFoundHandler(() => {
    throw createNotFoundError();
  });

  if (settings.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, REQUEST_ID_HEADER, 'content-disposition', 'retry-after'],
      maxAge: 7200,
    });
  }
  await app.register(multipart, { limits: { fileSize: LIMITS.maxPhotoBytes, files: 1, parts: 5 } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hearthcut API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply
      .headers(SECURITY_HEADERS)
      .header(REQUEST_ID_HEADER, request.id)
      .header(SERVER_TIME_HEADER, context.clock.now().toISOString());
    done();
  });
  enforceAccessRules(app, context);
  return app;
}
