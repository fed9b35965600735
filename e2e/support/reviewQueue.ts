import { expect } from '@playwright/test';
import { createInstallation, createInstaller, createProduct } from './factories';

export function getApproveButton(consolePage) {
  return consolePage.getByRole('button', { name: /^Tasdiqlash/ });
}

/** Waits until the installation and its photo are on screen. */
export async function waitUntilReviewable(consolePage, { serial }) {
  await consolePage.getByRole('heading', { name: serial, level: 2 }).waitFor();
  await expect(getApproveButton(consolePage)).toBeEnabled();
}

/** Returns pending installations, oldest first, and the path of a queue that holds only them. */
export async function createQueue(admin, installationCount, installerOverrides) {
  const installer = await createInstaller(admin, installerOverrides);
  const product = await createProduct(admin);
  const installations = [];
  while (installations.length < installationCount) {
    installations.push(await createInstallation(installer, product));
  }
  return { installations, path: `/installations/review?search=${product.serialPrefix}` };
}

export async function openQueue(consolePage, admin, installationCount, installerOverrides) {
  const { installations, path } = await createQueue(admin, installationCount, installerOverrides);
  await consolePage.goto(path);
  await waitUntilReviewable(consolePage, installations[0]);
  return installations;
}

export function chooseImportFile(consolePage, content) {
  return consolePage
    .locator('input[type=file]')
    .setInputFiles({ name: 'yanvar.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
