import { DomainError } from '@hearthcut/core/errors';
import { LIMITS } from '@hearthcut/core/limits';
import type { Address, AddressInput, AddressSnapshot } from '@hearthcut/core/schemas/addresses';
import { lockUser } from '../accounts/accounts';
import type { AppContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../database/rows';
import { runInTransaction } from '../database/unit-of-work';

const ADDRESS_COLUMNS = ['id', 'label', 'line', 'lat', 'lng', 'notes'] as const;

function toAddressValues(
  context: AppContext,
  input: AddressInput,
): AddressSnapshot & { area: string } {
  return { ...input, notes: input.notes || null, area: context.geocoder.describeArea(input) };
}

export function listAddresses(db: Database, clientId: string): Promise<Address[]> {
  return db
    .selectFrom('addresses')
    .select(ADDRESS_COLUMNS)
    .where('clientId', '=', clientId)
    .orderBy('sequenceNumber')
    .execute();
}

export function createAddress(
  context: AppContext,
  clientId: string,
  input: AddressInput,
): Promise<Address> {
  return runInTransaction(context, async (work) => {
    await lockUser(work, clientId);
    if ((await listAddresses(work.db, clientId)).length >= LIMITS.maxAddresses) {
      const message = `You can save ${LIMITS.maxAddresses} addresses. Delete one first.`;
      throw new DomainError('limit_reached', { message });
    }
    return work.db
      .insertInto('addresses')
      .values({ ...toAddressValues(context, input), clientId })
      .returning(ADDRESS_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function updateAddress(
  context: AppContext,
  clientId: string,
  addressId: string,
  input: AddressInput,
): Promise<Address> {
  return context.db
    .updateTable('addresses')
    .set(toAddressValues(context, input))
    .where((eb) => eb.and({ id: addressId, clientId }))
    .returning(ADDRESS_COLUMNS)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function deleteAddress(
  db: Database,
  clientId: string,
  addressId: string,
): Promise<void> {
  await db
    .deleteFrom('addresses')
    .where((eb) => eb.and({ id: addressId, clientId }))
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
