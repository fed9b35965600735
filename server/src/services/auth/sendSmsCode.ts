import { randomInt } from 'node:crypto';
import { Op, UniqueConstraintError } from 'sequelize';
import { SMS_CODE_TTL_SECONDS } from '../../config/limits.js';
import { ApiError } from '../../errors/ApiError.js';
import { SmsCode } from '../../models/SmsCode.js';
import type { CodeDelivery } from '../../schemas/auth.js';
import { addSeconds } from '../../time/Clock.js';
import { assertRegionExists } from '../accounts/regions.js';
import { createKeyedHash } from '../security/keyedHash.js';
import { consumeRateLimit } from '../security/rateLimiter.js';
import type { ServiceContext } from '../ServiceContext.js';

interface CodeRequest {
  phone: string;
  ipAddress: string;
  fullName?: string;
  regionId?: string;
}

export function hashSmsCode(context: ServiceContext, phone: string, code: string): string {
  return createKeyedHash(context, 'sms-code', `${phone}:${code}`);
}

function createResendError(retryAfterSeconds: number): ApiError {
  return new ApiError(
    'resend_too_soon',
    `The next code can be sent in ${retryAfterSeconds} seconds`,
    {
      retryAfterSeconds,
    },
  );
}

async function assertResendAllowed(
  context: ServiceContext,
  { phone, ipAddress }: CodeRequest,
): Promise<void> {
  const previousCode = await SmsCode.findByPk(phone);
  if (previousCode) {
    const resendAt = addSeconds(previousCode.createdAt, context.config.smsResendIntervalSeconds);
    const remainingMs = resendAt.getTime() - context.clock.getTime().getTime();
    if (remainingMs > 0) throw createResendError(Math.ceil(remainingMs / 1000));
  }
  // The per-phone limit is last, so that one IP address cannot exhaust it for the phone's owner.
  await consumeRateLimit(context, 'smsPerIp', ipAddress);
  await consumeRateLimit(context, 'smsPerPhoneAndIp', `${phone}:${ipAddress}`);
  await consumeRateLimit(context, 'smsPerPhone', phone);
}

async function replaceSmsCode(
  context: ServiceContext,
  request: CodeRequest,
  code: string,
): Promise<SmsCode> {
  const { phone, fullName, regionId } = request;
  const { smsResendIntervalSeconds } = context.config;
  const now = context.clock.getTime();
  await SmsCode.destroy({
    where: { phone, createdAt: { [Op.lte]: addSeconds(now, -smsResendIntervalSeconds) } },
  });
  try {
    return await SmsCode.create({
      phone,
      fullName,
      regionId,
      codeHash: hashSmsCode(context, phone, code),
      attemptCount: 0,
      expiresAt: addSeconds(now, SMS_CODE_TTL_SECONDS),
      createdAt: now,
    });
  } catch (error) {
    // A parallel request for the same phone inserted its code first.
    if (error instanceof UniqueConstraintError) throw createResendError(smsResendIntervalSeconds);
    throw error;
  }
}

/** Never reads `users`, so neither the response nor its timing reveals a registered phone. */
export async function sendSmsCode(
  context: ServiceContext,
  request: CodeRequest,
): Promise<CodeDelivery> {
  if (request.regionId) await assertRegionExists(request.regionId);
  await assertResendAllowed(context, request);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const smsCode = await replaceSmsCode(context, request, code);
  try {
    await context.smsGateway.sendSms(
      request.phone,
      `Mohir Usta: tasdiqlash kodi ${code}. Uni hech kimga aytmang.`,
    );
  } catch (error) {
    context.logger.error({ err: error }, 'SMS gateway refused the verification code');
    await smsCode.destroy();
    throw new ApiError('sms_unavailable', 'SMS gateway did not accept the message');
  }
  return { resendAfterSeconds: context.config.smsResendIntervalSeconds };
}
