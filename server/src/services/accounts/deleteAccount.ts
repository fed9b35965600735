import { sequelize } from '../../database/sequelize.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { Installation } from '../../models/Installation.js';
import { Notification } from '../../models/Notification.js';
import { SmsCode } from '../../models/SmsCode.js';
import type { User } from '../../models/User.js';
import { redactAuditEntries } from '../audit/redactAuditEntries.js';
import { revokeUserSessions, type SessionUser } from '../auth/sessions.js';
import { eraseCards } from '../cards/eraseCards.js';
import { eraseChat } from '../chat/eraseChat.js';
import { deletePhotoContent } from '../files/photoStorage.js';
import { createKeyedHash } from '../security/keyedHash.js';
import type { ServiceContext } from '../ServiceContext.js';
import { addAdjustment } from '../wallet/addAdjustment.js';
import { settleWalletTx } from '../wallet/ledger.js';
import { lockUndeletedInstaller } from './accountGuards.js';
import { getDeletionPreview } from './getDeletionPreview.js';
import { createNameFields } from './profile.js';

const DELETION_REASON = 'Usta hisobini o‘chirdi.';

async function rejectPendingInstallations(context: ServiceContext, userId: string): Promise<void> {
  const [, installations] = await Installation.update(
    { state: 'rejected', rejectReason: DELETION_REASON, reviewedAt: context.clock.getTime() },
    { where: { userId, state: 'pending' }, returning: ['id'] },
  );
  for (const { id } of installations) await settleWalletTx(context, id, 'cancelled');
}

async function closeWallet(context: ServiceContext, userId: string): Promise<void> {
  const { availableUzs, blockers } = await getDeletionPreview(userId);
  if (blockers.length > 0) {
    throw new ApiError('deletion_blocked', `Account has work in progress: ${blockers.join(', ')}`);
  }
  await rejectPendingInstallations(context, userId);
  if (availableUzs === 0) return;
  await addAdjustment(context, {
    userId,
    kind: 'account_deletion',
    amountUzs: -availableUzs,
    reason: DELETION_REASON,
    createdBy: userId,
  });
}

async function erasePersonalData(context: ServiceContext, user: User): Promise<void> {
  const userId = user.id;
  await eraseCards(userId);
  await redactAuditEntries(userId);
  await Notification.destroy({ where: { userId } });
  await sequelize.query('DELETE FROM leaderboard_counters WHERE user_id = $userId', {
    bind: { userId },
  });
  // Push tokens are deleted with their sessions.
  await revokeUserSessions(context, user);
  await user.update({
    ...createNameFields(''),
    phone: '',
    accountState: 'deleted',
    stateReason: null,
    pushEnabled: false,
    deletedPhoneHash: createKeyedHash(context, 'phone', user.phone),
    deletedAt: context.clock.getTime(),
  });
}

/** Installations and ledger rows stay, so approved serials remain registered. */
export async function deleteAccount(
  context: ServiceContext,
  { id: userId, phone }: Pick<SessionUser, 'id' | 'phone'>,
): Promise<void> {
  const imageIds = await runInTransaction(async () => {
    // verifySmsCode locks the code and then the user; the opposite order could deadlock with it.
    await SmsCode.destroy({ where: { phone } });
    const user = await lockUndeletedInstaller(userId);
    await closeWallet(context, userId);
    await erasePersonalData(context, user);
    return eraseChat(userId);
  });

  for (const fileId of imageIds) {
    // The deletion has committed, and content without a row cannot be downloaded.
    await deletePhotoContent(context, fileId).catch((error: unknown) =>
      context.logger.error({ err: error, fileId }, 'Deleting a chat image failed'),
    );
  }
}
