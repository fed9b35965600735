import { act, screen, waitFor } from '@testing-library/react-native';
import { createInstallation } from '../../../test/factories';
import { createNotification, DONE_REQUEST, OPEN_REQUEST } from '../../../test/serviceFactories';
import { emitServerEvent, waitForSocket } from '../../../test/socketActions';
import { api, device, records, renderSignedInApp, restartApp } from '../../../test/testApp';
import { pressButton, pressTab } from '../../../test/userActions';

const INSTALLATION = createInstallation({ state: 'rejected', rejectReason: 'Surat xira' });
const REJECTION = { type: 'installation_rejected', refId: INSTALLATION.id };

function emitNotification(overrides) {
  return emitServerEvent('notification:created', createNotification(overrides));
}

beforeEach(() => {
  records.installations = [INSTALLATION];
});

describe('list', () => {
  beforeEach(() => {
    records.notifications = [createNotification(REJECTION)];
  });

  it("clears the bell's count once it is opened", async () => {
    await renderSignedInApp();

    await pressButton('Bildirishnomalar: 1 ta yangi');
    await screen.findByText('Xabar matni');
    await pressButton('Orqaga');

    expect(await screen.findByRole('button', { name: 'Bildirishnomalar' })).toBeVisible();
  });

  it("opens a notification's record", async () => {
    await renderSignedInApp();
    await pressButton(/^Bildirishnomalar/);

    await pressButton(/Xabar matni/);

    expect(await screen.findByText('Surat xira')).toBeVisible();
  });

  it('opens for a blocked account', async () => {
    records.user.accountState = 'blocked';
    await renderSignedInApp();

    await pressButton('Bildirishnomalar: 1 ta yangi');

    expect(await screen.findByText('Xabar matni')).toBeVisible();
  });

  it('works without the push permission', async () => {
    device.pushGateway.permission = 'blocked';
    await renderSignedInApp();

    await pressButton(/^Bildirishnomalar/);

    expect(await screen.findByText('Xabar matni')).toBeVisible();
    expect(screen.getByText('Sozlamalarda ruxsat bering')).toBeVisible();
  });

  it('shows a type that this version does not know', async () => {
    records.notifications = [createNotification({ type: 'future_type' })];
    await renderSignedInApp();

    await pressButton(/^Bildirishnomalar/);

    expect(await screen.findByText('Xabar matni')).toBeVisible();
  });
});

describe('live updates', () => {
  async function renderAppWithOutdatedBalance() {
    await renderSignedInApp();
    await screen.findByText('1 240 000');
    await waitForSocket();
    records.wallet.availableUzs = 1_360_000;
  }

  it('shows a banner and the new balance after an approval', async () => {
    await renderAppWithOutdatedBalance();

    await emitNotification({ type: 'installation_approved' });

    expect(await screen.findByText('Xabar matni')).toBeVisible();
    expect(await screen.findByText('1 360 000')).toBeVisible();
  });

  it('refetches after the socket reconnects', async () => {
    await renderAppWithOutdatedBalance();

    api.dropSockets();

    expect(await screen.findByText('1 360 000')).toBeVisible();
  });

  it('replaces Pending with the tabs at activation', async () => {
    records.user.accountState = 'pending';
    await renderSignedInApp();
    await waitFor(() => expect(api.listRequests('GET /me')).not.toEqual([]));
    records.user.accountState = 'active';

    await emitNotification({ type: 'account_activated', refId: null });

    expect(await screen.findByRole('tab', { name: 'Servis' })).toBeVisible();
  });

  it('shows no banner for a chat reply while the chat is open', async () => {
    const chatReply = { type: 'chat_reply', refId: null };
    await renderSignedInApp();
    await emitNotification(chatReply);
    await pressButton(/Xabar matni/);

    await act(async () => device.pushGateway.send('UZ-NG', createNotification(chatReply)));

    expect(screen.queryByText('Xabar matni')).toBeNull();
  });

  it("opens the Open list from a new request's banner", async () => {
    await renderSignedInApp();
    await pressTab('Servis');
    await pressTab('Buyurtmalarim');
    records.openRequests = [OPEN_REQUEST];
    await emitNotification();

    await pressButton(/Xabar matni/);

    expect(await screen.findByText('Suv isimayapti')).toBeVisible();
  });
});

describe('push', () => {
  it.each(['active', 'pending', 'rejected', 'blocked'])(
    'registers the token of a %s account',
    async (accountState) => {
      records.user.accountState = accountState;

      await renderSignedInApp();

      await waitFor(() =>
        expect(device.pushGateway.registeredTokens).toEqual([
          { token: 'fake-device-token', platform: 'android' },
        ]),
      );
    },
  );

  it('shows one banner for a notification that arrives twice', async () => {
    const notification = createNotification({ type: 'payout_paid' });
    await renderSignedInApp();

    await act(async () => device.pushGateway.send('UZ-NG', notification));
    await act(async () => device.pushGateway.send('UZ-NG', notification));

    expect(screen.getByText('Xabar matni')).toBeVisible();
    expect(device.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  it('opens the record of the tap that started the app', async () => {
    await renderSignedInApp();

    await restartApp(() => device.pushGateway.tapNotification(createNotification(REJECTION)));

    expect(await screen.findByText('Surat xira')).toBeVisible();
  });

  it('hides an open sheet when a tap opens another screen', async () => {
    await renderSignedInApp();
    await pressTab('Yana');
    await pressButton('Chiqish');

    await act(async () => device.pushGateway.tapNotification(createNotification(REJECTION)));

    expect(screen.queryByText('Hisobdan chiqasizmi?', { includeHiddenElements: true })).toBeNull();
  });

  it('opens a request that is beyond the loaded list', async () => {
    api.setResponse('GET /service-requests/request-1', { ...DONE_REQUEST, feeState: 'approved' });
    await renderSignedInApp();

    await act(async () =>
      device.pushGateway.tapNotification(createNotification({ type: 'service_fee_approved' })),
    );

    expect(await screen.findByText('Xizmat haqi hamyonga tushdi')).toBeVisible();
  });

  it('defers a tap until an account that is stored as pending proves active', async () => {
    records.user.accountState = 'pending';
    records.openRequests = [OPEN_REQUEST];
    await renderSignedInApp();

    await restartApp(() => {
      records.user.accountState = 'active';
      device.pushGateway.tapNotification(createNotification());
    });

    expect(await screen.findByText('Suv isimayapti')).toBeVisible();
  });
});
