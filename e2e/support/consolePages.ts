import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

const APP_DIRECTORY = path.join(__dirname, '../../admin/src/app');

/** Each detail page opens the first demo record of this API list. */
const LIST_PATH_BY_ROUTE = {
  '/installations/[id]': '/admin/installations?search=PR80A2654417',
  '/installers/[id]': '/admin/users?search=Aziz+Karimov',
  '/service-requests/[id]': '/admin/service-requests?search=Ikrom',
};

/** Read from the console's source, so that a new page is checked and captured too. */
export const CONSOLE_ROUTES = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((filePath) => path.basename(filePath) === 'page.tsx')
  .map((filePath) => path.join('/', path.dirname(filePath).replace('(console)', '')))
  .sort();

export async function waitUntilConsoleLoaded(consolePage) {
  await consolePage.getByRole('heading').first().waitFor();
  await expect(consolePage.getByRole('status', { name: 'Yuklanmoqda' })).toHaveCount(0);
}

async function getRoutePath(admin, route) {
  if (!route.includes('[id]')) return route;
  const { items } = await admin.api.get(LIST_PATH_BY_ROUTE[route]);
  return route.replace('[id]', items[0].id);
}

export async function openConsoleRoute(consolePage, admin, route) {
  await consolePage.goto(await getRoutePath(admin, route));
  await waitUntilConsoleLoaded(consolePage);
}

/** The console refetches everything on screen when its tab becomes visible. */
export function triggerRefetch(consolePage) {
  return consolePage.locator('body').dispatchEvent('visibilitychange');
}
