import { randomUUID } from 'node:crypto';
import { createAdmin } from '../support/factories/users.js';
import { server } from '../support/testServer.js';

/** Moves the clock and returns an administrator whose session is valid at `time`. */
export function createAdminAt(time) {
  server.context.clock.setTime(time);
  return createAdmin();
}

export function adjustBalance(admin, installer, amountUzs) {
  return admin.api
    .post(`/admin/users/${installer.id}/adjustments`)
    .send({ clientId: randomUUID(), amountUzs, reason: 'Tuzatish' })
    .expect(201);
}

export async function createPayout(installer, amountUzs) {
  const { body: card } = await installer.api
    .post('/cards')
    .send({ pan: '8600123456789012', holderName: 'AZIZ KARIMOV' });
  const response = await installer.api
    .post('/payouts')
    .send({ clientId: randomUUID(), cardId: card.id, amountUzs })
    .expect(201);
  return response.body;
}

/** Sends a decision such as `payouts/ID/reject`, which must succeed. */
export function sendDecision(admin, path) {
  return admin.api.post(`/admin/${path}`).send({ reason: 'Xato' }).expect(200);
}
