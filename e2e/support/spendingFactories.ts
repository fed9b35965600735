import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createInstaller, generateDigits, SAMPLE_IMAGE_PATH } from './factories';

function adjustBalance(admin, installer, amountUzs) {
  return admin.api.post(`/admin/users/${installer.id}/adjustments`, {
    clientId: randomUUID(),
    amountUzs,
    reason: 'Boshlang‘ich balans',
  });
}

export async function createFundedInstaller(admin, availableUzs, overrides) {
  const installer = await createInstaller(admin, overrides);
  await adjustBalance(admin, installer, availableUzs);
  return installer;
}

/** Returns the saved card with its full `pan`. */
export async function createCard(installer) {
  const pan = `8600${generateDigits(12)}`;
  const card = await installer.api.post('/cards', {
    pan,
    holderName: installer.fullName.toUpperCase(),
  });
  return { ...card, pan };
}

export function createPayout(installer, card, amountUzs) {
  return installer.api.post('/payouts', { clientId: randomUUID(), cardId: card.id, amountUzs });
}

export async function createGift(admin, overrides = {}) {
  const form = new FormData();
  form.set('file', new Blob([readFileSync(SAMPLE_IMAGE_PATH)]), 'gift.png');
  const { url } = await admin.api.post('/admin/files', form);
  return admin.api.post('/admin/gifts', {
    name: `Asbob ${generateDigits(6)}`,
    imageUrl: url,
    costUzs: 150_000,
    stock: 3,
    ...overrides,
  });
}

export function createGiftOrder(installer, gift) {
  return installer.api.post('/gift-orders', {
    clientId: randomUUID(),
    giftId: gift.id,
    costUzs: gift.costUzs,
  });
}
