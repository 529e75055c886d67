import * as z from 'zod';
import { LIMITS } from '../limits';
import { normalizePhone } from '../phone';
import { createLineSchema, replyIdSchema } from './common';

export const partyRoleSchema = z.enum(['client', 'stylist'], 'Choose client or stylist.');
/** A role that can be a party to a booking. */
export type PartyRole = z.infer<typeof partyRoleSchema>;

export const roleSchema = z.enum([...partyRoleSchema.options, 'admin']);
export type Role = z.infer<typeof roleSchema>;

const PHONE_MESSAGE = 'Enter a full mobile number, like 07700 900123.';

const phoneSchema = z
  .string(PHONE_MESSAGE)
  .max(60, PHONE_MESSAGE)
  .transform(normalizePhone)
  .pipe(z.string(PHONE_MESSAGE));

const nameSchema = createLineSchema(LIMITS.maxNameLength).min(1, 'Enter your name.');

export const codeRequestSchema = z.object({ phone: phoneSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({
  phone: phoneSchema,
  code: z
    .string('Enter the 6-digit code.')
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6-digit code.'),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const refreshInputSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export interface AccessTokenClaims {
  /** The user id. */
  sub: string;
  /** The id of the sign-in that issued the token. */
  sid: string;
  /** Null until the account is set up. The server reads the role from the database instead. */
  role: Role | null;
  /** Expiry in epoch seconds, on the server's clock. */
  exp: number;
}

export const accountSetupSchema = z.object({ role: partyRoleSchema, name: nameSchema });
export type AccountSetup = z.infer<typeof accountSetupSchema>;

export const accountUpdateSchema = z.object({ name: nameSchema });
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const accountSchema = z.object({
  id: replyIdSchema,
  role: roleSchema.nullable(),
  name: z.string(),
  phone: z.string(),
  photoId: replyIdSchema.nullable(),
  photoUrl: z.string().nullable(),
  /** The deployment's ISO 4217 currency. */
  currency: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

export const deletionPreviewSchema = z.object({
  /** Deletion is refused while this is above 0. */
  blockingBookingCount: z.number(),
  /** A stylist's earnings that have not been paid out. */
  owedCents: z.number(),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
