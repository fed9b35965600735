import { APP_URL } from './environment';

/** Opens the app's preview with the installer's session already stored. */
export async function openApp(appPage, installer, extraQuery = '') {
  const session = { token: installer.token, user: await installer.api.get('/me') };
  const storedSession = JSON.stringify({
    version: 1,
    state: { session, expiredPhone: null, unrevokedTokens: [] },
  });
  await appPage.addInitScript(
    (value) => localStorage.setItem('session', localStorage.getItem('session') ?? value),
    storedSession,
  );
  await appPage.goto(APP_URL + extraQuery);
}

/** Matches only the screen in front: covered screens stay in the page, hidden from assistive tools. */
export function getScreenText(appPage, text) {
  return appPage
    .getByText(text, { exact: true })
    .and(appPage.locator(':visible:not([aria-hidden="true"] *)'));
}

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function clickTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function addPhoto(appPage) {
  await clickButton(appPage, 'Surat qo‘shish');
  await clickButton(appPage, 'Suratga olish');
}

/** Starts on the Scan form with its serial filled in. */
export async function addPhotoAndSubmit(appPage) {
  await addPhoto(appPage);
  await appPage.getByText('Seriya raqamidan aniqlandi').waitFor();
  await clickButton(appPage, 'Yuborish');
}

export async function submitSerial(appPage, serial) {
  await clickTab(appPage, 'Skaner');
  await clickButton(appPage, 'Qo‘lda kiritish');
  await appPage.getByLabel('Seriya raqami').fill(serial);
  await addPhotoAndSubmit(appPage);
}
