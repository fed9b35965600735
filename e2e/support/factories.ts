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

export function createApprovedInstallations(admin, installer, product, installationCount) {
  return Promise.all(
    Array.from({ length: installationCount }, async () => {
      const { id } = await createInstallation(installer, product);
      return admin.api.post(`/admin/installations/${id}/approve`);
    }),
  );
}
