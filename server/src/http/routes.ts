import { emptyReplySchema } from '@hearthcut/core/schemas/common';
import { sql } from 'kysely';
import { registerAccountRoutes } from '../accounts/account-routes';
import { registerAuthRoutes } from '../accounts/auth-routes';
import { registerAddressRoutes } from '../addresses/address-routes';
import { registerAdminBookingRoutes } from '../admin/admin-booking-routes';
import { registerAdminOverviewRoutes } from '../admin/admin-overview-routes';
import { registerAdminStylistRoutes } from '../admin/admin-stylist-routes';
import { registerBookingRoutes } from '../bookings/booking-routes';
import { registerMoveRoutes } from '../bookings/move-routes';
import { registerBrowseRoutes } from '../browse/browse-routes';
import type { AppContext } from '../context';
import { registerDisputeRoutes } from '../disputes/dispute-routes';
import { registerDocumentRoutes } from '../documents/document-routes';
import { registerEarningsRoutes } from '../earnings/earnings-routes';
import { registerPayoutRoutes } from '../earnings/payout-routes';
import { registerFavouriteRoutes } from '../favourites/favourite-routes';
import { registerMessageRoutes } from '../messages/message-routes';
import { registerNotificationRoutes } from '../notifications/notification-routes';
import { registerPaymentRoutes } from '../payments/payment-routes';
import { registerPhotoRoutes } from '../photos/photo-routes';
import { registerReviewRoutes } from '../reviews/review-routes';
import { registerClientRecordRoutes } from '../stylists/client-record-routes';
import { registerServiceRoutes } from '../stylists/service-routes';
import { registerStylistRoutes } from '../stylists/stylist-routes';
import { registerTrackingRoutes } from '../tracking/tracking-routes';
import type { App } from './app';

const ROUTE_GROUPS = [
  registerAuthRoutes,
  registerAccountRoutes,
  registerPhotoRoutes,
  registerStylistRoutes,
  registerServiceRoutes,
  registerClientRecordRoutes,
  registerAddressRoutes,
  registerBrowseRoutes,
  registerFavouriteRoutes,
  registerBookingRoutes,
  registerMoveRoutes,
  registerTrackingRoutes,
  registerPaymentRoutes,
  registerReviewRoutes,
  registerMessageRoutes,
  registerNotificationRoutes,
  registerDisputeRoutes,
  registerEarningsRoutes,
  registerPayoutRoutes,
  registerDocumentRoutes,
  registerAdminStylistRoutes,
  registerAdminBookingRoutes,
  registerAdminOverviewRoutes,
];

export function registerRoutes(app: App, context: AppContext): void {
  for (const registerGroup of ROUTE_GROUPS) registerGroup(app, context);

  app.get('/health', {
    config: { access: 'public' },
    schema: { response: { 200: emptyReplySchema } },
    handler: async () => {
      await sql`select 1`.execute(context.db);
      return {};
    },
  });

  app.get('/openapi.json', {
    config: { access: 'public' },
    schema: { hide: true },
    handler: () => app.swagger(),
  });
}
