import { signInAdmin } from './api';
import { CONSOLE_ORIGIN } from './environment';
import { generateDigits } from './factories';

export function buildAdministratorInput(overrides = {}) {
  return {
    fullName: 'Jasur Aliyev',
    phone: `+99893${generateDigits(7)}`,
    password: `parol ${generateDigits(10)}`,
    ...overrides,
  };
}

/** Returns the new administrator with its `password`. */
export async function createAdministrator(admin, overrides) {
  const input = buildAdministratorInput(overrides);
  return { ...(await admin.api.post('/admin/administrators', input)), password: input.password };
}

/** Returns the credentials of a new administrator, whose session replaces that of the page. */
export async function switchToNewAdministrator(admin, consolePage) {
  const { phone, password } = await createAdministrator(admin);
  const { cookie } = await signInAdmin({ phone, password });
  await consolePage.context().addCookies([{ ...cookie, url: CONSOLE_ORIGIN }]);
  return { phone, password };
}
