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

/** Returns the credentials of a new administrator, whose session replaces that of the page. */
export async function switchToNewAdministrator(admin, consolePage) {
  const input = buildAdministratorInput();
  await admin.api.post('/admin/administrators', input);
  const { cookie } = await signInAdmin(input);
  await consolePage.context().addCookies([{ ...cookie, url: CONSOLE_ORIGIN }]);
  return input;
}
