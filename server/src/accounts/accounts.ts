import { DomainError } from '@hearthcut/core/errors';
import type { Account, AccountSetup } from '@hearthcut/core/schemas/accounts';
import type { NotNull, Selectable } from 'kysely';
import type { AppContext } from '../context';
import type { Tables } from '../database/connection';
import { prepareQuery, type Placeholders } from '../database/prepared-query';
import { createNotFoundError } from '../database/rows';
import { runInTransaction, type UnitOfWork } from '../database/unit-of-work';
import { getAvatarUrl } from '../photos/photo-urls';

export type UserRow = Selectable<Tables['users']>;

const userLockQuery = prepareQuery((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate(),
);

/** Serialises one user's writes, so that limits hold and nothing is added to a deleted account. */
export function lockUser({ db }: UnitOfWork, userId: string): Promise<UserRow> {
  return userLockQuery.executeTakeFirstOrThrow(
    db,
    { userId },
    () => new DomainError('unauthenticated'),
  );
}

export async function getAccount(context: AppContext, userId: string): Promise<Account> {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'role', 'name', 'phone', 'photoId'])
    .where('id', '=', userId)
    .where('phone', 'is not', null)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow(createNotFoundError);
  return { ...user, photoUrl: getAvatarUrl(user.photoId), currency: context.settings.CURRENCY };
}

/** Repeating it with the same role succeeds, so a lost reply can be retried. */
export async function setUpAccount(
  context: AppContext,
  userId: string,
  { role, name }: AccountSetup,
): Promise<void> {
  await runInTransaction(context, async (work) => {
    const user = await lockUser(work, userId);
    if (user.role !== null && user.role !== role) throw new DomainError('role_already_chosen');

    const { db } = work;
    await db
      .updateTable('users')
      .set({ chosenRole: role, name })
      .where('id', '=', userId)
      .execute();
    if (user.role === null && role === 'stylist') {
      await db.insertInto('stylistProfiles').values({ userId }).execute();
      await db.insertInto('stylistBalances').values({ stylistId: userId }).execute();
    }
  });
}

export async function renameAccount(
  context: AppContext,
  userId: string,
  name: string,
): Promise<Account> {
  await context.db
    .updateTable('users')
    .set({ name })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
  return getAccount(context, userId);
}
