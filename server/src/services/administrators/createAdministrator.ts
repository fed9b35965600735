import { hash } from '@node-rs/argon2';
import { User } from '../../models/User.js';
import type { AdministratorInput } from '../../schemas/administrators.js';
import { rethrowPhoneConflict } from '../accounts/accountGuards.js';
import { createNameFields } from '../accounts/profile.js';
import type { ServiceContext } from '../ServiceContext.js';

export async function createAdministrator(
  context: Pick<ServiceContext, 'clock'>,
  { fullName, phone, password }: AdministratorInput,
): Promise<User> {
  return User.create({
    ...createNameFields(fullName),
    role: 'admin',
    phone,
    // The library's default algorithm is argon2id.
    passwordHash: await hash(password),
    accountState: 'active',
    statusLevel: 'bronze',
    createdAt: context.clock.getTime(),
  }).catch(rethrowPhoneConflict);
}
