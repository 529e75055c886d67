import { isDeepStrictEqual } from 'node:util';
import type { Marketplace } from './marketplace';

const IS_CHARGED = `payments.status in ('settled', 'refunded')`;

/** Each query returns the rows that violate its invariant. */
const VIOLATION_QUERIES = {
  'a stylist’s bookings are at least 30 minutes apart': `
    with live as (
      select * from bookings where status not in ('cancelled', 'declined', 'expired') and not is_no_show
    )
    select earlier.id, later.id as later_id from live as earlier join live as later using (stylist_id)
    where earlier.id <> later.id and earlier.start_at <= later.start_at
      and later.start_at < earlier.end_at + interval '30 minutes'`,
  'the processor charged each booking at most once': `
    select booking_id from dev.charges where failure_reason is null group by 1 having count(*) > 1`,
  'each booking had at most one reminder': `
    select message->>'bookingId' as booking_id from dev.pushes
    where message->>'kind' = 'payment_reminder' group by 1 having count(*) > 1`,
  'no transfer is left pending': `
    select id from payments where status = 'pending'
    union all select id from refunds where status = 'pending'`,
  'charges and refunds match the processor’s record': `
    with ours as (
      select booking_id::text, amount_cents, (
        select coalesce(sum(amount_cents), 0) from refunds
        where payment_id = payments.id and status = 'settled'
      ) as refunded_cents
      from payments where ${IS_CHARGED}
    ), theirs as (
      select booking_id, amount_cents, refunded_cents from dev.charges where failure_reason is null
    )
    (table ours except table theirs) union all (table theirs except table ours)`,
  'the processor was never asked to refund more than a charge': `
    select key from dev.refunds where failure_reason is not null`,
  'a charge is the frozen total plus the tip, or half the subtotal for a late cancel': `
    select payments.id from payments join bookings on bookings.id = booking_id
    where ${IS_CHARGED} and (is_waived or array[amount_cents, stylist_share_cents] <> case bookings.status
      when 'completed' then array[total_cents + tip_cents, subtotal_cents + travel_fee_cents + tip_cents]
      else array[(subtotal_cents + 1) / 2, (subtotal_cents + 1) / 2] end)`,
  'a booking’s payment state follows the processor’s record': `
    select bookings.id from bookings
    left join dev.charges on booking_id = bookings.id::text and failure_reason is null
    where payment_state <> case when amount_cents is null then 'unpaid' when refunded_cents = 0 then 'paid'
      when refunded_cents < amount_cents then 'partially_refunded' else 'refunded' end`,
  'a stylist bears refunds in proportion, and exactly so once the charge is all refunded': `
    select payments.id from payments join refunds on payment_id = payments.id
    where refunds.status = 'settled' group by payments.id
    having abs(sum(refunds.stylist_share_cents)
      - sum(refunds.amount_cents)::numeric * payments.stylist_share_cents / payments.amount_cents)
      > case payments.status when 'refunded' then 0 else count(*) * 0.5 end`,
  'a balance is the sum of its payments, refunds and payouts': `
    select stylist_id from stylist_balances as balances
    where paid_out_cents <> (select coalesce(sum(amount_cents), 0) from payouts where stylist_id = balances.stylist_id)
      or earned_cents <> (
        select coalesce(sum(stylist_share_cents), 0) from payments join bookings on bookings.id = booking_id
        where stylist_id = balances.stylist_id and ${IS_CHARGED}
      ) - (
        select coalesce(sum(stylist_share_cents), 0) from refunds
        where stylist_id = balances.stylist_id and status = 'settled'
      )`,
  'browse lists each approved stylist with their current prices, hours and rating': `
    select stylist_id from stylist_listings as stored
    full join stylist_listing_sources as source using (stylist_id)
    where stored::text is distinct from source::text`,
  'a position is kept only while the stylist is on the way': `
    select id from location_pings join bookings on id = booking_id where status <> 'on_the_way'`,
  'a deleted account has no active booking': `
    select bookings.id from bookings join users on users.id in (client_id, stylist_id)
    where deleted_at is not null and closed_at is null`,
  'a suspended stylist has no booking still to start': `
    select id from bookings join stylist_profiles on user_id = stylist_id
    where stylist_profiles.status = 'suspended' and bookings.status in ('requested', 'confirmed', 'on_the_way')`,
};

async function listRepricedBookings(marketplace: Marketplace) {
  const rows = await marketplace.queryRows(`
    select id, jsonb_build_array(subtotal_cents, travel_fee_cents, platform_fee_cents, total_cents)
      || jsonb_path_query_array(items, '$[*].priceCents') as amounts
    from bookings`);
  const storedAmounts = new Map(rows.map(({ id, amounts }) => [id, amounts]));
  return marketplace.createdBookings.filter((booking) => {
    const { subtotalCents, travelFeeCents, platformFeeCents, totalCents } = booking;
    const itemPrices = booking.items.map((item) => item.priceCents);
    const expected = [subtotalCents, travelFeeCents, platformFeeCents, totalCents, ...itemPrices];
    return !isDeepStrictEqual(storedAmounts.get(booking.id), expected);
  });
}

async function listWrongRatings(marketplace: Marketplace) {
  const rows = await marketplace.queryRows(`
    select id, rating_count, rating_avg from stylist_profiles join users on id = user_id where deleted_at is null`);
  return rows.filter((row) => {
    const reviews = marketplace.acknowledgedReviews.filter(({ stylistId }) => stylistId === row.id);
    const starCount = reviews.reduce((sum, { rating }) => sum + rating, 0);
    const expectedAverage = reviews.length && Math.round((100 * starCount) / reviews.length) / 100;
    return row.rating_count !== reviews.length || row.rating_avg !== expectedAverage;
  });
}

function assertNoViolations(invariant: string, violations: unknown[]) {
  if (violations.length > 0)
    throw new Error(`Expected that ${invariant}: ${JSON.stringify(violations)}`);
}

/** Call it while no request or job is in progress. */
export async function assertInvariants(marketplace: Marketplace) {
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    assertNoViolations(invariant, await marketplace.queryRows(query));
  }
  assertNoViolations(
    'prices stay as they were at booking',
    await listRepricedBookings(marketplace),
  );
  assertNoViolations('a rating is the average of its reviews', await listWrongRatings(marketplace));
}
