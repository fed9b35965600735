import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { storeInstallation } from '../../../test/addDefaultHandlers';
import { createUser } from '../../../test/factories';
import { LOST_RESPONSE, ResponseError } from '../../../test/FakeApiServer';
import {
  fillScanForm,
  renderAppWithCatalogue,
  SERIAL,
  submitUnit,
  waitForEmptyQueue,
} from '../../../test/scanActions';
import {
  api,
  device,
  records,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
} from '../../../test/testApp';
import { pressButton, pressTab, signIn, signOut } from '../../../test/userActions';

const UPLOAD_ROUTE = 'POST /installations';

async function queueOffline(...serials) {
  await renderAppWithCatalogue();
  await setAirplaneMode(true);
  for (const serial of serials) await submitUnit(serial);
}

async function queueRefusedItem() {
  api.setError(UPLOAD_ROUTE, 409, 'serial_already_registered');
  await queueOffline(SERIAL);
  await setAirplaneMode(false);
  await pressButton('Qabul qilinmadi');
}

describe('exactly one installation reaches the server', () => {
  it('after a restart with an item queued', async () => {
    await queueOffline(SERIAL);

    await restartApp(() => setAirplaneMode(false));
    await waitForEmptyQueue();

    expect(records.installations).toMatchObject([{ serial: SERIAL }]);
  });

  it('after a response is lost following the commit', async () => {
    api.setHandler(UPLOAD_ROUTE, ({ body }) => storeInstallation(records, body) && LOST_RESPONSE, {
      isOneTime: true,
    });
    await renderSignedInApp();

    await submitUnit();
    await waitForEmptyQueue();

    expect(records.installations).toMatchObject([{ serial: SERIAL }]);
  });

  it('after a 500 and a retry', async () => {
    api.setError(UPLOAD_ROUTE, 500, 'internal_error', { isOneTime: true });
    await renderSignedInApp();

    await submitUnit();
    await waitForEmptyQueue();

    expect(records.installations).toMatchObject([{ serial: SERIAL }]);
  });

  it('after a 401 and a sign-in as the same user', async () => {
    api.setError(UPLOAD_ROUTE, 401, 'unauthenticated', { isOneTime: true });
    await queueOffline(SERIAL);
    await setAirplaneMode(false);

    await signIn();
    await waitForEmptyQueue();

    expect(records.installations).toMatchObject([{ serial: SERIAL }]);
  });

  it('after a reconnect and a return to the foreground at once', async () => {
    await queueOffline(SERIAL);
    await act(async () => focusManager.setFocused(false));

    await act(async () => {
      api.isReachable = true;
      focusManager.setFocused(true);
      device.setConnected(true);
    });
    await waitForEmptyQueue();

    expect(api.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });
});

it('tags a queued item in its detail', async () => {
  await queueOffline(SERIAL);

  await pressButton(SERIAL);

  expect(screen.getByText('Tarmoq kutilmoqda')).toBeVisible();
});

it('sends the time of the tap, not of the upload', async () => {
  await queueOffline(SERIAL);
  const reconnectedAt = Date.now();

  await setAirplaneMode(false);
  await waitForEmptyQueue();

  expect(Date.parse(api.listRequests(UPLOAD_ROUTE)[0].body.submittedAt)).toBeLessThan(
    reconnectedAt,
  );
});

it('refuses a serial that is already queued', async () => {
  await queueOffline(SERIAL);
  await fillScanForm('pr80-a2604417');

  await pressButton('Yuborish');

  expect(await screen.findByText('Bu seriya raqami yuborish navbatida turibdi')).toBeVisible();
});

it('sends the next item after a refused one', async () => {
  api.setError(UPLOAD_ROUTE, 409, 'serial_already_registered', { isOneTime: true });
  await queueOffline('PR80A0000001', 'PR80A0000002');

  await setAirplaneMode(false);
  await screen.findByText('Kutilmoqda');

  expect(records.installations).toMatchObject([{ serial: 'PR80A0000002' }]);
});

it('sends the next item while the server fails on the first', async () => {
  api.setHandler(UPLOAD_ROUTE, ({ body }) => {
    if (body.serial === 'PR80A0000001') throw new ResponseError(500, 'internal_error');
    return storeInstallation(records, body);
  });
  await queueOffline('PR80A0000001', 'PR80A0000002');

  await setAirplaneMode(false);

  await screen.findByText('Kutilmoqda');
  expect(records.installations).toMatchObject([{ serial: 'PR80A0000002' }]);
  expect(screen.getByText('Tarmoq kutilmoqda')).toBeVisible();
});

it('sends the next item when the photo file of the first is missing', async () => {
  await queueOffline('PR80A0000001');
  device.storedPhotos.clear();
  await submitUnit('PR80A0000002');

  await setAirplaneMode(false);
  await screen.findByText('Kutilmoqda');

  expect(records.installations).toMatchObject([{ serial: 'PR80A0000002' }]);
});

it('reopens a refused item in the form with its photo', async () => {
  await queueRefusedItem();

  await pressButton('Tahrirlash');

  expect(await screen.findByDisplayValue(SERIAL)).toBeVisible();
  expect(screen.getByText('1 / 3')).toBeVisible();
});

it('deletes the photos of a discarded item, even on a full disk', async () => {
  await queueRefusedItem();
  device.setDiskFull(true);
  await pressButton('O‘chirish');

  await pressButton('Ha, o‘chirish');

  expect(device.storedPhotos.size).toBe(0);
});

it('warns about unsent items before sign-out', async () => {
  await queueOffline(SERIAL);
  await pressTab('Yana');

  await pressButton('Chiqish');

  expect(screen.getByText(/1 ta o‘rnatish hali yuborilmagan/)).toBeVisible();
});

it("neither shows nor sends the first account's queue for another account", async () => {
  await queueOffline('PR80A0000001');
  await signOut();
  await setAirplaneMode(false);
  records.user = createUser({ id: 'user-jasur', fullName: 'Jasur Toshev' });
  await pressButton('Kirish');
  await signIn();

  await submitUnit('PR80A0000002');

  expect(screen.queryByText('PR80A0000001')).toBeNull();
  expect(records.installations).toMatchObject([{ serial: 'PR80A0000002' }]);
});
