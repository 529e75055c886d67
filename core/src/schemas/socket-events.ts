import * as z from 'zod';
import type { ErrorCode } from '../errors';
import type { BookingStatus } from '../lifecycle';
import type { Tracking } from './bookings';
import { idSchema, latitudeSchema, longitudeSchema } from './common';
import type { NotificationKind } from './notifications';

export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const locationPingSchema = positionSchema.extend({ bookingId: idSchema });
export type LocationPing = z.infer<typeof locationPingSchema>;

export type PingAcknowledgement = { isAccepted: true } | { isAccepted: false; code: ErrorCode };

export interface ClientToServerEvents {
  'location:ping': (ping: LocationPing, acknowledge?: (reply: PingAcknowledgement) => void) => void;
}

export interface ServerEventPayloads {
  'booking:status': { bookingId: string; status: BookingStatus };
  /** Something other than the status changed: a payment, a move or a dispute. */
  'booking:changed': { bookingId: string };
  'location:update': Tracking & { bookingId: string };
  'message:new': { bookingId: string };
  'notification:new': { kind: NotificationKind };
}

export type ServerToClientEvents = {
  [Name in keyof ServerEventPayloads]: (payload: ServerEventPayloads[Name]) => void;
};
