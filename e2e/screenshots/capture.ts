import logins from '../../server/dev/logins.json';
import { signInInstaller } from '../support/api';
import { openApp } from '../support/appActions';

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

function waitUntilLoaded(page, role) {
  return page.getByRole(role, { name: 'Yuklanmoqda' }).first().waitFor({ state: 'hidden' });
}

export async function captureApp(appPage, name) {
  await waitUntilLoaded(appPage, 'progressbar');
  await captureViewports(appPage, 'app', name, APP_VIEWPORTS);
}

export async function captureConsole(consolePage, name) {
  await consolePage.getByRole('heading').first().waitFor();
  await waitUntilLoaded(consolePage, 'status');
  await captureViewports(consolePage, 'console', name, CONSOLE_VIEWPORTS);
}

export async function openDemoApp(appPage, phone = DEMO_PHONES.silver, extraQuery) {
  const installer = await signInInstaller(phone);
  await openApp(appPage, installer, extraQuery);
  await appPage.getByRole('heading', { name: installer.fullName }).waitFor();
  return installer;
}

/** Captures a screen loading, failed, loaded and offline. `urlPattern` matches its main request. */
export async function captureQueryStates(appPage, name, urlPattern, openScreen) {
  let releaseRequest;
  const requestReleased = new Promise((resolve) => (releaseRequest = resolve));
  await appPage.route(urlPattern, async (route) => {
    await requestReleased;
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });
  await openScreen();
  await captureViewports(appPage, 'app', `${name}-loading`, APP_VIEWPORTS);

  releaseRequest();
  await captureApp(appPage, `${name}-error`);

  await appPage.unroute(urlPattern);
  await appPage.getByRole('button', { name: 'Qayta urinish' }).click();
  await captureApp(appPage, name);

  await appPage.context().setOffline(true);
  await captureApp(appPage, `${name}-offline`);
  await appPage.context().setOffline(false);
}
