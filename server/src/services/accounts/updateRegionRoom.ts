import { runAfterCommit } from '../../database/transactions.js';
import type { User } from '../../models/User.js';
import { getRegionRoom, getUserRoom } from '../../sockets/rooms.js';
import type { ServiceContext } from '../ServiceContext.js';

/** Moves the installer's open sockets after a change of region or account state. */
export function updateRegionRoom(
  context: ServiceContext,
  user: User,
  previousRegionId: string | null,
): void {
  runAfterCommit(() => {
    const sockets = context.socketServer.in(getUserRoom(user.id));
    if (previousRegionId) sockets.socketsLeave(getRegionRoom(previousRegionId));
    if (user.regionId && user.accountState === 'active') {
      sockets.socketsJoin(getRegionRoom(user.regionId));
    }
  });
}
