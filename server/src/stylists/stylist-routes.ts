import {
  availabilityInputSchema,
  availabilitySchema,
  clashSchema,
} from '@hearthcut/core/schemas/availability';
import { createPageSchema } from '@hearthcut/core/schemas/common';
import {
  licenceInputSchema,
  stylistSettingsSchema,
  stylistSettingsUpdateSchema,
} from '@hearthcut/core/schemas/stylist-settings';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import type { App } from '../http/app';
import { getAvailability, saveAvailability } from './availability';
import { listClashes } from './clashes';
import { getStylistSettings, submitLicence, updateStylistSettings } from './stylist-settings';

export function registerStylistRoutes(app: App, context: AppContext): void {
  app.get('/me/stylist', {
    config: { access: ['stylist'] },
    schema: { response: { 200: stylistSettingsSchema } },
    handler: ({ viewer }) => getStylistSettings(context.db, viewer.id),
  });

  app.patch('/me/stylist', {
    config: { access: ['stylist'] },
    schema: { body: stylistSettingsUpdateSchema, response: { 200: stylistSettingsSchema } },
    handler: ({ viewer, body }) => updateStylistSettings(context, viewer.id, body),
  });

  app.put('/me/licence', {
    config: { access: ['stylist'] },
    schema: { body: licenceInputSchema, response: { 200: stylistSettingsSchema } },
    handler: ({ viewer, body }) => submitLicence(context, viewer.id, body),
  });

  app.get('/me/availability', {
    config: { access: ['stylist'] },
    schema: { response: { 200: availabilitySchema } },
    handler: ({ viewer }) => getAvailability(context, viewer.id),
  });

  app.put('/me/availability', {
    config: { access: ['stylist'] },
    schema: { body: availabilityInputSchema, response: { 200: availabilitySchema } },
    handler: ({ viewer, body }) => saveAvailability(context, viewer.id, body),
  });

  app.get('/me/clashes', {
    config: { access: ['stylist'] },
    schema: { response: { 200: createPageSchema(clashSchema) } },
    handler: async ({ viewer }) => toSinglePage(await listClashes(context.db, viewer.id)),
  });
}
