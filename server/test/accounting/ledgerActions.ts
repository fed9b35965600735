import { createCard } from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { server } from '../support/testServer.js';

/** Moves the clock and returns an administrator whose session is valid at `time`. */
export function createAdminAt(time) {
  server.context.clock.setTime(time);
  return createAdmin();
}

export async function createInstallerWithCard(overrides) {
  const installer = await createInstaller(overrides);
  return { ...installer, card: await createCard(installer) };
}

/** Sends a decision such as `payouts/ID/reject`, which must succeed. */
export function sendDecision(admin, path) {
  return admin.api.post(`/admin/${path}`).send({ reason: 'Xato' }).expect(200);
}
