import { timingSafeEqual } from 'node:crypto';
import { MAX_SMS_CODE_ATTEMPT_COUNT } from '../../config/limits.js';
import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { SmsCode } from '../../models/SmsCode.js';
import { User } from '../../models/User.js';
import type { SignInResult, VerificationInput } from '../../schemas/auth.js';
import { USER_ROW_LOCK } from '../accounts/accountGuards.js';
import { getInstaller } from '../accounts/installerQueries.js';
import { createNameFields } from '../accounts/profile.js';
import { assertRegionExists } from '../accounts/regions.js';
import type { ServiceContext } from '../ServiceContext.js';
import { hashSmsCode } from './sendSmsCode.js';
import { createSession } from './sessions.js';

async function lockUsableCode(context: ServiceContext, phone: string): Promise<SmsCode> {
  const smsCode = await SmsCode.findByPk(phone, { lock: true });
  if (!smsCode || smsCode.expiresAt <= context.clock.getTime()) {
    throw new ApiError('code_expired', 'phone has no unexpired code');
  }
  if (smsCode.attemptCount >= MAX_SMS_CODE_ATTEMPT_COUNT) {
    throw new ApiError(
      'code_attempts_exceeded',
      `code allows ${MAX_SMS_CODE_ATTEMPT_COUNT} attempts`,
    );
  }
  return smsCode;
}

async function registerInstaller(
  context: ServiceContext,
  input: VerificationInput,
  smsCode: SmsCode,
): Promise<User> {
  const fullName = input.fullName ?? smsCode.fullName;
  const regionId = input.regionId ?? smsCode.regionId;
  if (!fullName || !regionId) {
    throw new ApiError(
      'registration_required',
      'phone is not registered: send fullName and regionId',
    );
  }
  await assertRegionExists(regionId);
  return User.create({
    ...createNameFields(fullName),
    role: 'installer',
    phone: input.phone,
    regionId,
    accountState: 'pending',
    statusLevel: 'bronze',
    createdAt: context.clock.getTime(),
  });
}

export async function verifySmsCode(
  context: ServiceContext,
  input: VerificationInput,
): Promise<SignInResult> {
  const { phone, code } = input;
  const signInResult = await runInTransaction(async () => {
    const smsCode = await lockUsableCode(context, phone);
    const codeHash = hashSmsCode(context, phone, code);
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(smsCode.codeHash))) {
      // Throwing here would roll the increment back.
      await smsCode.increment('attemptCount');
      return undefined;
    }

    const user =
      (await User.findOne({ where: { phone, role: 'installer' }, lock: USER_ROW_LOCK })) ??
      (await registerInstaller(context, input, smsCode));
    await smsCode.destroy();
    return { token: await createSession(context, user), user: await getInstaller(user.id) };
  });

  if (!signInResult) throw new ApiError('invalid_code', 'code does not match');
  return signInResult;
}
