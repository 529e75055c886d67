import { DomainError } from '@hearthcut/core/errors';
import { idParamsSchema } from '@hearthcut/core/schemas/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { getBooking } from '../bookings/read-bookings';
import type { AppContext } from '../context';
import { createQueryScope } from '../database/unit-of-work';
import { listEarningsEntries } from '../earnings/earnings-entries';
import type { App } from '../http/app';
import { getStylistRow } from '../stylists/stylist-rows';
import { createCalendarFile } from './calendar-file';
import { createDataExport } from './data-export';
import { createEarningsCsv } from './earnings-csv';
import { createReceiptPdf } from './receipt-pdf';

const ALL_TIME = { start: new Date(0), end: new Date('9999-01-01') };

/** `fileName` goes into a header unescaped, so it must not contain text that a user typed. */
function sendFile(
  reply: FastifyReply,
  fileName: string,
  contentType: string,
  content: string | Buffer,
): FastifyReply {
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}

export function registerDocumentRoutes(app: App, context: AppContext): void {
  const limitFileRate = ({ party }: FastifyRequest): Promise<void> =>
    context.rateLimiter.consume('filesPerUser', party.id);

  app.get('/bookings/:id/calendar.ics', {
    config: { access: ['client', 'stylist'] },
    schema: { params: idParamsSchema, produces: ['text/calendar'] },
    handler: async ({ party, params }, reply) => {
      const scope = createQueryScope(context);
      const booking = await getBooking(scope, party, params.id);
      const content = createCalendarFile(booking, party.role, scope.now);
      return sendFile(
        reply,
        `hearthcut-${booking.ref}.ics`,
        'text/calendar; charset=utf-8',
        content,
      );
    },
  });

  app.get('/bookings/:id/receipt.pdf', {
    config: { access: ['client'] },
    schema: { params: idParamsSchema, produces: ['application/pdf'] },
    preHandler: limitFileRate,
    handler: async ({ party, params }, reply) => {
      const booking = await getBooking(createQueryScope(context), party, params.id);
      if (!booking.receipt)
        throw new DomainError('not_found', { message: 'This booking has no receipt.' });
      const content = await createReceiptPdf(booking, booking.receipt);
      return sendFile(reply, `hearthcut-receipt-${booking.ref}.pdf`, 'application/pdf', content);
    },
  });

  app.get('/me/earnings.csv', {
    config: { access: ['stylist'] },
    schema: { produces: ['text/csv'] },
    preHandler: limitFileRate,
    handler: async ({ party }, reply) => {
      const stylist = await getStylistRow(context.db, party.id);
      const entries = await listEarningsEntries(context.db, stylist, ALL_TIME);
      const content = createEarningsCsv(entries, context.settings.CURRENCY);
      return sendFile(reply, 'hearthcut-earnings.csv', 'text/csv; charset=utf-8', content);
    },
  });

  app.get('/me/export', {
    config: { access: ['client', 'stylist'] },
    preHandler: limitFileRate,
    handler: async ({ party }, reply) =>
      sendFile(
        reply,
        'hearthcut-data.json',
        'application/json',
        await createDataExport(context, party),
      ),
  });
}
