import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs each request once, when it ends, where Fastify would also log its arrival. */
export class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    req: FastifyRequest,
    res: FastifyReply,
  ): void {
    const responseTime = res.elapsedTime;
    if (err) req.log.error({ req, res, err, responseTime }, 'request errored');
    else req.log.info({ req, res, responseTime }, 'request completed');
  }
}
