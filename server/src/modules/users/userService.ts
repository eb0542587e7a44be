import type { Account, Language, ProfileRequest } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { toCity } from '../cities/cityQueries';
import { getCityRow } from '../cities/cityService';
import { replaceMedia } from '../media/mediaAttachment';
import {
  assertUserNotDeleted,
  getUserRow,
  insertUserIfAbsent,
  lockUser,
  updateUserRow,
  type UserRow,
} from './userQueries';
import { toUserSummary } from './userSummary';

export async function getAccount(context: ServiceContext, userId: string): Promise<Account> {
  return buildAccount(context, await getUserRow(context.database, userId));
}

/** Returns the account of `email`, which the caller has verified, and creates it on first sign-in. */
export async function findOrCreateAccount(
  context: ServiceContext,
  { email, language }: { email: string; language: Language },
): Promise<Account> {
  return buildAccount(
    context,
    await insertUserIfAbsent(context.database, { email, language, createdAt: context.clock.now() }),
  );
}

export async function saveProfile(
  context: ServiceContext,
  { userId, ...profile }: ProfileRequest & { userId: string },
): Promise<Account> {
  if (profile.homeCityId) {
    await getCityRow(context, profile.homeCityId);
  }
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    if (profile.photoKey !== undefined) {
      const { photoKey: previousKey } = await lockUser(database, userId);
      await replaceMedia(transaction, {
        previousKey,
        key: profile.photoKey,
        userId,
        purpose: 'profile_photo',
        ownerId: userId,
      });
    }
    return buildAccount(transaction, await updateUserRow(database, userId, profile));
  });
}

export async function saveLanguage(
  context: ServiceContext,
  { userId, language }: { userId: string; language: Language },
): Promise<Account> {
  return buildAccount(context, await updateUserRow(context.database, userId, { language }));
}

async function buildAccount(context: ServiceContext, row: UserRow): Promise<Account> {
  // The rejection also rolls back a write to the profile.
  assertUserNotDeleted(row);
  return {
    ...toUserSummary(row),
    email: row.email,
    sports: row.sports,
    language: row.language,
    homeCity: row.homeCityId === null ? null : toCity(await getCityRow(context, row.homeCityId)),
    hasProfile: row.displayName !== '',
  };
}
