import { DomainError } from '@hearthcut/core/errors';
import { LIMITS } from '@hearthcut/core/limits';
import type { Photo, PhotoKind } from '@hearthcut/core/schemas/photos';
import { sql } from 'kysely';
import { lockUser } from '../accounts/accounts';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../database/rows';
import { runInTransaction } from '../database/unit-of-work';
import { createRenditions, type Renditions } from './image-processing';
import { toPhoto } from './photo-urls';

export async function listPortfolio(db: Database, stylistId: string): Promise<Photo[]> {
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('ownerId', '=', stylistId)
    .where('kind', '=', 'portfolio')
    .orderBy('sequenceNumber')
    .execute();
  return photos.map(({ id }) => toPhoto(id));
}

async function assertPortfolioHasCapacity(db: Database, stylistId: string): Promise<void> {
  if ((await listPortfolio(db, stylistId)).length < LIMITS.maxPortfolioPhotos) return;
  const message = `A portfolio holds ${LIMITS.maxPortfolioPhotos} photos. Delete one first.`;
  throw new DomainError('limit_reached', { message });
}

/** Deletes the owner's photos of `kind`, except the one attached to a submitted licence. */
export async function deleteSupersededPhotos(
  db: Database,
  ownerId: string,
  kind: 'avatar' | 'licence',
): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('ownerId', '=', ownerId)
    .where('kind', '=', kind)
    .where(
      sql<boolean>`not exists (select from stylist_profiles where licence_photo_id = photos.id)`,
    )
    .execute();
}

export async function savePhoto(
  context: AppContext,
  ownerId: string,
  kind: PhotoKind,
  upload: Buffer,
): Promise<Photo> {
  const renditions = await createRenditions(upload, kind);
  return runInTransaction(context, async (work) => {
    const { db, now } = work;
    await lockUser(work, ownerId);
    if (kind === 'portfolio') await assertPortfolioHasCapacity(db, ownerId);
    else await deleteSupersededPhotos(db, ownerId, kind);

    const { id } = await db
      .insertInto('photos')
      .values({ ownerId, kind, ...renditions, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (kind === 'avatar') {
      await db.updateTable('users').set({ photoId: id }).where('id', '=', ownerId).execute();
    }
    return toPhoto(id);
  });
}

export function readPhoto(
  db: Database,
  photoId: string,
  rendition: keyof Renditions,
): Promise<{ ownerId: string; kind: PhotoKind; bytes: Buffer }> {
  return db
    .selectFrom('photos')
    .select((eb) => ['ownerId', 'kind', eb.ref(rendition).as('bytes')])
    .where('id', '=', photoId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** A licence photo is replaced by resubmitting, never deleted by itself. */
export async function deletePhoto(db: Database, ownerId: string, photoId: string): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('id', '=', photoId)
    .where('ownerId', '=', ownerId)
    .where('kind', '<>', 'licence')
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
