import { createFieldError, DomainError } from '@hearthcut/core/errors';
import { getBasePoint } from '@hearthcut/core/geo';
import {
  setupStepSchema,
  type LicenceInput,
  type SetupStep,
  type StylistSettings,
  type StylistSettingsUpdate,
} from '@hearthcut/core/schemas/stylist-settings';
import { lockUser } from '../accounts/accounts';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { runInTransaction } from '../database/unit-of-work';
import { notifyAdmins } from '../notifications/notify';
import { deleteSupersededPhotos } from '../photos/photos';
import { listServices } from './services';
import { getLicence, getStylistRow, lockStylist } from './stylist-rows';

export async function getStylistSettings(
  db: Database,
  stylistId: string,
): Promise<StylistSettings> {
  const stylist = await getStylistRow(db, stylistId);
  const services = await listServices(db, stylistId);
  const isStepDone: Record<SetupStep, boolean> = {
    approval: stylist.status === 'approved',
    base: getBasePoint(stylist) !== null,
    services: services.length > 0,
    hours: stylist.availability.rules.length > 0,
  };
  const missingSteps = setupStepSchema.options.filter((step) => !isStepDone[step]);
  return { ...stylist, licence: getLicence(stylist), missingSteps };
}

export function updateStylistSettings(
  context: AppContext,
  stylistId: string,
  update: StylistSettingsUpdate,
): Promise<StylistSettings> {
  return runInTransaction(context, async (work) => {
    await lockUser(work, stylistId);
    work.defer(
      work.db
        .updateTable('stylistProfiles')
        // The key keeps the statement valid when `update` is empty.
        .set({ ...update, userId: stylistId })
        .where('userId', '=', stylistId)
        .execute(),
    );
    return getStylistSettings(work.db, stylistId);
  });
}

export function submitLicence(
  context: AppContext,
  stylistId: string,
  licence: LicenceInput,
): Promise<StylistSettings> {
  return runInTransaction(context, async (work) => {
    const { db, now } = work;
    await lockUser(work, stylistId);
    const stylist = await lockStylist(work, stylistId);
    if (stylist.status === 'suspended') throw new DomainError('stylist_suspended');

    const photo = await db
      .selectFrom('photos')
      .select('id')
      .where((eb) => eb.and({ id: licence.photoId, ownerId: stylistId, kind: 'licence' }))
      .executeTakeFirst();
    if (!photo) throw createFieldError('photoId', 'invalid_input', 'Add a photo of your licence.');

    work.defer(
      db
        .updateTable('stylistProfiles')
        .set({
          status: 'pending',
          rejectReason: null,
          isLicenceVerified: false,
          licenceNumber: licence.number,
          licenceRegion: licence.region,
          licencePhotoId: photo.id,
          licenceSubmittedAt: now,
          ownEquipment: licence.ownEquipment,
        })
        .where('userId', '=', stylistId)
        .execute(),
    );
    await deleteSupersededPhotos(db, stylistId, 'licence');
    if (stylist.status !== 'pending') {
      await notifyAdmins(work, {
        kind: 'licence_submitted',
        title: 'Licence to review',
        body: 'A stylist has sent their licence.',
      });
    }
    return getStylistSettings(db, stylistId);
  });
}
