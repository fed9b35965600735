import { expect } from '@playwright/test';
import { clickButton, clickTab, getScreenText, openApp } from './support/appActions';
import {
  createApprovedInstallations,
  createInstallation,
  createInstaller,
  createProduct,
  createPromo,
  generateDigits,
  SAMPLE_IMAGE_PATH,
} from './support/factories';
import { test } from './support/fixtures';
import { serveEmptyList } from './support/network';

test('approvals rank an installer in their region', async ({ admin, appPage }) => {
  // No other test and no demo installer has an approval in Navoiy.
  const regionId = 'UZ-NW';
  const product = await createProduct(admin);
  const otherInstaller = await createInstaller(admin, { fullName: 'Botir Olimov', regionId });
  const installer = await createInstaller(admin, { regionId });
  await createApprovedInstallations(admin, otherInstaller, product, 2);
  await createApprovedInstallations(admin, installer, product, 2);
  await openApp(appPage, installer);

  await clickButton(appPage, 'Reyting');
  await clickTab(appPage, 'Hududim');

  await expect(appPage.getByLabel(/^1-o‘rin: Siz, 2 ta/).last()).toBeVisible();
  await expect(appPage.getByLabel(/^1-o‘rin: Botir Olimov, 2 ta/).first()).toBeVisible();
});

test('the monthly report totals the month and shows a value on touch', async ({
  admin,
  appPage,
}) => {
  const product = await createProduct(admin);
  const installer = await createInstaller(admin);
  await createApprovedInstallations(admin, installer, product, 2);
  await createInstallation(installer, product);
  await openApp(appPage, installer);

  await clickButton(appPage, 'Hisobot');
  await appPage
    .getByRole('slider', { name: 'Daromad grafigi' })
    .click({ position: { x: 10, y: 80 } });

  await expect(appPage.getByLabel(/^Daromad: 200\s000\sso‘m$/)).toBeVisible();
  await expect(getScreenText(appPage, 'Kutilmoqda: 1 ta · 100 000 so‘m')).toBeVisible();
  await expect(appPage.getByText(/^1-\w+gacha · /)).toBeVisible();
});

test('a promo leads to its models and is marked in the catalogue', async ({ admin, appPage }) => {
  const product = await createProduct(admin, { baseBonusUzs: 200_000 });
  const promo = await createPromo(admin, product, { extraPct: 3, endsAt: '2099-01-31' });
  await openApp(appPage, await createInstaller(admin));

  await clickButton(appPage, 'Yangiliklar');
  await appPage.getByRole('button', { name: promo.title }).click();

  await expect(getScreenText(appPage, '2099-yil 31-yanvar')).toBeVisible();
  await expect(getScreenText(appPage, product.modelName)).toBeVisible();

  await clickButton(appPage, 'Katalog');

  await expect(getScreenText(appPage, 'Sizga 206 000 so‘m').first()).toBeVisible();
});

test('a news item from the editor opens in the app, with markup as text', async ({
  admin,
  appPage,
  consolePage,
}) => {
  const title = `Yangilik ${generateDigits(6)}`;
  const markup = '<script>alert(1)</script> o`rnatish va to`lov';
  await consolePage.goto('/news');
  await clickButton(consolePage, 'Yangilik qo‘shish');
  const editor = consolePage.getByRole('dialog');
  const preview = editor.getByRole('region', { name: 'Ilovadagi ko‘rinishi' });
  await editor.getByLabel('Sarlavha').fill(title);
  await editor.locator('input[type=file]').first().setInputFiles(SAMPLE_IMAGE_PATH);
  await editor
    .getByLabel('Matn')
    .fill(`${markup}\n\n[Qo‘ng‘iroq](tel:1234) [SMS](sms:1234)\n\nShartlar`);
  await clickButton(consolePage, 'Bo‘lim nomi');

  await expect(preview.getByRole('heading', { name: 'Shartlar' })).toBeVisible();
  await expect(preview.getByText(markup)).toBeVisible();
  await expect(preview.getByRole('link')).toHaveText(['Qo‘ng‘iroq']);

  await clickButton(editor, 'E’lon qilish');
  await editor.waitFor({ state: 'hidden' });
  // Other tests' promos head the feed and could push the item out of the virtualised list.
  await serveEmptyList(appPage, '**/v1/promos');
  await openApp(appPage, await createInstaller(admin));
  await clickButton(appPage, 'Yangiliklar');
  await appPage.getByRole('button', { name: title }).click();

  await expect(appPage.getByRole('heading', { name: 'Shartlar' })).toBeVisible();
  await expect(getScreenText(appPage, markup)).toBeVisible();
  await expect(appPage.getByRole('link')).toHaveText(['Qo‘ng‘iroq']);
});

test('an administrator edits a news item and unpublishes it', async ({ admin, consolePage }) => {
  const title = generateDigits(8);
  const { id } = await admin.api.post('/admin/news', { title, bodyMd: 'Eski matn' });
  await consolePage.goto(`/news?search=${title}`);

  await clickButton(consolePage, 'Tahrirlash');
  await consolePage.getByRole('article').getByText('Eski matn').waitFor();
  await consolePage.getByLabel('Matn').fill('Yangi matn');
  await consolePage.keyboard.press('Escape');
  await clickButton(consolePage, 'Yozishda davom etish');
  await clickButton(consolePage, 'Saqlash');
  await clickButton(consolePage, 'E’londan olish');
  await clickButton(consolePage.getByRole('dialog'), 'E’londan olish');

  await expect(consolePage.getByRole('row', { name: title })).toContainText('Qoralama');
  expect(await admin.api.get(`/admin/news/${id}`)).toMatchObject({ bodyMd: 'Yangi matn' });
});

test('the editor saves a draft with an image in its body', async ({ admin, consolePage }) => {
  const title = generateDigits(8);
  await consolePage.goto(`/news?search=${title}`);
  await clickButton(consolePage, 'Yangilik qo‘shish');
  const editor = consolePage.getByRole('dialog');
  await editor.getByLabel('Sarlavha').fill(title);
  await editor.locator('input[type=file]').last().setInputFiles(SAMPLE_IMAGE_PATH);
  await editor.getByRole('article').locator('img').waitFor();

  await clickButton(editor, 'Qoralama sifatida saqlash');
  await editor.waitFor({ state: 'hidden' });

  expect(await admin.api.get(`/admin/news?search=${title}`)).toMatchObject({
    items: [{ state: 'draft' }],
  });
});
