import { Transaction } from 'sequelize';
import { isUniqueViolation } from '../../database/queries.js';
import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { User } from '../../models/User.js';

/** Unlike FOR UPDATE, this does not conflict with the foreign-key checks of child inserts. */
export const USER_ROW_LOCK = Transaction.LOCK.NO_KEY_UPDATE;

/**
 * Serialises all changes to one installer. It is the first lock of every transaction that changes
 * a balance, a review or an assignment; any other lock order can deadlock.
 */
export async function lockInstaller(userId: string): Promise<User> {
  const user = await User.findOne({
    where: { id: userId, role: 'installer' },
    lock: USER_ROW_LOCK,
  });
  return requireRecord(user, 'Installer', userId);
}

export function assertActiveAccount({ accountState }: Pick<User, 'accountState'>): void {
  if (accountState !== 'active') {
    throw new ApiError('account_not_active', `accountState is ${accountState}, expected active`);
  }
}

/** Checks the state under the lock: the account may have been blocked since authentication. */
export async function lockActiveInstaller(userId: string): Promise<User> {
  const user = await lockInstaller(userId);
  assertActiveAccount(user);
  return user;
}

export function assertUndeletedAccount({ id, accountState }: User): void {
  if (accountState === 'deleted')
    throw new ApiError('state_conflict', `Installer ${id} is deleted`);
}

export async function lockUndeletedInstaller(userId: string): Promise<User> {
  const user = await lockInstaller(userId);
  assertUndeletedAccount(user);
  return user;
}

export function rethrowPhoneConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'users_phone_key')) throw error;
  throw new ApiError('phone_already_registered', 'phone belongs to another account');
}
