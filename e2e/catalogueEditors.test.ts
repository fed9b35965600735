import { expect } from '@playwright/test';
import { clickButton } from './support/appActions';
import {
  createInstallation,
  createInstaller,
  createProduct,
  generateDigits,
} from './support/factories';
import { test } from './support/fixtures';

test('a product saves amounts typed with any separator', async ({ consolePage }) => {
  const serialPrefix = `N${generateDigits(6)}`;
  await consolePage.goto(`/catalogue?search=${serialPrefix}`);
  await clickButton(consolePage, 'Model qo‘shish');
  await consolePage.getByLabel('Model nomi').fill('Classic 15 L');
  await consolePage.getByLabel('Prefiks', { exact: true }).fill(serialPrefix);
  await consolePage.getByLabel('Narxi').fill('1.200.000');
  await consolePage.getByLabel('Asosiy bonus').fill('35,000');

  await clickButton(consolePage, 'Saqlash');

  await expect(consolePage.getByRole('row', { name: serialPrefix })).toContainText(
    /1\s200\s000\s*35\s000/,
  );
});

test('a promo from the editor raises the next bonus', async ({ admin, consolePage }) => {
  const product = await createProduct(admin, { baseBonusUzs: 100_000 });
  await consolePage.goto('/promos');
  await clickButton(consolePage, 'Aksiya qo‘shish');
  await consolePage.getByLabel('Nomi', { exact: true }).fill('Bahor aksiyasi');
  await consolePage.getByLabel('Qo‘shimcha bonus').fill('5');
  await consolePage.getByLabel('Oxirgi kun').fill('2099-01-01');
  await consolePage.getByLabel(product.modelName).check();

  await clickButton(consolePage, 'Saqlash');
  await consolePage.getByRole('dialog').waitFor({ state: 'hidden' });

  expect(await createInstallation(await createInstaller(admin), product)).toMatchObject({
    bonusTotal: 105_000,
  });
});

test('the status editor explains thresholds that do not ascend', async ({ consolePage }) => {
  await consolePage.goto('/settings');
  await clickButton(consolePage, 'Darajalarni tahrirlash');
  await consolePage.getByLabel('Oltin: o‘rnatishlar soni').fill('10');

  await clickButton(consolePage, 'Saqlash');

  await expect(consolePage.getByText(/Bronza 0 dan boshlanadi/)).toBeVisible();
});
