import { expect } from '@playwright/test';
import logins from '../../server/dev/logins.json';
import { signInInstaller } from '../support/api';
import { clickButton, openApp } from '../support/appActions';
import { waitUntilConsoleLoaded } from '../support/consolePages';

const APP_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const CONSOLE_VIEWPORTS = [
  { width: 1024, height: 768 },
  { width: 1440, height: 900 },
];
const MAX_FRAME_COUNT = 6;

export const LONG_NAME = 'Abdurahmonxo‘ja Shamsiddinxo‘jayev-Nurli';

const [silver, gold, bronze, empty, pending, rejected, blocked] = logins.installers.map(
  ({ phone }) => phone,
);
export const DEMO_PHONES = { silver, gold, bronze, empty, pending, rejected, blocked };

/** Repeats until two frames are equal, so that images and transitions have finished. */
async function saveStableScreenshot(page, path) {
  let previousFrame;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    const frame = await page.screenshot({ path, animations: 'disabled' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

async function captureViewports(page, directory, name, viewports) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await saveStableScreenshot(page, `screenshots/${directory}-${viewport.width}/${name}.png`);
  }
}

function getTableOverflows(consolePage) {
  return consolePage
    .getByRole('table')
    .evaluateAll((tables) =>
      tables.map((table) => table.offsetWidth - table.parentElement.clientWidth),
    );
}

/** Delays the matching requests. The returned function answers them, and later ones, with 500. */
async function holdRequests(page, urlPattern) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(urlPattern, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });
  return failRequests;
}

/** Passes each value of the matching JSON responses through `transformValue(key, value)`. */
export function transformResponses(page, urlPattern, transformValue) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: JSON.parse(await response.text(), transformValue) });
  });
}

export async function captureApp(appPage, name) {
  await appPage
    .getByRole('progressbar', { name: 'Yuklanmoqda' })
    .first()
    .waitFor({ state: 'hidden' });
  await captureViewports(appPage, 'app', name, APP_VIEWPORTS);
}

/** Also fails the test if a table scrolls sideways at the narrower width. */
export async function captureConsole(consolePage, name) {
  await consolePage.setViewportSize(CONSOLE_VIEWPORTS[0]);
  await waitUntilConsoleLoaded(consolePage);
  const overflowPixels = Math.max(0, ...(await getTableOverflows(consolePage)));
  expect.soft(overflowPixels, `table overflow in ${name}`).toBe(0);
  await captureViewports(consolePage, 'console', name, CONSOLE_VIEWPORTS);
}

/** Opens a console dialog with the first button named `buttonName`, captures it and closes it. */
export async function captureDialog(consolePage, buttonName, name) {
  await consolePage.getByRole('button', { name: buttonName, exact: true }).first().click();
  await captureConsole(consolePage, name);
  await clickButton(consolePage.getByRole('dialog').last(), 'Yopish');
}

/** Captures a console page loading and failed. `urlPattern` matches its main request. */
export async function captureConsoleFailure(consolePage, name, urlPattern, path) {
  const failRequests = await holdRequests(consolePage, urlPattern);
  await consolePage.goto(path);
  await consolePage.getByRole('heading').first().waitFor();
  await captureViewports(consolePage, 'console', `${name}-loading`, CONSOLE_VIEWPORTS);

  failRequests();
  await captureConsole(consolePage, `${name}-error`);
}

export async function openDemoApp(appPage, phone = DEMO_PHONES.silver, extraQuery) {
  const installer = await signInInstaller(phone);
  await openApp(appPage, installer, extraQuery);
  await appPage.getByRole('heading', { name: installer.fullName }).waitFor();
  return installer;
}

/** Captures a screen loading, failed, loaded and offline. `urlPattern` matches its main request. */
export async function captureQueryStates(appPage, name, urlPattern, openScreen) {
  const failRequests = await holdRequests(appPage, urlPattern);
  await openScreen();
  await captureViewports(appPage, 'app', `${name}-loading`, APP_VIEWPORTS);

  failRequests();
  await captureApp(appPage, `${name}-error`);

  await appPage.unroute(urlPattern);
  await appPage.getByRole('button', { name: 'Qayta urinish' }).click();
  await captureApp(appPage, name);

  await appPage.context().setOffline(true);
  await captureApp(appPage, `${name}-offline`);
  await appPage.context().setOffline(false);
}
