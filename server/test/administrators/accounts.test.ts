import { expect, it } from 'vitest';
import { User } from '../../src/models/User.js';
import { ADMIN_PASSWORD, createAdmin, createInstaller } from '../support/factories/users.js';
import { describeError, getBody } from '../support/requests.js';
import { signIn } from '../support/signIn.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const INPUT = { fullName: 'Jasur Aliyev', phone: '(90) 123-45-67', password: 'twelve chars' };

function sendAction(actor, target, action) {
  return actor.api.post(`/admin/administrators/${target.id}/${action}`);
}

it('adds an administrator who can sign in', async () => {
  const admin = await createAdmin();

  await admin.api.post('/admin/administrators').send(INPUT).expect(201);

  expect((await signIn('+998901234567', INPUT.password)).status).toBe(200);
});

it('refuses a password of 11 characters', async () => {
  const admin = await createAdmin();

  const response = await admin.api
    .post('/admin/administrators')
    .send({ ...INPUT, password: 'eleven char' });

  expect(describeError(response)).toBe('400 validation_failed');
});

it('refuses the phone of another administrator', async () => {
  const admin = await createAdmin();

  const response = await admin.api
    .post('/admin/administrators')
    .send({ ...INPUT, phone: admin.phone });

  expect(describeError(response)).toBe('409 phone_already_registered');
});

it('lists the public fields of the administrators that match a search', async () => {
  const admin = await createAdmin();
  const colleague = await createAdmin({ fullName: 'Jasur Aliyev' });
  await createInstaller({ fullName: 'Jasur Karimov' });

  const { items } = await getBody(admin, '/admin/administrators', { search: 'JASUR' });

  expect(items).toEqual([
    {
      id: colleague.id,
      fullName: 'Jasur Aliyev',
      phone: colleague.phone,
      active: true,
      lastActionAt: null,
      createdAt: colleague.createdAt.toISOString(),
    },
  ]);
});

it('refuses the sign-in of a disabled administrator', async () => {
  const [admin, colleague] = [await createAdmin(), await createAdmin()];

  await sendAction(admin, colleague, 'disable').expect(200);

  expect(describeError(await signIn(colleague.phone, ADMIN_PASSWORD))).toBe(
    '401 invalid_credentials',
  );
});

it('revokes the sessions of a disabled administrator', async () => {
  const [admin, colleague] = [await createAdmin(), await createAdmin()];

  await sendAction(admin, colleague, 'disable').expect(200);

  expect(describeError(await colleague.api.get('/admin/me'))).toBe('401 unauthenticated');
});

it('disconnects the socket of a disabled administrator', async () => {
  const [admin, colleague] = [await createAdmin(), await createAdmin()];
  const disconnection = waitForEvent(await connectSocket(colleague), 'disconnect');

  await sendAction(admin, colleague, 'disable').expect(200);

  expect(await disconnection).toBe('io server disconnect');
});

it('accepts the sign-in of an administrator who is enabled again', async () => {
  const [admin, colleague] = [await createAdmin(), await createAdmin()];
  await sendAction(admin, colleague, 'disable').expect(200);

  await sendAction(admin, colleague, 'enable').expect(200);

  expect((await signIn(colleague.phone, ADMIN_PASSWORD)).status).toBe(200);
});

it('refuses to disable an administrator twice', async () => {
  const [admin, colleague] = [await createAdmin(), await createAdmin()];
  await sendAction(admin, colleague, 'disable').expect(200);

  expect(describeError(await sendAction(admin, colleague, 'disable'))).toBe('409 state_conflict');
});

it('refuses to disable the last active administrator', async () => {
  const [admin, colleague] = [await createAdmin(), await createAdmin()];
  await sendAction(admin, colleague, 'disable').expect(200);

  expect(describeError(await sendAction(admin, admin, 'disable'))).toBe('409 last_administrator');
});

it('leaves one active when two administrators disable each other at once', async () => {
  const [admin, colleague] = [await createAdmin(), await createAdmin()];

  await Promise.all([
    sendAction(admin, colleague, 'disable'),
    sendAction(colleague, admin, 'disable'),
  ]);

  expect(await User.count({ where: { role: 'admin', accountState: 'active' } })).toBe(1);
});

it('does not treat an installer as an administrator', async () => {
  const response = await sendAction(await createAdmin(), await createInstaller(), 'disable');

  expect(describeError(response)).toBe('404 not_found');
});
