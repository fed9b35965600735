import { clickButton } from '../support/appActions';
import { CONSOLE_ROUTES, openConsoleRoute, triggerRefetch } from '../support/consolePages';
import { test } from '../support/fixtures';
import { serveEmptyList } from '../support/network';
import { captureConsole, captureConsoleFailure, LONG_NAME, transformResponses } from './capture';

const LIST_URL_PATTERN_BY_ROUTE = {
  '/audit-log': /admin\/audit-entries/,
  '/factory-serials': /admin\/factory-serials/,
  '/installations': /admin\/installations/,
  '/installations/review': /admin\/review-queue/,
  '/news': /admin\/news/,
  '/payouts': /admin\/payouts/,
};

/** `installers-detail` for `/installers/[id]`. */
function getScreenshotName(route) {
  return route.slice(1).replaceAll('/', '-').replace('[id]', 'detail') || 'dashboard';
}

function lengthenValue(key, value) {
  if (value && /^(full|installer|customer|actor|claimedBy|decidedBy)Name$/.test(key))
    return LONG_NAME;
  return /Uzs$|^bonusTotal$/.test(key) ? 125_000_000 : value;
}

for (const route of CONSOLE_ROUTES) {
  test(`console page ${route}`, async ({ admin, consolePage }) => {
    const name = getScreenshotName(route);
    await openConsoleRoute(consolePage, admin, route);
    await captureConsole(consolePage, name);

    await transformResponses(consolePage, /\/v1\/admin\//, lengthenValue);
    await consolePage.reload();
    await captureConsole(consolePage, `${name}-long`);
    await consolePage.unrouteAll({ behavior: 'wait' });
  });
}

for (const [route, urlPattern] of Object.entries(LIST_URL_PATTERN_BY_ROUTE)) {
  test(`console states of ${route}`, async ({ consolePage }) => {
    const name = getScreenshotName(route);
    await captureConsoleFailure(consolePage, name, urlPattern, route);
    await serveEmptyList(consolePage, urlPattern);
    await clickButton(consolePage, 'Qayta urinish');
    await captureConsole(consolePage, `${name}-empty`);
  });
}

test('console table without matches and with stale rows', async ({ consolePage }) => {
  await consolePage.goto('/installers?search=Mavjud+emas');
  await captureConsole(consolePage, 'installers-no-results');
  await clickButton(consolePage, 'Filtrlarni tozalash');
  await consolePage.getByRole('table').waitFor();
  await consolePage.route(/admin\/users/, (route) => route.abort());
  await triggerRefetch(consolePage);
  await consolePage.getByRole('button', { name: 'Yangilash' }).waitFor();
  await captureConsole(consolePage, 'installers-stale');
});

test('console sign-in and an unknown page', async ({ consolePage }) => {
  await consolePage.context().clearCookies();
  await consolePage.goto('/');
  await captureConsole(consolePage, 'sign-in');
  await consolePage.goto('/unknown-page');
  await captureConsole(consolePage, 'not-found');
});
