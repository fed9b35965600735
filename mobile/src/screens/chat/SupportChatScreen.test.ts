import { screen, waitFor } from '@testing-library/react-native';
import { addChatHandlers, createChatMessage } from '../../../test/addChatHandlers';
import { createInstallation, createUser } from '../../../test/factories';
import { addPhoto } from '../../../test/scanActions';
import {
  api,
  device,
  records,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  waitForCachedText,
} from '../../../test/testApp';
import { fillField, pressButton, pressTab, signIn, signOut } from '../../../test/userActions';

let thread;

beforeEach(() => {
  thread = addChatHandlers(api);
});

async function openChat() {
  await pressTab('Yana');
  await pressButton('Yordam');
}

async function renderChat() {
  await renderSignedInApp();
  await openChat();
  await waitFor(() => expect(api.socketServer.sockets.sockets.size).toBe(1));
}

async function sendText(text) {
  await fillField('Xabar', text);
  await pressButton('Yuborish');
}

function waitForStoredTexts(expectedTexts) {
  return waitFor(() => expect(thread.messages.map(({ text }) => text)).toEqual(expectedTexts));
}

function createNumberedReplies(numbers) {
  return numbers.map((number) =>
    createChatMessage({ text: `Javob ${number}`, createdAt: `2020-01-14T05:0${number}:00.000Z` }),
  );
}

function listShownReplies() {
  return screen.getAllByText(/^Javob \d$/).map((element) => element.props.children.at(-1));
}

describe('history', () => {
  it('invites the first message in an empty thread', async () => {
    await renderChat();

    expect(await screen.findByText('Savolingiz bormi?')).toBeVisible();
  });

  it('separates days at midnight in Tashkent', async () => {
    thread.messages = ['18:59', '19:00', '19:01'].map((time) =>
      createChatMessage({ createdAt: `2020-01-31T${time}:00.000Z` }),
    );

    await renderChat();

    const separators = await screen.findAllByText(/^2020-yil/);
    expect(separators.map(({ props }) => props.children)).toEqual([
      '2020-yil 1-fevral',
      '2020-yil 31-yanvar',
    ]);
  });

  it('loads older messages', async () => {
    thread.messages = createNumberedReplies([1, 2, 3, 4]);
    await renderChat();

    await pressButton('Oldingi xabarlar');

    await waitFor(() => expect(listShownReplies()).toEqual(['4', '3', '2', '1']));
  });

  it('loads the thread on Retry after an error', async () => {
    api.socketServer.sockets.removeAllListeners('connection');
    api.setError('GET /chat/messages', 500, 'internal_error', { isOneTime: true });
    thread.addReply('Eshitaman');
    await renderChat();

    await pressButton('Qayta urinish');

    expect(await screen.findByText('Eshitaman')).toBeVisible();
  });

  it('shows the cached thread under the banner after an offline restart', async () => {
    thread.addReply('Eshitaman');
    await renderSignedInApp();
    await waitForCachedText('Eshitaman');

    await restartApp(() => setAirplaneMode(true));
    await openChat();

    expect(await screen.findByText('Qayta ulanmoqda…')).toBeVisible();
    expect(screen.getByText('Eshitaman')).toBeVisible();
  });

  it('leaves no gap after missing more than a page of messages', async () => {
    thread.messages = createNumberedReplies([1]);
    await renderChat();
    await screen.findByText('Javob 1');
    thread.messages.push(...createNumberedReplies([2, 3, 4, 5]));

    api.dropSockets();
    await pressButton('Oldingi xabarlar');

    await waitFor(() => expect(listShownReplies()).toEqual(['5', '4', '3', '2', '1']));
  });
});

describe('replies', () => {
  it('shows a live reply as text', async () => {
    await renderChat();

    thread.addReply('<script>alert(1)</script>');

    expect(await screen.findByText('<script>alert(1)</script>')).toBeVisible();
  });

  it('counts unread replies in More', async () => {
    thread.unreadCount = 2;
    await renderSignedInApp();

    await pressTab('Yana');

    expect(await screen.findByText('2 ta yangi javob')).toBeVisible();
  });

  it('marks the thread read when it opens', async () => {
    thread.addReply('Eshitaman');

    await renderChat();

    const expectedBody = { messageId: thread.messages[0].id };
    await waitFor(() => expect(api.listRequests('POST /chat/read')[0].body).toEqual(expectedBody));
  });
});

