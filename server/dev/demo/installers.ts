import type { UserView } from '../../src/schemas/users.js';
import {
  activateInstaller,
  blockInstaller,
  rejectInstaller,
} from '../../src/services/accounts/accountStates.js';
import { sendSmsCode } from '../../src/services/auth/sendSmsCode.js';
import { verifySmsCode } from '../../src/services/auth/verifySmsCode.js';
import type { ServiceContext } from '../../src/services/ServiceContext.js';
import { FakeSmsGateway } from '../FakeSmsGateway.js';
import { createPastContext, getCyclicItem, type DemoContext } from './demoContext.js';
import { INSTALLER_PROFILES, type InstallerProfile } from './installerProfiles.js';

async function registerInstaller(
  context: ServiceContext,
  profile: InstallerProfile,
): Promise<UserView> {
  const { phone, fullName, regionId } = profile;
  const smsGateway = new FakeSmsGateway();
  await sendSmsCode(
    { ...context, smsGateway },
    { phone, fullName, regionId, ipAddress: '127.0.0.1' },
  );
  const { user } = await verifySmsCode(context, { phone, code: smsGateway.getLastCode(phone) });
  return user;
}

async function loadInstaller(
  context: ServiceContext,
  adminId: string,
  profile: InstallerProfile,
): Promise<UserView> {
  const user = await registerInstaller(context, profile);
  if (profile.accountState === 'pending') return user;
  if (profile.accountState === 'rejected') {
    return rejectInstaller(
      context,
      adminId,
      user.id,
      'Usta sifatida ishlashingizni tasdiqlay olmadik.',
    );
  }
  return activateInstaller(context, adminId, user.id);
}

export function loadInstallers(context: ServiceContext, adminId: string): Promise<UserView[]> {
  return Promise.all(
    INSTALLER_PROFILES.map((profile, index) => {
      const ageDays = profile.accountState === 'pending' ? index / 40 : 195 - index / 3;
      return loadInstaller(createPastContext(context, ageDays), adminId, profile);
    }),
  );
}

/** Runs last, so that the blocked installers have a history. */
export async function blockInstallers({
  context,
  adminId,
  installers,
}: DemoContext): Promise<void> {
  for (const [index, installer] of installers.entries()) {
    if (getCyclicItem(INSTALLER_PROFILES, index).accountState !== 'blocked') continue;
    await blockInstaller(
      context,
      adminId,
      installer.id,
      'Bitta surat bir necha o‘rnatish uchun yuborilgan.',
    );
  }
}
