import { describe, expect, it } from 'vitest';
import { ADMIN_PASSWORD, createAdmin } from '../support/factories/users.js';
import { countStatuses, describeError, sendInParallel } from '../support/requests.js';
import { signIn } from '../support/signIn.js';
import { createApiClient, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const NEW_PASSWORD = 'a brand new password';

function resetPassword(actor, target) {
  return actor.api
    .post(`/admin/administrators/${target.id}/reset-password`)
    .send({ password: NEW_PASSWORD });
}

function changePassword(admin, currentPassword) {
  return admin.api.post('/admin/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });
}

describe('resetting a password', () => {
  it.each([
    [NEW_PASSWORD, 200],
    [ADMIN_PASSWORD, 401],
  ])('makes a sign-in with "%s" answer %i', async (password, expectedStatus) => {
    const colleague = await createAdmin();

    await resetPassword(await createAdmin(), colleague).expect(204);

    expect((await signIn(colleague.phone, password)).status).toBe(expectedStatus);
  });

  it('revokes the sessions', async () => {
    const colleague = await createAdmin();

    await resetPassword(await createAdmin(), colleague).expect(204);

    expect(describeError(await colleague.api.get('/admin/me'))).toBe('401 unauthenticated');
  });

  it('is refused for the own account', async () => {
    const admin = await createAdmin();

    expect(describeError(await resetPassword(admin, admin))).toBe('422 own_password_reset');
  });
});

describe('changing the own password', () => {
  it('stores the new password', async () => {
    const admin = await createAdmin();

    await changePassword(admin, ADMIN_PASSWORD).expect(204);

    expect((await signIn(admin.phone, NEW_PASSWORD)).status).toBe(200);
  });

  it.each([ADMIN_PASSWORD, 'wrong'])(
    'keeps the current session after "%s"',
    async (currentPassword) => {
      const admin = await createAdmin();

      await changePassword(admin, currentPassword);

      expect((await admin.api.get('/admin/me')).status).toBe(200);
    },
  );

  it('revokes the other sessions', async () => {
    const admin = await createAdmin();
    const { headers } = await signIn(admin.phone, ADMIN_PASSWORD);
    const otherClient = createApiClient({ Cookie: headers['set-cookie'][0] });
    await otherClient.get('/admin/me').expect(200);

    await changePassword(admin, ADMIN_PASSWORD).expect(204);

    expect(describeError(await otherClient.get('/admin/me'))).toBe('401 unauthenticated');
  });

  it('refuses a wrong current password', async () => {
    const response = await changePassword(await createAdmin(), 'wrong');

    expect(describeError(response)).toBe('422 incorrect_password');
  });

  it('evaluates only 10 of 15 parallel wrong passwords', async () => {
    const admin = await createAdmin();

    const responses = await sendInParallel(15, () => changePassword(admin, 'wrong'));

    expect(countStatuses(responses)).toEqual({ 422: 10, 429: 5 });
  });
});
