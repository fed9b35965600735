import { expect } from '@playwright/test';
import {
  addPhotoAndSubmit,
  clickButton,
  clickTab,
  getScreenText,
  openApp,
  submitSerial,
} from './support/appActions';
import {
  createApprovedInstallations,
  createInstallation,
  createInstaller,
  createInstallerWithBonus,
  createProduct,
  createPromo,
  generateSerial,
} from './support/factories';
import { test } from './support/fixtures';

/** A Gold installer with 5 000 000 confirmed, and a product of 100 000 under a 10% promo. */
async function createGoldInstallerWithPromo(admin) {
  const installer = await createInstaller(admin);
  const product = await createProduct(admin, { baseBonusUzs: 100_000 });
  await createApprovedInstallations(admin, installer, product, 50);
  await createPromo(admin, product, { extraPct: 10 });
  return { installer, product };
}

async function approveInConsole(consolePage, installation) {
  await consolePage.goto(`/installations/review?search=${installation.serial}`);
  const approvalResponse = consolePage.waitForResponse(/\/approve$/);
  await clickButton(consolePage, /^Tasdiqlash/);
  await approvalResponse;
}

test('acceptance 3: Gold and a promo turn 100 000 into 130 000 pending', async ({
  admin,
  appPage,
}) => {
  const { installer, product } = await createGoldInstallerWithPromo(admin);
  const serial = generateSerial(product);
  await openApp(appPage, installer);

  await submitSerial(appPage, serial);
  await appPage.getByRole('button', { name: serial }).click();

  await expect(getScreenText(appPage, '130 000 so‘m')).toBeVisible();
  await expect(getScreenText(appPage, 'Kutilmoqda')).toBeVisible();
});

test("acceptance 4: another installer's approved serial is refused", async ({ admin, appPage }) => {
  const { serial } = await createInstallerWithBonus(admin);
  await openApp(appPage, await createInstaller(admin));

  await submitSerial(appPage, serial);

  await expect(appPage.getByText('Bu seriya raqami allaqachon ro‘yxatdan o‘tgan')).toBeVisible();
});

test('acceptance 5: approval confirms 130 000 and raises the count', async ({
  admin,
  appPage,
  consolePage,
}) => {
  const { installer, product } = await createGoldInstallerWithPromo(admin);
  const installation = await createInstallation(installer, product);
  await openApp(appPage, installer);
  await clickTab(appPage, 'Hamyon');
  await appPage.getByRole('group', { name: 'Kutilmoqda: 130 000' }).waitFor();

  await approveInConsole(consolePage, installation);
  await appPage.reload();

  await expect(getScreenText(appPage, '51 ta')).toBeVisible();
  await clickTab(appPage, 'Hamyon');
  await expect(appPage.getByRole('group', { name: 'Tasdiqlangan: 5 130 000' })).toBeVisible();
  await expect(appPage.getByRole('group', { name: 'Kutilmoqda: 0' })).toBeVisible();
});

test('acceptance 6: the 20th approval changes the badge to Silver', async ({
  admin,
  appPage,
  consolePage,
}) => {
  const installer = await createInstaller(admin);
  const product = await createProduct(admin);
  await createApprovedInstallations(admin, installer, product, 19);
  const installation = await createInstallation(installer, product);
  await openApp(appPage, installer);
  await getScreenText(appPage, 'Bronza').waitFor();

  await approveInConsole(consolePage, installation);
  await appPage.reload();

  await expect(getScreenText(appPage, 'Kumush · +10%')).toBeVisible();
});

test('acceptance 9: an offline scan waits for the network and then becomes pending', async ({
  admin,
  appPage,
}) => {
  const catalogueResponse = appPage.waitForResponse(/\/products$/);
  await openApp(appPage, await createInstaller(admin));
  await (await catalogueResponse).finished();
  await appPage.context().setOffline(true);
  await clickTab(appPage, 'Skaner');
  await clickButton(appPage, 'Sample barcode');
  await addPhotoAndSubmit(appPage);
  await clickButton(appPage, 'Asosiy sahifaga');
  await expect(getScreenText(appPage, 'Tarmoq kutilmoqda')).toBeVisible();

  await appPage.context().setOffline(false);

  await expect(getScreenText(appPage, 'Kutilmoqda')).toBeVisible();
});
