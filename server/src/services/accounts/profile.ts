import { runInTransaction } from '../../database/transactions.js';
import type { ProfileInput, UserView } from '../../schemas/users.js';
import { normalizeSearchText } from '../../text/search.js';
import { lockActiveInstaller } from './accountGuards.js';
import { getInstaller } from './installerQueries.js';

export function createNameFields(fullName: string): { fullName: string; searchName: string } {
  return { fullName, searchName: normalizeSearchText(fullName) };
}

export function updateProfile(userId: string, input: ProfileInput): Promise<UserView> {
  return runInTransaction(async () => {
    const user = await lockActiveInstaller(userId);
    await user.update({ ...input, ...createNameFields(input.fullName ?? user.fullName) });
    return getInstaller(userId);
  });
}
