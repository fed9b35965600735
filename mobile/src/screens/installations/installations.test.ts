import { screen } from '@testing-library/react-native';
import { createInstallation, createPage } from '../../../test/factories';
import { api, records, renderSignedInApp, setAirplaneMode } from '../../../test/testApp';
import { pressButton, pressTab } from '../../../test/userActions';

beforeEach(() => {
  records.installations = [
    createInstallation({
      serial: 'PR80A0000001',
      photoUrls: ['/api/v1/files/1', '/api/v1/files/2'],
    }),
    createInstallation({ serial: 'PR80A0000002', state: 'rejected', rejectReason: 'Surat xira' }),
  ];
});

async function openList() {
  await renderSignedInApp();
  await pressButton('Barchasi');
}

it('filters the list by state', async () => {
  await openList();

  await pressTab('Rad etilgan');

  expect(await screen.findByText('PR80A0000002')).toBeVisible();
  expect(screen.queryByText('PR80A0000001')).toBeNull();
});

it('explains an empty filter', async () => {
  await openList();

  await pressTab('Tasdiqlangan');

  expect(await screen.findByText('Bu holatda o‘rnatishlar yo‘q')).toBeVisible();
});

it('shows the cause when a list fails to load', async () => {
  await openList();
  api.setError('GET /installations', 500, 'internal_error');

  await pressTab('Tasdiqlangan');

  expect(await screen.findByText(/Serverda xatolik yuz berdi/)).toBeVisible();
});

it('loads the next page at the end of the list', async () => {
  const [first, second] = records.installations;
  api.setHandler('GET /installations', ({ query }) =>
    query.cursor ? createPage([second]) : createPage([first], 'next'),
  );

  await openList();

  expect(await screen.findByText('PR80A0000002')).toBeVisible();
});

it('shows the bonus breakdown', async () => {
  await renderSignedInApp();

  await pressButton('PR80A0000001');

  expect(screen.getByText('Kumush daraja · +10%')).toBeVisible();
  expect(screen.getByText('120 000 so‘m')).toBeVisible();
});

it('opens a listed installation offline', async () => {
  await openList();
  await setAirplaneMode(true);

  await pressButton('PR80A0000002');

  expect(screen.getByText('Surat xira')).toBeVisible();
});

it('starts a new submission from a rejected installation', async () => {
  await renderSignedInApp();
  await pressButton('PR80A0000002');

  await pressButton('Qayta yuborish');

  expect(await screen.findByLabelText('Seriya raqami')).toHaveDisplayValue('PR80A0000002');
});

it('pages through photos in the viewer', async () => {
  await renderSignedInApp();
  await pressButton('PR80A0000001');
  await pressButton('1-suratni ochish');

  await pressButton('Keyingi surat');

  expect(screen.getByText('2 / 2')).toBeVisible();
});
