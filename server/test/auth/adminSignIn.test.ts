import { expect, it } from 'vitest';
import { ADMIN_PASSWORD, createAdmin } from '../support/factories/users.js';
import { countStatuses, describeError, sendInParallel } from '../support/requests.js';
import { signIn } from '../support/signIn.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it('sets an HttpOnly, SameSite=Strict cookie', async () => {
  const admin = await createAdmin();

  const response = await signIn(admin.phone, ADMIN_PASSWORD);

  expect(response.headers['set-cookie'][0]).toMatch(/HttpOnly; SameSite=Strict/);
});

it('returns only the public fields of the administrator', async () => {
  const admin = await createAdmin();

  const response = await signIn(admin.phone, ADMIN_PASSWORD);

  expect(response.body).toEqual({ id: admin.id, fullName: 'Madina Yusupova', phone: admin.phone });
});

it('hashes the password with argon2id', async () => {
  const admin = await createAdmin();

  expect(admin.passwordHash).toMatch(/^\$argon2id\$/);
});

it('refuses a wrong password', async () => {
  const admin = await createAdmin();

  expect(describeError(await signIn(admin.phone, 'wrong'))).toBe('401 invalid_credentials');
});

it('refuses an unknown phone like a wrong password', async () => {
  expect(describeError(await signIn('+998901234567', ADMIN_PASSWORD))).toBe(
    '401 invalid_credentials',
  );
});

it('evaluates only 10 of 15 parallel wrong passwords', async () => {
  const admin = await createAdmin();

  const responses = await sendInParallel(15, () => signIn(admin.phone, 'wrong'));

  expect(countStatuses(responses)).toEqual({ 401: 10, 429: 5 });
});

it('does not count successful sign-ins toward the limit', async () => {
  const admin = await createAdmin();
  await sendInParallel(10, () => signIn(admin.phone, ADMIN_PASSWORD));

  const response = await signIn(admin.phone, ADMIN_PASSWORD);

  expect(response.status).toBe(200);
});
