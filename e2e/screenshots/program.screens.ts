import { clickButton, clickTab, openApp } from '../support/appActions';
import {
  createApprovedInstallations,
  createInstaller,
  createProduct,
  createPromo,
} from '../support/factories';
import { test } from '../support/fixtures';
import { serveEmptyList } from '../support/network';
import {
  captureApp,
  captureConsole,
  captureQueryStates,
  DEMO_PHONES,
  LONG_NAME,
  openDemoApp,
} from './capture';

const LONG_TITLE =
  'Qoraqalpog‘iston Respublikasi va Xorazm viloyati ustalari uchun Navro‘z bayrami aksiyasi';

async function serveLongLeaderboard(route) {
  const { items, currentUserEntry } = await (await route.fetch()).json();
  await route.fulfill({
    json: {
      items: items.map((entry) => ({ ...entry, fullName: LONG_NAME, count: entry.count + 1_000 })),
      currentUserEntry: { ...currentUserEntry, rank: 48_250 },
    },
  });
}

async function openCatalogue(appPage) {
  await clickTab(appPage, 'Yana');
  await appPage.getByRole('button', { name: 'Katalog' }).click();
}

test('leaderboard', async ({ appPage }) => {
  await openDemoApp(appPage);
  await captureQueryStates(appPage, 'leaderboard', '**/v1/leaderboard*', () =>
    clickButton(appPage, 'Reyting'),
  );
  await clickTab(appPage, 'Hududim');
  await clickTab(appPage, 'Butun davr');
  await captureApp(appPage, 'leaderboard-region');
});

test('monthly report', async ({ appPage }) => {
  await openDemoApp(appPage);
  await captureQueryStates(appPage, 'report', '**/v1/reports/*', () =>
    clickButton(appPage, 'Hisobot'),
  );
  await clickButton(appPage, 'Oldingi oy');
  await captureApp(appPage, 'report-previous-month');
  await appPage.getByRole('button', { name: /^\S+ 20\d\d$/ }).click();
  await captureApp(appPage, 'report-months');
});

test('catalogue in the app', async ({ appPage }) => {
  await captureQueryStates(appPage, 'catalogue', '**/v1/products', async () => {
    await openDemoApp(appPage);
    await openCatalogue(appPage);
  });
  await appPage.getByText('Aksiya +10%').last().scrollIntoViewIfNeeded();
  await captureApp(appPage, 'catalogue-promo');
});

test('promo in the app', async ({ appPage }) => {
  await openDemoApp(appPage);
  await appPage.getByRole('button', { name: 'Mavsum aksiyasi' }).click();
  await captureApp(appPage, 'promo');
  await appPage.context().setOffline(true);
  await captureApp(appPage, 'promo-offline');
  await serveEmptyList(appPage, '**/v1/promos');
  await appPage.context().setOffline(false);
  await appPage.getByText('Bu aksiya tugagan').waitFor();
  await captureApp(appPage, 'promo-ended');
});

test('news in the app', async ({ appPage }) => {
  await openDemoApp(appPage);
  await captureQueryStates(appPage, 'news', '**/v1/news', () =>
    clickButton(appPage, 'Yangiliklar'),
  );
  await captureQueryStates(appPage, 'news-item', '**/v1/news/*', () =>
    appPage.getByRole('button', { name: 'Premium uchun' }).click(),
  );
  await clickButton(appPage, 'Orqaga');
  const olderItem = appPage.getByRole('button', { name: 'Bonusni kartaga' });
  await olderItem.scrollIntoViewIfNeeded();
  await captureApp(appPage, 'news-older');
  await appPage.route('**/v1/news/*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await olderItem.click();
  await captureApp(appPage, 'news-item-removed');
});

test('empty leaderboard, report, news and catalogue', async ({ appPage }) => {
  await serveEmptyList(appPage, '**/v1/{news,products,promos}');
  await openDemoApp(appPage, DEMO_PHONES.empty);
  await clickButton(appPage, 'Reyting');
  await clickTab(appPage, 'Hududim');
  await captureApp(appPage, 'leaderboard-empty');
  await clickButton(appPage, 'Orqaga');
  await clickButton(appPage, 'Hisobot');
  await captureApp(appPage, 'report-empty');
  await clickButton(appPage, 'Orqaga');
  await clickButton(appPage, 'Yangiliklar');
  await captureApp(appPage, 'news-empty');
  await clickButton(appPage, 'Orqaga');
  await openCatalogue(appPage);
  await captureApp(appPage, 'catalogue-empty');
});

test('long names and one installation of 125 000 000', async ({ admin, appPage }) => {
  const installer = await createInstaller(admin, { fullName: LONG_NAME });
  const product = await createProduct(admin, {
    modelName: 'Premium Inox Slim Wi-Fi Horizontal 200 L',
    priceUzs: 125_000_000,
    baseBonusUzs: 125_000_000,
  });
  await createApprovedInstallations(admin, installer, product, 1);
  const promo = await createPromo(admin, product, { title: LONG_TITLE, extraPct: 5 });
  await openApp(appPage, installer);

  await appPage.route('**/v1/leaderboard*', serveLongLeaderboard);
  await clickButton(appPage, 'Reyting');
  await captureApp(appPage, 'leaderboard-long');
  await clickButton(appPage, 'Orqaga');
  await clickButton(appPage, 'Hisobot');
  await captureApp(appPage, 'report-long');
  await clickButton(appPage, 'Orqaga');
  await clickButton(appPage, 'Yangiliklar');
  await appPage.getByRole('button', { name: LONG_TITLE }).click();
  await captureApp(appPage, 'promo-long');
  await clickButton(appPage, 'Katalog');
  await appPage.getByText('Aksiya +5%').last().scrollIntoViewIfNeeded();
  await captureApp(appPage, 'catalogue-long');

  await admin.api.delete(`/admin/promos/${promo.id}`);
});

test('news in the console', async ({ consolePage }) => {
  await consolePage.goto('/news');
  const row = consolePage.getByRole('row', { name: 'Premium uchun' });
  await clickButton(row, 'E’londan olish');
  await captureConsole(consolePage, 'news-unpublish');
  await clickButton(consolePage, 'Bekor qilish');
  await clickButton(row, 'Tahrirlash');
  await captureConsole(consolePage, 'news-editor');
  await consolePage.getByLabel('Matn').fill('Saqlanmagan matn');
  await clickButton(consolePage, 'Bekor qilish');
  await captureConsole(consolePage, 'news-discard');
  await clickButton(consolePage, 'Saqlamasdan yopish');
  await clickButton(consolePage, 'Yangilik qo‘shish');
  await clickButton(consolePage.getByRole('dialog'), 'E’lon qilish');
  await captureConsole(consolePage, 'news-editor-invalid');
});
