import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  DONE_REQUEST,
  OPEN_REQUEST,
  TAKEN_REQUEST,
  createNotification,
} from '../../../test/serviceFactories';
import { addPhoto } from '../../../test/scanActions';
import { emitServerEvent } from '../../../test/socketActions';
import {
  api,
  device,
  records,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  waitForCachedText,
} from '../../../test/testApp';
import { fillField, pressButton, pressTab } from '../../../test/userActions';

async function openServiceTab() {
  await renderSignedInApp();
  await pressTab('Servis');
}

async function selectAssignedRequest() {
  await pressTab('Servis');
  await pressTab(/^Buyurtmalarim/);
  await pressButton(/Suv isimayapti/);
}

async function openTakenRequest() {
  records.assignedRequests = [TAKEN_REQUEST];
  await renderSignedInApp();
  await selectAssignedRequest();
}

/** Answers the action with `request`, which becomes the only assigned one. */
function acceptAction(action, request) {
  api.setHandler(`POST /service-requests/:id/${action}`, () => {
    records.assignedRequests = request ? [request] : [];
    return request;
  });
}

function getStoredText() {
  return [...device.storedValues.values()].join();
}

describe('Open list', () => {
  beforeEach(() => {
    records.openRequests = [OPEN_REQUEST];
  });

  it("shows the distance from the phone's position", async () => {
    await openServiceTab();

    await waitFor(() =>
      expect(api.listRequests('GET /service-requests').at(-1).query).toEqual({
        lat: '41',
        lng: '71.67',
      }),
    );
    expect(await screen.findByText('2,4 km')).toBeVisible();
  });

  it('shows a dash and the remedy without the location permission', async () => {
    device.locationProvider.permission = 'blocked';
    records.openRequests = [{ ...OPEN_REQUEST, distanceKm: null }];

    await openServiceTab();

    expect(await screen.findByText('—')).toBeVisible();
    expect(screen.getByText('Sozlamalarda joylashuvga ruxsat bering')).toBeVisible();
  });

  it('becomes empty when a colleague takes the request', async () => {
    await openServiceTab();
    await screen.findByText('Suv isimayapti');
    records.openRequests = [];

    await emitServerEvent('open-requests:changed');

    expect(await screen.findByText('Hududingizda ochiq buyurtmalar yo‘q')).toBeVisible();
  });

  it("shows the customer's address after Take", async () => {
    acceptAction('take', TAKEN_REQUEST);
    await openServiceTab();

    await pressButton('Qabul qilish');

    expect(await screen.findByText('Navoiy ko‘chasi, 12-uy')).toBeVisible();
  });

  it.each([
    [409, 'already_taken', 'Bu buyurtma allaqachon olingan'],
    [422, 'taken_limit_reached', /ko‘pi bilan 2 ta buyurtma/],
  ])('explains the refusal %i %s', async (status, code, expectedText) => {
    api.setError('POST /service-requests/:id/take', status, code);
    await openServiceTab();

    await pressButton('Qabul qilish');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('disables Take offline', async () => {
    await openServiceTab();
    await screen.findByText('Suv isimayapti');

    await setAirplaneMode(true);

    expect(
      await screen.findByRole('button', { name: 'Qabul qilish', disabled: true }),
    ).toBeVisible();
  });
});

describe('taken request', () => {
  it.each([
    ['Dilshod Rahimov', 'tel:+998902000001'],
    ['Qo‘shimcha raqam', 'tel:+998932000002'],
  ])('calls %s', async (label, expectedUrl) => {
    await openTakenRequest();

    await pressButton(`Qo‘ng‘iroq qilish: ${label}`);

    expect(device.linkOpener.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('shows the coordinates as text when tiles fail', async () => {
    await openTakenRequest();

    await fireEventAsync(screen.getByTestId('map'), 'loadError');

    expect(screen.getByText('41.0153, 71.6556')).toBeVisible();
  });

  it('shows the coordinates as text without a map', async () => {
    device.LocationMap = null;

    await openTakenRequest();

    expect(screen.getByText('41.0153, 71.6556')).toBeVisible();
  });

  it('offers the browser when no navigation app is installed', async () => {
    await openTakenRequest();

    await pressButton('Yo‘nalish');
    await pressButton('Brauzerda ochish');

    expect(device.linkOpener.openUrl).toHaveBeenCalledWith(
      'https://www.google.com/maps/dir/?api=1&destination=41.0153,71.6556&travelmode=driving',
    );
  });

  it('stays readable after a cold start in airplane mode', async () => {
    records.assignedRequests = [TAKEN_REQUEST];
    await renderSignedInApp();
    await waitForCachedText('Dilshod Rahimov');

    await restartApp(() => setAirplaneMode(true));
    await selectAssignedRequest();

    expect(screen.getByText('+998 90 200 00 01')).toBeVisible();
  });

  it('is released with a reason', async () => {
    acceptAction('release', undefined);
    await openTakenRequest();

    await pressButton('Buyurtmani qaytarish');
    await fillField('Sabab', 'Ehtiyot qism yo‘q');
    await pressButton('Qaytarish');

    expect(await screen.findByText('Hali buyurtma olmagansiz')).toBeVisible();
    expect(api.listRequests('POST /service-requests/request-1/release')).toMatchObject([
      { body: { reason: 'Ehtiyot qism yo‘q' } },
    ]);
  });

  it("says so after an administrator's release", async () => {
    await openTakenRequest();
    records.assignedRequests = [];

    await emitServerEvent('assigned-requests:changed');

    expect(await screen.findByText('Bu buyurtma endi sizda emas')).toBeVisible();
  });

  it.each([
    ['service_request_released', () => Object.assign(records, { assignedRequests: [] })],
    ['account_blocked', () => Object.assign(records.user, { accountState: 'blocked' })],
  ])("erases the customer's data from storage after %s", async (type, changeRecords) => {
    records.assignedRequests = [TAKEN_REQUEST];
    await renderSignedInApp();
    await waitForCachedText('Dilshod Rahimov');
    changeRecords();

    await emitServerEvent('notification:created', createNotification({ type }));

    await waitFor(() => expect(getStoredText()).not.toContain('Dilshod Rahimov'));
  });
});

describe('Complete', () => {
  beforeEach(async () => {
    await openTakenRequest();
    await pressButton('Yakunlash');
  });

  async function submitForm() {
    await addPhoto();
    await fillField('Izoh', 'Termostat almashtirildi');
    await pressButton('Yuborish');
  }

  it('requires a photo and a note', async () => {
    await pressButton('Yuborish');

    expect(screen.getByText('Bajarilgan ish suratini qo‘shing')).toBeVisible();
    expect(screen.getByText('Qanday ish bajarilganini yozing')).toBeVisible();
  });

  it('shows the completed request and deletes the local photo', async () => {
    acceptAction('complete', DONE_REQUEST);

    await submitForm();

    expect(await screen.findByText('Ish bajarildi')).toBeVisible();
    await waitFor(() => expect(device.storedPhotos.size).toBe(0));
  });

  it('resends the photo and the note after a failure and a restart', async () => {
    api.setError('POST /service-requests/:id/complete', 500, 'internal_error');
    await submitForm();
    await screen.findByText(/Serverda xatolik/);
    await restartApp(() => acceptAction('complete', DONE_REQUEST));
    await selectAssignedRequest();

    await pressButton('Yakunlash');
    await pressButton('Yuborish');

    await screen.findByText('Buyurtma yakunlandi');
    expect(api.listRequests('POST /service-requests/request-1/complete')[1].body).toEqual({
      note: 'Termostat almashtirildi',
      photo: ['file:///cache/photo.jpg'],
    });
  });

  it('reopens with the photo after Android destroyed the app during the pick', async () => {
    device.photoPicker.pickPhotos.mockReturnValueOnce(new Promise(() => {}));
    device.photoPicker.recoverPendingPhotos.mockResolvedValueOnce(['file:///cache/photo.jpg']);
    await addPhoto();

    await restartApp();

    expect(await screen.findByText('1 / 1')).toBeVisible();
  });
});
