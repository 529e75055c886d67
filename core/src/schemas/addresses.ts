import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  createLineSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  replyIdSchema,
} from './common';

export const addressLineSchema = createLineSchema(LIMITS.maxAddressLength).min(
  1,
  'Enter the address.',
);

export const addressInputSchema = z.object({
  label: createLineSchema(LIMITS.maxLabelLength).min(1, 'Give it a name, like Home.'),
  line: addressLineSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  notes: createTextSchema(LIMITS.maxNotesLength).nullish(),
});
export type AddressInput = z.infer<typeof addressInputSchema>;

export const addressSnapshotSchema = z.object({
  label: z.string(),
  line: z.string(),
  lat: z.number(),
  lng: z.number(),
  notes: z.string().nullable(),
});
export type AddressSnapshot = z.infer<typeof addressSnapshotSchema>;

export const addressSchema = addressSnapshotSchema.extend({ id: replyIdSchema });
export type Address = z.infer<typeof addressSchema>;

export const geocodeQuerySchema = z.object({
  text: createTextSchema(LIMITS.maxAddressLength).min(1, 'Enter the address.'),
});

export const geocodeMatchSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(['postcode', 'district', 'town']),
});
export type GeocodeMatch = z.infer<typeof geocodeMatchSchema>;
