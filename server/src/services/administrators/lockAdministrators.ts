import { ApiError, requireRecord } from '../../errors/ApiError.js';
import { User } from '../../models/User.js';
import { USER_ROW_LOCK } from '../accounts/accountGuards.js';

interface LockedAdministrators {
  target: User;
  activeCount: number;
}

/**
 * Serialises changes to administrators by locking all their rows in id order. Refuses an actor who
 * was disabled while the request waited for the locks.
 */
export async function lockAdministrators(
  actorId: string,
  targetId: string,
): Promise<LockedAdministrators> {
  const administrators = await User.findAll({
    where: { role: 'admin' },
    order: ['id'],
    lock: USER_ROW_LOCK,
  });
  const activeAdministrators = administrators.filter((user) => user.accountState === 'active');
  if (!activeAdministrators.some(({ id }) => id === actorId)) {
    throw new ApiError('unauthenticated', `Administrator ${actorId} is disabled`);
  }
  const target = administrators.find(({ id }) => id === targetId);
  return {
    target: requireRecord(target, 'Administrator', targetId),
    activeCount: activeAdministrators.length,
  };
}
