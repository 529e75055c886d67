import { DomainError } from '@hearthcut/core/errors';
import { LIMITS } from '@hearthcut/core/limits';
import type { Service, ServiceInput, ServiceUpdate } from '@hearthcut/core/schemas/services';
import { sql } from 'kysely';
import { lockUser } from '../accounts/accounts';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import { createNotFoundError } from '../database/rows';
import { runInTransaction } from '../database/unit-of-work';

const SERVICE_COLUMNS = ['id', 'category', 'name', 'priceCents', 'durationMin'] as const;

/** A stylist's active services, as a column of a query on `stylistProfiles`. */
export const servicesColumn = sql<Service[]>`to_json(array(select service from (
  select id, category, name, price_cents as "priceCents", duration_min as "durationMin"
  from services where stylist_id = stylist_profiles.user_id and active order by sequence_number
) as service))`.as('services');

const servicesQuery = prepareQuery((db, { stylistId }: Placeholders<{ stylistId: string }>) =>
  db.selectFrom('stylistProfiles').select(servicesColumn).where('userId', '=', stylistId),
);

export async function listServices(db: Database, stylistId: string): Promise<Service[]> {
  const { services } = await servicesQuery.executeTakeFirstOrThrow(
    db,
    { stylistId },
    createNotFoundError,
  );
  return services;
}

export function pickService(services: readonly Service[], serviceId: string): Service {
  const service = services.find(({ id }) => id === serviceId);
  if (!service) throw new DomainError('service_unavailable');
  return service;
}

export function createService(
  context: AppContext,
  stylistId: string,
  input: ServiceInput,
): Promise<Service> {
  return runInTransaction(context, async (work) => {
    await lockUser(work, stylistId);
    if ((await listServices(work.db, stylistId)).length >= LIMITS.maxServices) {
      const message = `You can offer ${LIMITS.maxServices} services. Delete one first.`;
      throw new DomainError('limit_reached', { message });
    }
    return work.db
      .insertInto('services')
      .values({ ...input, stylistId })
      .returning(SERVICE_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function updateService(
  db: Database,
  stylistId: string,
  serviceId: string,
  update: ServiceUpdate | { active: false },
): Promise<Service> {
  return db
    .updateTable('services')
    .set({ active: true, ...update })
    .where((eb) => eb.and({ id: serviceId, stylistId, active: true }))
    .returning(SERVICE_COLUMNS)
    .executeTakeFirstOrThrow(createNotFoundError);
}
