import * as z from 'zod';
import { LIMITS } from '../limits';
import { minuteOfDaySchema } from './availability';
import {
  createCentsSchema,
  createLineSchema,
  dateSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  queryNumberSchema,
  createPageSchema,
  replyIdSchema,
  replyInstantSchema,
} from './common';
import { photoSchema } from './photos';
import { serviceCategorySchema, serviceSchema } from './services';

export const browseSortSchema = z.enum(['nearest', 'price', 'rating', 'soonest']);
export type BrowseSort = z.infer<typeof browseSortSchema>;

export const browseQuerySchema = pageQuerySchema
  .extend({
    lat: queryNumberSchema.pipe(latitudeSchema),
    lng: queryNumberSchema.pipe(longitudeSchema),
    service: serviceCategorySchema.optional(),
    maxPrice: queryNumberSchema.pipe(createCentsSchema(0, LIMITS.maxTransferCents)).optional(),
    /** An exact start. */
    at: instantSchema.optional(),
    /** A day with a free start, in each stylist's own time zone. */
    date: dateSchema.optional(),
    /** With `date`, an exact start on each stylist's own wall clock. */
    startMin: queryNumberSchema.pipe(minuteOfDaySchema).optional(),
    search: createLineSchema(LIMITS.maxNameLength).optional(),
    sort: browseSortSchema.default('nearest'),
  })
  .refine((query) => query.startMin === undefined || query.date !== undefined, {
    path: ['date'],
    message: 'Choose a day for that time.',
  })
  .refine((query) => query.at === undefined || query.date === undefined, {
    path: ['at'],
    message: 'Send either at or date, not both.',
  });
export type BrowseQuery = z.infer<typeof browseQuerySchema>;

export const stylistSummarySchema = z.object({
  id: replyIdSchema,
  name: z.string(),
  photoUrl: z.string().nullable(),
  /** 0 while `ratingCount` is 0. */
  ratingAvg: z.number(),
  ratingCount: z.number(),
});
export type StylistSummary = z.infer<typeof stylistSummarySchema>;

const publicStylistSchema = stylistSummarySchema.extend({
  travelFeeCents: z.number(),
  timeZone: z.string(),
  isFavourite: z.boolean(),
});

export const CARD_PHOTO_COUNT = 5;
export const CARD_SERVICE_COUNT = 3;

export const stylistCardSchema = publicStylistSchema.extend({
  /** The base, rounded to about 1 km. */
  lat: z.number(),
  lng: z.number(),
  distanceKm: z.number(),
  /** Of the services that match the filters. */
  lowestPriceCents: z.number(),
  nextFreeAt: replyInstantSchema.nullable(),
  thumbnailUrls: z.array(z.string()),
  services: z.array(serviceSchema.pick({ id: true, name: true, priceCents: true })),
});
export type StylistCard = z.infer<typeof stylistCardSchema>;

export const browsePageSchema = createPageSchema(stylistCardSchema).extend({
  /** Whether any stylist covers the point, filters aside. */
  isCovered: z.boolean(),
});
export type BrowsePage = z.infer<typeof browsePageSchema>;

export const stylistProfileSchema = publicStylistSchema.extend({
  /** The base, rounded to about 1 km; null until the stylist sets one. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  bio: z.string(),
  isLicenceVerified: z.boolean(),
  ownEquipment: z.boolean(),
  isBookable: z.boolean(),
  /** The number of reviews with 1 to 5 stars, in that order. */
  starCounts: z.array(z.number()),
  portfolio: z.array(photoSchema),
  services: z.array(serviceSchema),
});
export type StylistProfile = z.infer<typeof stylistProfileSchema>;
