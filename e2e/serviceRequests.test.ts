import { expect } from '@playwright/test';
import { addPhoto, clickButton, clickTab, getScreenText, openApp } from './support/appActions';
import { API_ORIGIN } from './support/environment';
import { createInstaller, generateDigits } from './support/factories';
import { test } from './support/fixtures';
import { clickTake, createServiceRequest } from './support/serviceRequests';

// A request notifies every installer of its region, so each test has a region of its own.

/** Returns a function whose calls all resolve once it has been called `callCount` times. */
function createBarrier(callCount) {
  const resolvers = [];
  return () =>
    new Promise((resolve) => {
      if (resolvers.push(resolve) === callCount) resolvers.forEach((resolveCall) => resolveCall());
    });
}

/** Resolves at Socket.IO's CONNECT packet, by when the server has put the socket into its rooms. */
async function openConnectedApp(appPage, installer) {
  const connection = new Promise((resolve) =>
    appPage.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => String(payload).startsWith('40') && resolve()),
    ),
  );
  await openApp(appPage, installer);
  await connection;
}

function getBell(appPage) {
  return appPage.getByRole('button', { name: /^Bildirishnomalar/ });
}

async function openTakenRequest(admin, appPage, overrides) {
  const request = await createServiceRequest(admin, overrides);
  await openConnectedApp(appPage, await createInstaller(admin, { regionId: request.regionId }));
  await clickTab(appPage, 'Servis');
  await clickTake(appPage, request);
  return request;
}

test('acceptance 10: of two installers who tap Take, one sees "already taken"', async ({
  admin,
  appPage,
  secondAppPage,
}) => {
  const request = await createServiceRequest(admin, { regionId: 'UZ-JI' });
  const waitForBothTaps = createBarrier(2);

  const outcomes = await Promise.all(
    [appPage, secondAppPage].map(async (page) => {
      await page.route(/\/take$/, (route) => waitForBothTaps().then(() => route.continue()));
      await openApp(page, await createInstaller(admin, { regionId: 'UZ-JI' }));
      await clickTab(page, 'Servis');
      await clickTake(page, request);
      return page.getByText(/allaqachon olingan|Navoiy ko‘chasi/).textContent();
    }),
  );

  expect(outcomes.sort()).toEqual(['Bu buyurtma allaqachon olingan', 'Navoiy ko‘chasi, 12-uy']);
});

test("acceptance 11: Route lists the installed apps and opens one at the customer's coordinates", async ({
  admin,
  appPage,
}) => {
  await openTakenRequest(admin, appPage, { regionId: 'UZ-QA', lat: 38.8612, lng: 65.7847 });

  await clickButton(appPage, 'Yo‘nalish');
  const appButtons = appPage.getByRole('dialog').getByRole('button', { name: /^(?!Yopish)/ });
  await expect(appButtons).toHaveText([/Yandex Navigator/, /2GIS/]);

  const logMessage = appPage.waitForEvent('console', (message) =>
    message.text().startsWith('Opened URL'),
  );
  await clickButton(appPage, '2GIS');
  expect((await logMessage).text()).toBe(
    'Opened URL: dgis://2gis.ru/directions/tab/car/points/%7C65.7847,38.8612',
  );
});

test('acceptance 12: a request created in region A notifies region A and not region B', async ({
  admin,
  consolePage,
  appPage,
  secondAppPage,
}) => {
  const customerName = `Mijoz ${generateDigits(6)}`;
  await Promise.all([
    openConnectedApp(appPage, await createInstaller(admin, { regionId: 'UZ-XO' })),
    openConnectedApp(secondAppPage, await createInstaller(admin, { regionId: 'UZ-QR' })),
    consolePage.goto('/service-requests'),
  ]);

  await clickButton(consolePage, 'Buyurtma qo‘shish');
  const dialog = consolePage.getByRole('dialog');
  await dialog.getByLabel('Mijoz ismi').fill(customerName);
  await dialog.getByLabel('Telefon raqami').fill('(90) 200-00-01');
  await dialog.getByLabel('Hudud').selectOption('Xorazm viloyati');
  await dialog.getByLabel('Manzil').fill('Al-Xorazmiy ko‘chasi, 8-uy');
  await dialog
    .getByLabel('Koordinatalar')
    .fill('https://yandex.uz/maps/?ll=60.6313%2C41.5506&z=16');
  await dialog.getByLabel('Muammo').fill('Suv isimayapti');
  await dialog.getByLabel('Xizmat haqi').fill('150 000');
  await clickButton(dialog, 'Saqlash');

  // Each installer's first notification is the activation.
  await expect(getBell(appPage)).toHaveAccessibleName('Bildirishnomalar: 2 ta yangi');
  await expect(getBell(secondAppPage)).toHaveAccessibleName('Bildirishnomalar: 1 ta yangi');
  const { items } = await admin.api.get(`/admin/service-requests?search=${customerName}`);
  expect(items).toMatchObject([{ lat: 41.5506, lng: 60.6313 }]);
  await expect
    .poll(async () => {
      const messages = await (await fetch(`${API_ORIGIN}/dev/push-messages`)).json();
      return messages.filter(({ payload }) => payload.refId === items[0].id);
    })
    .toMatchObject([{ regionId: 'UZ-XO' }]);
});

test('an approved warranty fee appears in the open app without a refresh', async ({
  admin,
  appPage,
  consolePage,
}) => {
  const { id } = await openTakenRequest(admin, appPage, {
    regionId: 'UZ-TO',
    feePayer: 'manufacturer',
  });
  await clickButton(appPage, 'Yakunlash');
  await addPhoto(appPage);
  await appPage.getByLabel('Izoh').fill('Termostat almashtirildi');
  await clickButton(appPage, 'Yuborish');
  await getScreenText(appPage, 'Xizmat haqi tekshirilmoqda').waitFor();

  await consolePage.goto(`/service-requests/${id}`);
  await clickButton(consolePage, 'Haqni tasdiqlash');
  await clickButton(consolePage, 'Tasdiqlash');

  await expect(getScreenText(appPage, 'Xizmat haqi tekshirilmoqda')).toBeHidden();
  await expect(getScreenText(appPage, 'Xizmat haqi hamyonga tushdi').first()).toBeVisible();
});
