import { SESSION_COOKIE_NAME } from '../../../src/middleware/authenticateRequest.js';
import { User } from '../../../src/models/User.js';
import { createNameFields } from '../../../src/services/accounts/profile.js';
import { createAdministrator } from '../../../src/services/administrators/createAdministrator.js';
import { createSession } from '../../../src/services/auth/sessions.js';
import { createApiClient, server } from '../testServer.js';

export const ADMIN_PASSWORD = 'correct horse battery';

let phoneCount = 0;

function generatePhone() {
  phoneCount += 1;
  return `+998${935_000_000 + phoneCount}`;
}

/** Returns the user's fields, its session `token` and an `api` client that sends it. */
export async function createInstaller({ fullName = 'Aziz Karimov', ...overrides } = {}) {
  const user = await User.create({
    ...createNameFields(fullName),
    role: 'installer',
    phone: generatePhone(),
    regionId: 'UZ-NG',
    accountState: 'active',
    statusLevel: 'bronze',
    createdAt: server.context.clock.getTime(),
    ...overrides,
  });
  const token = await createSession(server.context, user);
  return { ...user.get(), token, api: createApiClient({ Authorization: `Bearer ${token}` }) };
}

/** The session lasts 12 hours, so create the administrator after moving the clock. */
export async function createAdmin(overrides = {}) {
  const user = await createAdministrator(server.context, {
    fullName: 'Madina Yusupova',
    phone: generatePhone(),
    password: ADMIN_PASSWORD,
    ...overrides,
  });
  const token = await createSession(server.context, user);
  return {
    ...user.get(),
    token,
    api: createApiClient({ Cookie: `${SESSION_COOKIE_NAME}=${token}` }),
  };
}
