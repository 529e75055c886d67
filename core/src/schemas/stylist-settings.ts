import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  createCentsSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  replyInstantSchema,
} from './common';
import { photoSchema } from './photos';

export const stylistStatusSchema = z.enum([
  'unsubmitted',
  'pending',
  'approved',
  'rejected',
  'suspended',
]);
export type StylistStatus = z.infer<typeof stylistStatusSchema>;

export const licenceInputSchema = z.object({
  number: createLineSchema(LIMITS.maxLabelLength).min(1, 'Enter your licence number.'),
  region: createLineSchema(LIMITS.maxNameLength).min(1, 'Enter the region that issued it.'),
  photoId: z.string('Add a photo of your licence.').pipe(idSchema),
  ownEquipment: z
    .boolean('Confirm that you bring your own equipment.')
    .refine((isConfirmed) => isConfirmed, 'Confirm that you bring your own equipment.'),
});
export type LicenceInput = z.infer<typeof licenceInputSchema>;

export const licenceSchema = z.object({
  number: z.string(),
  region: z.string(),
  /** These URLs need the Authorization header of the owner or an admin. */
  photo: photoSchema,
  submittedAt: replyInstantSchema,
});
export type Licence = z.infer<typeof licenceSchema>;

/** Returns the canonical IANA name, or null for an unknown name or a bare UTC offset. */
function normalizeTimeZone(name: string): string | null {
  if (!/^[a-z]/i.test(name)) return null;
  try {
    return new Intl.DateTimeFormat('en-GB', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

export const stylistSettingsFieldsSchema = z.object({
  bio: createTextSchema(LIMITS.maxBioLength),
  baseLat: latitudeSchema,
  baseLng: longitudeSchema,
  baseLine: createLineSchema(LIMITS.maxAddressLength),
  radiusKm: z
    .int('Enter whole kilometres.')
    .min(LIMITS.minRadiusKm, 'The smallest radius is 1 km.')
    .max(LIMITS.maxRadiusKm, 'The largest radius is 50 km.'),
  travelFeeCents: createCentsSchema(0, LIMITS.maxPriceCents),
  timeZone: createLineSchema(LIMITS.maxNameLength)
    .transform(normalizeTimeZone)
    .pipe(z.string('Choose a time zone, like Europe/London.')),
  autoAcceptRegulars: z.boolean(),
});

export const stylistSettingsUpdateSchema = stylistSettingsFieldsSchema.partial();
export type StylistSettingsUpdate = z.infer<typeof stylistSettingsUpdateSchema>;

export const setupStepSchema = z.enum(['approval', 'base', 'services', 'hours']);
export type SetupStep = z.infer<typeof setupStepSchema>;

/** The stylist's private view of their own profile. */
export const stylistSettingsSchema = z.object({
  status: stylistStatusSchema,
  /** The operator's reason for a rejection or suspension. */
  rejectReason: z.string().nullable(),
  licence: licenceSchema.nullable(),
  bio: z.string(),
  baseLat: z.number().nullable(),
  baseLng: z.number().nullable(),
  baseLine: z.string(),
  radiusKm: z.number(),
  travelFeeCents: z.number(),
  timeZone: z.string(),
  autoAcceptRegulars: z.boolean(),
  /** What is still needed before clients can book; empty when bookable. */
  missingSteps: z.array(setupStepSchema),
});
export type StylistSettings = z.infer<typeof stylistSettingsSchema>;
