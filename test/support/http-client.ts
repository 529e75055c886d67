import type { ErrorBody } from '@hearthcut/core/errors';
import type { TokenPair } from '@hearthcut/core/schemas/accounts';
import { randomUUID } from 'node:crypto';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on untyped replies
export type Json = any;

export interface HttpReply {
  status: number;
  headers: Headers;
  /** Parsed for JSON, otherwise a Buffer. */
  body: Json;
}

/** Lets a test write `rejects.toMatchObject({ status: 409, code: 'slot_taken' })`. */
export class HttpError extends Error {
  constructor(
    readonly request: string,
    readonly status: number,
    body: ErrorBody,
  ) {
    super();
    Object.assign(this, body);
  }
}

/** Calls the API over HTTP as one user, or as a stranger when it has no tokens. */
export class HttpClient {
  constructor(
    public apiUrl: string,
    public tokens?: TokenPair,
  ) {}

  /** One request, with no token refresh. A fresh Idempotency-Key is sent unless `headers` has one. */
  async sendOnce(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<HttpReply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.apiUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        'idempotency-key': randomUUID(),
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.tokens && { authorization: `Bearer ${this.tokens.accessToken}` }),
        ...headers,
      },
    });
    const hasJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  async refreshTokens() {
    const reply = await this.sendOnce('POST', '/auth/refresh', this.tokens);
    if (reply.status === 200) this.tokens = reply.body;
  }

  /** Returns the reply whatever its status, after one refresh if the clock has expired the token. */
  async send(...request: Parameters<HttpClient['sendOnce']>) {
    const reply = await this.sendOnce(...request);
    if (reply.status !== 401 || !this.tokens) return reply;
    await this.refreshTokens();
    return this.sendOnce(...request);
  }

  private async sendOrThrow(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<Json> {
    const reply = await this.send(method, path, body, headers);
    if (reply.status >= 400) throw new HttpError(`${method} ${path}`, reply.status, reply.body);
    return reply.body;
  }

  get(path: string) {
    return this.sendOrThrow('GET', path);
  }

  post(path: string, body?: unknown, headers?: Record<string, string>) {
    return this.sendOrThrow('POST', path, body, headers);
  }

  put(path: string, body?: unknown) {
    return this.sendOrThrow('PUT', path, body);
  }

  patch(path: string, body: unknown) {
    return this.sendOrThrow('PATCH', path, body);
  }

  delete(path: string) {
    return this.sendOrThrow('DELETE', path);
  }
}
