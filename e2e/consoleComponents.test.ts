import { expect } from '@playwright/test';
import { clickButton } from './support/appActions';
import { triggerRefetch } from './support/consolePages';
import { CONSOLE_ORIGIN } from './support/environment';
import { test } from './support/fixtures';
import { createCard, createFundedInstaller, createPayout } from './support/spendingFactories';

test('a failed refetch shows a notice until a retry succeeds', async ({ consolePage }) => {
  const notice = consolePage.getByText('Ma’lumotlar eskirgan bo‘lishi mumkin');
  await consolePage.goto('/catalogue');
  await consolePage.getByRole('table').waitFor();
  await consolePage.route(/admin\/products/, (route) => route.abort(), { times: 1 });

  await triggerRefetch(consolePage);
  await expect(notice).toBeVisible();
  await clickButton(consolePage, 'Yangilash');

  await expect(notice).toBeHidden();
});

// A fake clock cannot be removed from a context, so this test does not use the shared one.
test('a queue shows a new payout without a reload', async ({ admin, page }) => {
  const installer = await createFundedInstaller(admin, 70_000);
  await page.context().addCookies([{ ...admin.cookie, url: CONSOLE_ORIGIN }]);
  await page.clock.install();
  await page.goto(`${CONSOLE_ORIGIN}/payouts?${new URLSearchParams({ search: installer.phone })}`);
  await page.getByText('Hech narsa topilmadi').waitFor();
  await createPayout(installer, await createCard(installer), 70_000);

  await page.clock.fastForward(20_000);

  await expect(page.getByRole('row', { name: installer.fullName })).toContainText('70 000');
});

test('clearing the filters of a statement list keeps its month', async ({ consolePage }) => {
  await consolePage.goto('/statements?month=2020-01&search=Aziz&regionId=UZ-NG');

  await clickButton(consolePage, 'Filtrlarni tozalash');

  await expect(consolePage.getByText('Bu oyda kirim-chiqim yo‘q')).toBeVisible();
  await expect(consolePage).toHaveURL('/statements?month=2020-01');
});

test('restoring an earlier filter opens its first page', async ({ consolePage }) => {
  const stateFilter = consolePage.getByRole('combobox', { name: 'Holat' });
  await consolePage.goto('/installations');
  await clickButton(consolePage, 'Keyingi sahifa');
  await stateFilter.selectOption('approved');
  await consolePage.getByText('1-sahifa').waitFor();

  await stateFilter.selectOption('');

  await expect(stateFilter).toHaveValue('');
  await expect(consolePage.getByText('1-sahifa')).toBeVisible();
});

test('Escape asks before it discards typed text', async ({ consolePage }) => {
  await consolePage.goto('/service-requests');
  await clickButton(consolePage, 'Buyurtma qo‘shish');
  await consolePage.getByLabel('Mijoz ismi').pressSequentially('Dilshod Rahimov');

  await consolePage.keyboard.press('Escape');
  await clickButton(consolePage, 'Yozishda davom etish');

  await expect(consolePage.getByLabel('Mijoz ismi')).toHaveValue('Dilshod Rahimov');
});
