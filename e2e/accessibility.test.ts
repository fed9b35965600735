import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import logins from '../server/dev/logins.json';
import { CONSOLE_ROUTES, openConsoleRoute, waitUntilConsoleLoaded } from './support/consolePages';
import { createPendingInstaller } from './support/factories';
import { test } from './support/fixtures';

const MAX_TAB_PRESS_COUNT = 40;

/** Dialogs and panels that appear only after a click. */
const OPENED_VIEWS = [
  { route: '/installations/[id]', buttonName: 'Rad etish' },
  { route: '/service-requests', buttonName: 'Buyurtma qo‘shish' },
  { route: '/payouts?search=Shohruh', buttonName: 'Ko‘rish' },
  { route: '/news?search=Premium', buttonName: 'Tahrirlash' },
  { route: '/support?search=Sobirov', buttonName: 'Anvar Sobirov' },
];

async function listSeriousViolations(page) {
  // Legacy mode skips only cross-origin frames, which the console lacks, and opens no second page.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function pressTabUntilFocused(locator) {
  await expect(locator).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    await locator.page().keyboard.press('Tab');
    if (await locator.evaluate((element) => element.matches(':focus-visible'))) return;
  }
  throw new Error(`${locator} has no focus after ${MAX_TAB_PRESS_COUNT} Tab presses`);
}

// One browser page visits many routes, because opening a page costs as much as checking it.
test('no page has a serious axe violation', async ({ admin, consolePage }) => {
  test.slow();
  for (const route of [...CONSOLE_ROUTES, '/unknown-page']) {
    await openConsoleRoute(consolePage, admin, route);

    expect.soft(await listSeriousViolations(consolePage), route).toEqual([]);
  }
});

test('no opened dialog or panel has a serious axe violation', async ({ admin, consolePage }) => {
  for (const { route, buttonName } of OPENED_VIEWS) {
    await openConsoleRoute(consolePage, admin, route);

    await consolePage.getByRole('button', { name: buttonName }).first().click();
    await waitUntilConsoleLoaded(consolePage);

    expect.soft(await listSeriousViolations(consolePage), route).toEqual([]);
  }
});

test('sign-in with its field errors has no serious axe violation', async ({ consolePage }) => {
  await consolePage.context().clearCookies();
  await consolePage.goto('/');

  await consolePage.getByLabel('Parol').press('Enter');
  await consolePage.getByText('Bu maydonni to‘ldiring').first().waitFor();

  expect(await listSeriousViolations(consolePage)).toEqual([]);
});

test('an administrator signs in and activates an installer by keyboard alone', async ({
  consolePage,
}) => {
  const installer = await createPendingInstaller();
  const { keyboard } = consolePage;
  const activateButton = consolePage.getByRole('button', { name: 'Faollashtirish' });
  await consolePage.context().clearCookies();
  await consolePage.goto('/');

  await expect(consolePage.getByLabel('Telefon raqami')).toBeFocused();
  await keyboard.type(logins.admin.phone);
  await keyboard.press('Tab');
  await keyboard.type(logins.admin.password);
  await keyboard.press('Enter');
  await pressTabUntilFocused(consolePage.getByRole('link', { name: 'Ustalar' }));
  await keyboard.press('Enter');
  await pressTabUntilFocused(consolePage.getByRole('searchbox'));
  await keyboard.type(installer.phone);
  await expect(consolePage.getByRole('row')).toHaveCount(2);
  await pressTabUntilFocused(activateButton);
  await keyboard.press('Enter');
  await pressTabUntilFocused(consolePage.getByRole('dialog').locator(activateButton));
  await keyboard.press('Enter');

  await expect(consolePage.getByRole('cell', { name: 'Faol', exact: true })).toBeVisible();
});
