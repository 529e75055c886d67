import { createPool } from '@hearthcut/server/database/connection';
import { seedDemoData } from '../../../dev/demo/seed';
import { startTestApi } from '../../support/test-api';
import { createGalleryData } from './gallery-data';

/** Thursday 17 June 2027, 10:20 in London. */
const GALLERY_TIME = '2027-06-17T09:20:00.000Z';

/** Starts the one seeded API that every worker reads, and sets `GALLERY_DATA` for them. */
export default async function serveDemo() {
  const api = await startTestApi({
    now: GALLERY_TIME,
    extendApp: async (_app, context) => {
      const pool = createPool(context.settings.DATABASE_URL, context.logger, { max: 1 });
      await seedDemoData(context, pool).finally(() => pool.end());
    },
  });
  process.env.GALLERY_DATA = JSON.stringify(await createGalleryData(api));
  return api.stop;
}
