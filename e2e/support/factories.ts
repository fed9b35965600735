import { randomInt, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { signInInstaller } from './api';

/** Tests share one database with the demo data, so each creates its own records. */
export function generateDigits(digitCount) {
  return String(randomInt(10 ** (digitCount - 1), 10 ** digitCount));
}

export const SAMPLE_IMAGE_PATH = path.join(__dirname, '../../mobile/assets/splash-icon.png');

export async function createPendingInstaller(overrides = {}) {
  return signInInstaller(`+99893${generateDigits(7)}`, {
    fullName: 'Anvar Qosimov',
    regionId: 'UZ-SI',
    ...overrides,
  });
}

export async function createInstaller(admin, overrides) {
  const installer = await createPendingInstaller(overrides);
  await admin.api.post(`/admin/users/${installer.id}/activate`);
  return installer;
}

export function createProduct(admin, overrides = {}) {
  const serialPrefix = `T${generateDigits(6)}`;
  return admin.api.post('/admin/products', {
    series: 'premium',
    modelName: `Premium ${serialPrefix}`,
    serialPrefix,
    priceUzs: 3_000_000,
    baseBonusUzs: 100_000,
    ...overrides,
  });
}

export function generateSerial(product) {
  return product.serialPrefix + generateDigits(8);
}

export function createInstallation(installer, product) {
  const form = new FormData();
  form.set('clientId', randomUUID());
  form.set('serial', generateSerial(product));
  form.set('productId', product.id);
  form.set('photos', new Blob([readFileSync(SAMPLE_IMAGE_PATH)]), 'photo.png');
  return installer.api.post('/installations', form);
}

/** Submits all before the first approval, so that every bonus has the same status level. */
export async function createApprovedInstallations(admin, installer, product, installationCount) {
  const installations = await Promise.all(
    Array.from({ length: installationCount }, () => createInstallation(installer, product)),
  );
  return Promise.all(
    installations.map(({ id }) => admin.api.post(`/admin/installations/${id}/approve`)),
  );
}

/** Returns a new installer and the serial of its approved installation with a bonus of 100 000. */
export async function createInstallerWithBonus(admin) {
  const installer = await createInstaller(admin);
  const product = await createProduct(admin, { baseBonusUzs: 100_000 });
  const [{ serial }] = await createApprovedInstallations(admin, installer, product, 1);
  return { installer, serial };
}

export function createPromo(admin, product, overrides) {
  return admin.api.post('/admin/promos', {
    title: `Aksiya ${generateDigits(6)}`,
    extraPct: 10,
    productIds: [product.id],
    startsAt: '2020-01-01',
    endsAt: '2099-01-31',
    ...overrides,
  });
}
