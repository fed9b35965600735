import { beforeEach, expect, it } from 'vitest';
import { createCard, createFundedInstaller, createPayout } from '../support/factories/spending.js';
import { createAdmin, createInstaller } from '../support/factories/users.js';
import { getBody } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin;
let installer;
let otherInstaller;
let payout;

beforeEach(async () => {
  admin = await createAdmin();
  installer = await createFundedInstaller(admin, 200_000);
  otherInstaller = await createInstaller({ fullName: 'Jasur Toshev' });
  payout = await createPayout(installer, 50_000);
});

async function listSharedCardAccounts() {
  const { items } = await getBody(admin, '/admin/payouts');
  return items[0].sharedCardAccounts;
}

it('names the other account that saved the same number', async () => {
  await createCard(otherInstaller, { pan: '8600 1234 5678 4417' });

  expect(await listSharedCardAccounts()).toEqual([
    {
      id: otherInstaller.id,
      fullName: 'Jasur Toshev',
      phone: otherInstaller.phone,
      accountState: 'active',
    },
  ]);
});

it('keeps the flag after the other account removes the card', async () => {
  const card = await createCard(otherInstaller);
  await otherInstaller.api.delete(`/cards/${card.id}`).expect(204);

  expect(await listSharedCardAccounts()).toMatchObject([{ id: otherInstaller.id }]);
});

it('does not flag another number with the same last digits', async () => {
  await createCard(otherInstaller, { pan: '8600000000004417' });

  expect(await listSharedCardAccounts()).toEqual([]);
});

it('does not flag a card that its own account saved again', async () => {
  await installer.api.delete(`/cards/${installer.card.id}`).expect(204);
  await createCard(installer);

  expect(await listSharedCardAccounts()).toEqual([]);
});

it('changes nothing that the installer sees', async () => {
  await createCard(otherInstaller);

  expect(await getBody(installer, `/payouts/${payout.id}`)).toEqual(payout);
  expect((await getBody(installer, '/cards')).items).toEqual([installer.card]);
});
