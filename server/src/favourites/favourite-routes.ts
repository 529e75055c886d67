import {
  createPageSchema,
  emptyReplySchema,
  idParamsSchema,
  pageQuerySchema,
} from '@hearthcut/core/schemas/common';
import { favouriteSchema } from '@hearthcut/core/schemas/favourites';
import type { AppContext } from '../context';
import type { App } from '../http/app';
import { addFavourite, listFavourites, removeFavourite } from './favourites';

export function registerFavouriteRoutes(app: App, { db }: AppContext): void {
  app.get('/me/favourites', {
    config: { access: ['client'] },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(favouriteSchema) } },
    handler: ({ viewer, query }) => listFavourites(db, viewer.id, query.cursor),
  });

  app.put('/me/favourites/:id', {
    config: { access: ['client'] },
    schema: { params: idParamsSchema, response: { 200: emptyReplySchema } },
    handler: async ({ viewer, params }) => {
      await addFavourite(db, viewer.id, params.id);
      return {};
    },
  });

  app.delete('/me/favourites/:id', {
    config: { access: ['client'] },
    schema: { params: idParamsSchema, response: { 200: emptyReplySchema } },
    handler: async ({ viewer, params }) => {
      await removeFavourite(db, viewer.id, params.id);
      return {};
    },
  });
}
