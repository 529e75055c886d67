import { addMilliseconds, MINUTE_MS } from '@hearthcut/core/durations';
import { createFieldError } from '@hearthcut/core/errors';
import { createLineSchema, instantSchema } from '@hearthcut/core/schemas/common';
import type { AppContext } from '@hearthcut/server/context';
import type { App } from '@hearthcut/server/http/app';
import { runSweep } from '@hearthcut/server/jobs/sweep';
import { readFile } from 'node:fs/promises';
import type { Pool } from 'pg';
import * as z from 'zod';
import { DEMO_LOGINS } from '../demo/demo-logins';
import { submitCardNumber } from './card-processor';
import type { MovableClock } from './dev-clock';
import { readOutbox, waitForDueJobs } from './outbox';

const config = { access: 'public' } as const;

const PAGES = [
  { url: '/dev', fileName: 'console.html', contentType: 'text/html' },
  { url: '/dev/card-page', fileName: 'card-page.html', contentType: 'text/html' },
  { url: '/dev/pages.css', fileName: 'pages.css', contentType: 'text/css' },
];

const cardSchema = z.object({
  setupId: createLineSchema(255),
  number: z
    .string()
    .overwrite((number) => number.replace(/[\s-]/g, ''))
    .regex(/^\d{12,19}$/, 'Enter the long number on the card.'),
});

export function registerDevRoutes(
  app: App,
  context: AppContext,
  pool: Pool,
  clock: MovableClock,
): void {
  for (const { url, fileName, contentType } of PAGES) {
    // The pages have inline scripts, and the app frames the card page in a browser.
    app.get(url, { config }, async (_request, reply) =>
      reply
        .removeHeader('content-security-policy')
        .type(contentType)
        .send(await readFile(new URL(`pages/${fileName}`, import.meta.url))),
    );
  }

  app.get('/dev/logins', { config }, () => ({ items: DEMO_LOGINS }));
  app.get('/dev/outbox', { config }, () => readOutbox(pool));

  app.post('/dev/clock', {
    config,
    schema: { body: z.object({ now: instantSchema }) },
    handler: async ({ body }) => {
      const target = new Date(body.now);
      // The clock runs on while a caller picks its target, so one just behind it is not an error.
      if (target < addMilliseconds(clock.now(), -MINUTE_MS)) {
        throw createFieldError('now', 'invalid_input', 'The clock only moves forward.');
      }
      const jumpMs = target.getTime() - clock.now().getTime();
      if (jumpMs > 0) {
        await clock.setNow(target);
        // The rate limiter reads the system clock, so its windows are shortened instead.
        await pool.query('update rate_limits set expire = expire - $1', [jumpMs]);
      }
      await runSweep(context);
      await waitForDueJobs(pool);
      return { now: clock.now() };
    },
  });

  app.delete('/dev/rate-limits', { config }, async () => {
    await pool.query('delete from rate_limits');
    return {};
  });

  app.post('/dev/cards', {
    config,
    schema: { body: cardSchema },
    handler: async ({ body }) => ({
      returnUrl: await submitCardNumber(pool, body.setupId, body.number),
    }),
  });

  app.post('/dev/faults', {
    config,
    schema: { body: z.object({ chargeDelayMs: z.int32().min(0) }) },
    handler: async ({ body }) => {
      await pool.query('update dev.state set charge_delay_ms = $1', [body.chargeDelayMs]);
      return body;
    },
  });
}
