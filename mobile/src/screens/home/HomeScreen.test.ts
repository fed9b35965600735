import { screen } from '@testing-library/react-native';
import { createInstallation, createPromo } from '../../../test/factories';
import { api, records, renderSignedInApp, restartApp } from '../../../test/testApp';
import { pressButton } from '../../../test/userActions';

function promoteToGold() {
  Object.assign(records.user, { statusLevel: 'gold', confirmedCount: 50 });
}

it('shows the status and the progress to the next one', async () => {
  await renderSignedInApp();

  expect(await screen.findByText('Kumush · +10%')).toBeVisible();
  expect(screen.getByText('Oltin darajagacha 12 ta o‘rnatish')).toBeVisible();
});

it('shows the active promo', async () => {
  records.promos = [createPromo()];

  await renderSignedInApp();

  expect(await screen.findByText('Premium 80 L · 2099-yil 31-yanvargacha')).toBeVisible();
});

it('shows the last five installations', async () => {
  records.installations = Array.from({ length: 7 }, () => createInstallation());

  await renderSignedInApp();

  expect(await screen.findAllByText('PR80A2604417')).toHaveLength(5);
});

it('invites the first scan', async () => {
  await renderSignedInApp();

  expect(await screen.findByText('Birinchi qurilmangizni skanerlang')).toBeVisible();
});

it('shows no balance while the wallet loads', async () => {
  api.setHandler('GET /wallet', () => new Promise(() => {}));

  await renderSignedInApp();
  await screen.findByText('Birinchi qurilmangizni skanerlang');

  expect(screen.queryByText('so‘m')).toBeNull();
});

it('loads the balance on retry after an error', async () => {
  api.setError('GET /wallet', 500, 'internal_error', { isOneTime: true });
  await renderSignedInApp();

  await pressButton('Qayta urinish');

  expect(await screen.findByText('1 240 000')).toBeVisible();
});

it('celebrates a new status level', async () => {
  await renderSignedInApp();

  await restartApp(promoteToGold);

  expect(await screen.findByText('Siz Oltin darajaga chiqdingiz')).toBeVisible();
});

it('celebrates a level only once', async () => {
  await renderSignedInApp();
  await restartApp(promoteToGold);
  await pressButton('Davom etish');

  await restartApp();
  await screen.findByText('Oltin · +20%');

  expect(screen.queryByText('Tabriklaymiz!')).toBeNull();
});
