import { runInTransaction } from '../../database/transactions.js';
import type { InstallerDetail, InstallerInput } from '../../schemas/users.js';
import { describeChanges } from '../audit/describeChanges.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { revokeUserSessions } from '../auth/sessions.js';
import type { ServiceContext } from '../ServiceContext.js';
import { releaseTakenRequests } from '../serviceRequests/releaseRequest.js';
import { lockUndeletedInstaller, rethrowPhoneConflict } from './accountGuards.js';
import { getInstallerDetail } from './installerQueries.js';
import { assertRegionExists } from './regions.js';
import { updateRegionRoom } from './updateRegionRoom.js';

export function updateInstaller(
  context: ServiceContext,
  actorId: string,
  userId: string,
  input: InstallerInput,
): Promise<InstallerDetail> {
  return runInTransaction(async () => {
    const user = await lockUndeletedInstaller(userId);
    const { phone: previousPhone, regionId: previousRegionId } = user;
    if (input.regionId) await assertRegionExists(input.regionId);

    await recordAuditEntry(context, {
      actorId,
      action: 'installer.update',
      targetId: userId,
      installerId: userId,
      ...describeChanges(user, input),
    });
    await user.update(input);
    if (user.phone !== previousPhone) await revokeUserSessions(context, user);
    updateRegionRoom(context, user, previousRegionId);
    if (user.regionId !== previousRegionId) {
      await releaseTakenRequests(context, userId, { actorId, reason: 'Usta hududi o‘zgardi.' });
    }
    return getInstallerDetail(userId);
  }).catch(rethrowPhoneConflict);
}