describe('sending', () => {
  it('shows an acknowledged message once, as sent', async () => {
    await renderChat();

    await sendText('Salom');

    expect(await screen.findByLabelText(/^Yuborildi/)).toBeVisible();
    expect(screen.getAllByText('Salom')).toHaveLength(1);
  });

  it('sends a photo with its caption', async () => {
    await renderChat();
    await addPhoto();
    await screen.findByText('Surat biriktirildi');

    await sendText('Mana');

    await waitFor(() => expect(device.storedPhotos.size).toBe(0));
    expect(thread.messages).toMatchObject([{ text: 'Mana', imageUrl: '/api/v1/files/image' }]);
  });

  it('marks an offline message as waiting for the network', async () => {
    await renderChat();
    await setAirplaneMode(true);

    await sendText('Salom');

    expect(await screen.findByText('Tarmoq kutilmoqda')).toBeVisible();
  });

  it('sends offline messages once and in order after a restart', async () => {
    await renderChat();
    await setAirplaneMode(true);
    for (const text of ['Bir', 'Ikki', 'Uch']) await sendText(text);
    await screen.findByText('Uch');

    await restartApp(() => setAirplaneMode(false));

    await waitForStoredTexts(['Bir', 'Ikki', 'Uch']);
  });

  it('repeats the same payload after a lost acknowledgement', async () => {
    await renderChat();
    thread.nextFailure = 'lostAcknowledgement';

    await sendText('Salom');

    await waitFor(() => expect(thread.inputs).toHaveLength(2));
    expect(thread.inputs[1]).toEqual(thread.inputs[0]);
  });

  it('sends the message after a refused one', async () => {
    await renderChat();
    thread.nextFailure = 'validation_failed';
    await sendText('Bir');

    await sendText('Ikki');

    await waitForStoredTexts(['Ikki']);
    expect(screen.getByText('Yuborilmadi')).toBeVisible();
  });

  it('sends a refused message again on request', async () => {
    await renderChat();
    thread.nextFailure = 'validation_failed';
    await sendText('Salom');

    await pressButton('Qayta yuborish');

    await waitForStoredTexts(['Salom']);
  });

  it('sends the message after a photo on which the server fails', async () => {
    api.setError('POST /chat/images', 500, 'internal_error');
    await renderChat();
    await addPhoto();

    await sendText('Bir');
    await sendText('Ikki');

    await waitForStoredTexts(['Ikki']);
  });

  it('deletes the photo of a discarded message, even on a full disk', async () => {
    api.setError('POST /chat/images', 422, 'invalid_photo');
    await renderChat();
    await addPhoto();
    await pressButton('Yuborish');

    await screen.findByText('Yuborilmadi');
    device.setDiskFull(true);
    await pressButton('O‘chirish');

    await waitFor(() => expect(device.storedPhotos.size).toBe(0));
  });

  it("does not send another account's outbox", async () => {
    await renderChat();
    await setAirplaneMode(true);
    await sendText('Azizning xabari');
    await pressButton('Orqaga');
    await signOut();
    await setAirplaneMode(false);
    records.user = createUser({ id: 'user-jasur' });
    await pressButton('Kirish');
    await signIn();
    await openChat();

    await sendText('Jasurning xabari');

    await waitForStoredTexts(['Jasurning xabari']);
  });

  it.each(['pending', 'rejected', 'blocked'])('lets a %s account write', async (accountState) => {
    records.user.accountState = accountState;
    await renderSignedInApp();
    await pressButton('Yordam');

    await sendText('Salom');

    await waitForStoredTexts(['Salom']);
  });
});

describe('the draft', () => {
  it('survives a restart', async () => {
    await renderChat();
    await fillField('Xabar', 'Savolim');

    await restartApp();
    await openChat();

    expect(await screen.findByLabelText('Xabar')).toHaveDisplayValue('Savolim');
  });

  it('stays in the field when the disk is full', async () => {
    await renderChat();
    device.setDiskFull(true);

    await sendText('Salom');

    expect(await screen.findByText(/xotirasida joy qolmadi/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Xabar')).toHaveDisplayValue('Salom');
  });

  it('cannot be sent above 4,000 characters', async () => {
    await renderChat();

    await fillField('Xabar', 'a'.repeat(4001));

    expect(screen.getByText('Xabar 4 000 belgidan oshmasin.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Yuborish' })).toBeDisabled();
  });

  it('starts with the serial when opened from an installation', async () => {
    records.installations = [createInstallation({ serial: 'PR80A2604417' })];
    await renderSignedInApp();
    await pressButton(/PR80A2604417/);

    await pressButton(/yordam/i);

    expect(await screen.findByLabelText('Xabar')).toHaveDisplayValue(/^PR80A2604417 /);
  });
});
