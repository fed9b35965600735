import { addPhoto, clickButton, clickTab } from '../support/appActions';
import { createInstaller } from '../support/factories';
import { test } from '../support/fixtures';
import { serveEmptyList } from '../support/network';
import { clickTake, createServiceRequest } from '../support/serviceRequests';
import {
  captureApp,
  captureConsole,
  captureQueryStates,
  DEMO_PHONES,
  LONG_NAME,
  openDemoApp,
} from './capture';

test('open and own requests', async ({ appPage }) => {
  await openDemoApp(appPage);
  await captureQueryStates(appPage, 'service-open', /\/service-requests(\?|$)/, () =>
    clickTab(appPage, 'Servis'),
  );
  await clickTab(appPage, /^Buyurtmalarim/);
  await captureApp(appPage, 'service-assigned');
  for (const [name, label] of Object.entries({
    done: /Haq kutilmoqda/,
    cancelled: /Bekor qilingan/,
  })) {
    await clickButton(appPage, label);
    await captureApp(appPage, `service-${name}`);
    await clickButton(appPage, 'Orqaga');
  }
});

test('taken request', async ({ appPage }) => {
  await openDemoApp(
    appPage,
    DEMO_PHONES.silver,
    '&navigators=yandexnavi,yandexmaps,dgis,google.navigation',
  );
  await clickTab(appPage, 'Servis');
  await clickTab(appPage, /^Buyurtmalarim/);
  await clickButton(appPage, /Jarayonda/);
  await captureApp(appPage, 'service-taken');
  await clickButton(appPage, 'Yo‘nalish');
  await captureApp(appPage, 'service-route');
  await clickButton(appPage, 'Yopish');
  await clickButton(appPage, 'Buyurtmani qaytarish');
  await captureApp(appPage, 'service-release');
  await clickButton(appPage, 'Yopish');
  await clickButton(appPage, 'Yakunlash');
  await clickButton(appPage, 'Yuborish');
  await captureApp(appPage, 'service-complete-invalid');
  await addPhoto(appPage);
  await appPage.getByLabel('Izoh').fill('Termostat almashtirildi');
  await appPage.context().setOffline(true);
  await captureApp(appPage, 'service-complete-offline');
  await clickButton(appPage, 'Orqaga');
  await captureApp(appPage, 'service-taken-offline');
});

test('long values, no position, no navigation app and refusals', async ({ admin, appPage }) => {
  const regionId = 'UZ-NW';
  const installer = await createInstaller(admin, { regionId });
  const first = await createServiceRequest(admin, { regionId });
  const second = await createServiceRequest(admin, { regionId });
  await installer.api.post(`/service-requests/${first.id}/take`);
  await openDemoApp(appPage, installer.phone, '&deny=location&navigators=');
  await clickTab(appPage, 'Servis');
  await appPage.getByText(second.problem).waitFor();
  const request = await createServiceRequest(admin, {
    regionId,
    customerName: LONG_NAME,
    address: 'Karmana tumani, Yangiobod mahallasi, Mustaqillik shoh ko‘chasi, 128-uy, 54-xonadon',
    problem:
      'Qurilma yoqilganidan o‘n daqiqa o‘tib avtomatni o‘chirib qo‘yyapti, tagidan suv tomchilayapti.',
    feeUzs: 125_000_000,
  });
  await appPage.getByText('Hududingizda yangi buyurtma').waitFor();
  await captureApp(appPage, 'service-banner');
  await clickTake(appPage, request);
  await clickButton(appPage, /Buyurtma qabul qilindi/);
  await captureApp(appPage, 'service-long-values');
  await clickButton(appPage, 'Yo‘nalish');
  await captureApp(appPage, 'service-route-no-apps');
  await clickButton(appPage, 'Yopish');
  await clickButton(appPage, 'Orqaga');
  await clickTake(appPage, second);
  await appPage.getByText('Qabul qilib bo‘lmadi').waitFor();
  await captureApp(appPage, 'service-limit');
  await clickButton(appPage, 'Buyurtmalarimni ko‘rish');
  await clickButton(appPage, /avtomatni/);
  await admin.api.post(`/admin/service-requests/${request.id}/release`, {
    reason: 'Usta qo‘ng‘iroqqa javob bermadi.',
  });
  await appPage.getByText('Bu buyurtma endi sizda emas').waitFor();
  await captureApp(appPage, 'service-unassigned');
});

test('notifications', async ({ appPage }) => {
  await openDemoApp(appPage);
  await captureApp(appPage, 'notifications-bell');
  await captureQueryStates(appPage, 'notifications', /\/notifications$/, () =>
    clickButton(appPage, /^Bildirishnomalar/),
  );
});

test('no requests and no notifications', async ({ appPage }) => {
  await serveEmptyList(appPage, /\/notifications$/);
  await openDemoApp(appPage, DEMO_PHONES.empty);
  await clickButton(appPage, /^Bildirishnomalar/);
  await captureApp(appPage, 'notifications-empty');
  await clickButton(appPage, 'Orqaga');
  await clickTab(appPage, 'Servis');
  await captureApp(appPage, 'service-open-empty');
  await clickTab(appPage, 'Buyurtmalarim');
  await captureApp(appPage, 'service-assigned-empty');
});

test('console service requests', async ({ consolePage }) => {
  await consolePage.goto('/service-requests');
  await clickButton(consolePage, 'Buyurtma qo‘shish');
  await captureConsole(consolePage, 'service-request-editor');
  await consolePage.getByLabel('Koordinatalar').fill('https://maps.app.goo.gl/Ab12');
  await clickButton(consolePage, 'Saqlash');
  await captureConsole(consolePage, 'service-request-editor-invalid');
});

for (const [name, search, buttonName] of [
  ['taken', 'Nigora', 'Bekor qilish'],
  ['done', 'Ikrom', 'Haqni tasdiqlash'],
]) {
  test(`console ${name} service request`, async ({ consolePage }) => {
    await consolePage.goto(`/service-requests?search=${search}`);
    await consolePage.getByRole('link', { name: /^Buyurtma №/ }).click();
    await consolePage.getByRole('button', { name: buttonName }).waitFor();
    await captureConsole(consolePage, `service-request-${name}`);
    await clickButton(consolePage, buttonName);
    await captureConsole(consolePage, `service-request-${name}-dialog`);
  });
}
