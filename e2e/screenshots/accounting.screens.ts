import { createAdministrator } from '../support/administrators';
import { clickButton } from '../support/appActions';
import { test } from '../support/fixtures';
import {
  captureConsole,
  captureConsoleFailure,
  captureDialog,
  LONG_NAME,
  transformResponses,
} from './capture';

function clearDashboardValue(key, value) {
  if (key === 'topInstallers') return { month: [], all: [] };
  return /(Uzs|Count)$/.test(key) ? 0 : value;
}

async function captureDashboard(consolePage, name, path) {
  await consolePage.goto(path);
  await captureConsole(consolePage, name);
  await consolePage
    .getByRole('group', { name: 'Butun davr yetakchilari' })
    .scrollIntoViewIfNeeded();
  await captureConsole(consolePage, `${name}-bottom`);
}

test('dashboard', async ({ consolePage }) => {
  await captureDashboard(consolePage, 'dashboard-year', '/?period=year');
  await transformResponses(consolePage, /admin\/dashboard/, clearDashboardValue);
  await captureDashboard(consolePage, 'dashboard-empty', '/');
  await captureConsoleFailure(consolePage, 'dashboard', /admin\/dashboard/, '/');
});

test('statements', async ({ consolePage }) => {
  await consolePage.goto('/statements');
  await captureDialog(consolePage, 'Kirim-chiqimlar', 'statement-movements');
  await consolePage.goto('/statements?month=2020-01');
  await captureConsole(consolePage, 'statements-empty');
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
  await consolePage.goto('/audit-log?search=aksiya');
  await captureConsole(consolePage, 'audit-log-search');
  await consolePage.goto('/audit-log?action=service_request.create');
  await captureDialog(consolePage, 'Batafsil', 'audit-log-details');
  await consolePage.goto('/audit-log?toDay=2020-01-01');
  await captureConsole(consolePage, 'audit-log-no-results');
});

test('administrators', async ({ admin, consolePage }) => {
  await createAdministrator(admin, { fullName: LONG_NAME });
  const { id } = await createAdministrator(admin);
  await admin.api.post(`/admin/administrators/${id}/disable`);
  await consolePage.goto('/settings');
  await captureConsole(consolePage, 'administrators');
  await captureDialog(consolePage, 'Administrator qo‘shish', 'administrator-create');
  await captureDialog(consolePage, 'Parolni tiklash', 'administrator-reset-password');
  await captureDialog(consolePage, 'Bloklash', 'administrator-disable');
  await captureDialog(consolePage, 'Blokdan chiqarish', 'administrator-enable');
  await captureDialog(consolePage, 'Parolni o‘zgartirish', 'change-password');
});
