import {
  addressInputSchema,
  addressSchema,
  geocodeMatchSchema,
  geocodeQuerySchema,
} from '@hearthcut/core/schemas/addresses';
import { createPageSchema, emptyReplySchema, idParamsSchema } from '@hearthcut/core/schemas/common';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import type { App } from '../http/app';
import { createAddress, deleteAddress, listAddresses, updateAddress } from './addresses';

export function registerAddressRoutes(app: App, context: AppContext): void {
  app.get('/geocode', {
    config: { access: 'signed_in' },
    schema: {
      querystring: geocodeQuerySchema,
      response: { 200: createPageSchema(geocodeMatchSchema) },
    },
    handler: async ({ query }) => toSinglePage(await context.geocoder.geocode(query.text)),
  });

  app.get('/me/addresses', {
    config: { access: ['client'] },
    schema: { response: { 200: createPageSchema(addressSchema) } },
    handler: async ({ viewer }) => toSinglePage(await listAddresses(context.db, viewer.id)),
  });

  app.post('/me/addresses', {
    config: { access: ['client'] },
    schema: { body: addressInputSchema, response: { 200: addressSchema } },
    handler: ({ viewer, body }) => createAddress(context, viewer.id, body),
  });

  app.put('/me/addresses/:id', {
    config: { access: ['client'] },
    schema: { params: idParamsSchema, body: addressInputSchema, response: { 200: addressSchema } },
    handler: ({ viewer, params, body }) => updateAddress(context, viewer.id, params.id, body),
  });

  app.delete('/me/addresses/:id', {
    config: { access: ['client'] },
    schema: { params: idParamsSchema, response: { 200: emptyReplySchema } },
    handler: async ({ viewer, params }) => {
      await deleteAddress(context.db, viewer.id, params.id);
      return {};
    },
  });
}
