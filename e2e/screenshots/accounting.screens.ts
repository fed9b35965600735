import { buildAdministratorInput } from '../support/administrators';
import { clickButton } from '../support/appActions';
import { test } from '../support/fixtures';
import { captureConsole, LONG_NAME } from './capture';

const PAGES = [
  { name: 'dashboard', path: '/', urlPattern: /admin\/dashboard/ },
  { name: 'statements', path: '/statements', urlPattern: /admin\/statements/ },
  { name: 'audit-log', path: '/audit-log', urlPattern: /admin\/audit-entries/ },
  { name: 'administrators', path: '/settings', urlPattern: /admin\/administrators/ },
];

/** Multiplies every amount and count in the matching responses, and lengthens every name. */
function scaleResponses(consolePage, urlPattern, factor) {
  function scaleValue(key, value) {
    if (key === 'fullName') return LONG_NAME;
    if (key === 'topInstallers' && factor === 0) return { month: [], all: [] };
    return /(Uzs|Count)$/.test(key) ? value * factor : value;
  }
  return consolePage.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: JSON.parse(await response.text(), scaleValue) });
  });
}

async function captureDashboard(consolePage, name, path) {
  await consolePage.goto(path);
  await captureConsole(consolePage, name);
  await consolePage
    .getByRole('group', { name: 'Barcha davr yetakchilari' })
    .scrollIntoViewIfNeeded();
  await captureConsole(consolePage, `${name}-bottom`);
}

async function captureDialog(consolePage, buttonName, name) {
  await consolePage.getByRole('button', { name: buttonName, exact: true }).first().click();
  await captureConsole(consolePage, name);
  await clickButton(consolePage.getByRole('dialog'), 'Yopish');
}

for (const { name, path, urlPattern } of PAGES) {
  test(`${name} loading and failed`, async ({ consolePage }) => {
    let releaseRequests;
    const requestsReleased = new Promise((resolve) => (releaseRequests = resolve));
    await consolePage.route(urlPattern, (route) => requestsReleased.then(() => route.abort()));
    await consolePage.goto(path);
    await consolePage.getByRole('heading').first().waitFor();
    await consolePage.screenshot({ path: `screenshots/console-1440/${name}-loading.png` });
    releaseRequests();
    await captureConsole(consolePage, `${name}-error`);
  });
}

test('dashboard', async ({ consolePage }) => {
  await captureDashboard(consolePage, 'dashboard', '/');
  await scaleResponses(consolePage, /admin\/dashboard/, 4_321);
  await captureDashboard(consolePage, 'dashboard-long', '/?period=year');
  await scaleResponses(consolePage, /admin\/dashboard/, 0);
  await captureDashboard(consolePage, 'dashboard-empty', '/');
});

test('statements', async ({ consolePage }) => {
  await consolePage.goto('/statements');
  await captureConsole(consolePage, 'statements');
  await captureDialog(consolePage, 'Kirim-chiqimlar', 'statement-movements');
  await consolePage.goto('/statements?month=2020-01');
  await captureConsole(consolePage, 'statements-empty');
  await scaleResponses(consolePage, /admin\/statements/, 321);
  await consolePage.goto('/statements');
  await captureConsole(consolePage, 'statements-long');
});

test('refused export', async ({ consolePage }) => {
  await consolePage.route(/installations\/export/, (route) =>
    route.fulfill({ status: 422, json: { code: 'export_too_large' } }),
  );
  await consolePage.goto('/installations');
  await clickButton(consolePage, 'XLSX yuklab olish');
  await captureConsole(consolePage, 'installations-export-refused');
});

test('audit log', async ({ consolePage }) => {
  await consolePage.goto('/audit-log');
  await captureConsole(consolePage, 'audit-log');
  await consolePage.goto('/audit-log?search=aksiya');
  await captureConsole(consolePage, 'audit-log-search');
  await consolePage.goto('/audit-log?action=service_request.create');
  await captureDialog(consolePage, 'Batafsil', 'audit-log-details');
  await consolePage.goto('/audit-log?toDay=2020-01-01');
  await captureConsole(consolePage, 'audit-log-empty');
});

test('administrators', async ({ admin, consolePage }) => {
  await admin.api.post('/admin/administrators', buildAdministratorInput({ fullName: LONG_NAME }));
  const { id } = await admin.api.post('/admin/administrators', buildAdministratorInput());
  await admin.api.post(`/admin/administrators/${id}/disable`);
  await consolePage.goto('/settings');
  await captureConsole(consolePage, 'administrators');
  await captureDialog(consolePage, 'Administrator qo‘shish', 'administrator-create');
  await captureDialog(consolePage, 'Parolni tiklash', 'administrator-reset-password');
  await captureDialog(consolePage, 'Bloklash', 'administrator-disable');
  await captureDialog(consolePage, 'Blokdan chiqarish', 'administrator-enable');
  await captureDialog(consolePage, 'Parolni o‘zgartirish', 'change-password');
});
