import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createPage } from '../../../test/factories';
import {
  api,
  records,
  renderApp,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  waitForCachedText,
} from '../../../test/testApp';
import { fillField, pressButton, pressTab } from '../../../test/userActions';

async function renderMore() {
  await renderSignedInApp();
  await pressTab('Yana');
}

describe('the profile', () => {
  async function editName() {
    await renderMore();
    await pressButton('Aziz Karimov');
    await fillField('Ism va familiya', 'Azizbek Karimov');
  }

  it('shows the saved name in More', async () => {
    await editName();

    await pressButton('Saqlash');

    expect(await screen.findByText('Azizbek Karimov')).toBeVisible();
  });

  it('keeps the typed name when leaving is cancelled', async () => {
    await editName();

    await pressButton('Orqaga');
    await pressButton('Bekor qilish');

    expect(screen.getByLabelText('Ism va familiya')).toHaveDisplayValue('Azizbek Karimov');
  });

  it('discards the typed name after confirmation', async () => {
    await editName();

    await pressButton('Orqaga');
    await pressButton('Saqlamasdan chiqish');

    expect(await screen.findByRole('button', { name: 'Aziz Karimov' })).toBeVisible();
  });

  it('keeps the typed name when saving fails', async () => {
    await editName();
    await setAirplaneMode(true);

    await pressButton('Saqlash');

    expect(await screen.findByText(/Server bilan aloqa yo‘q/)).toBeVisible();
    expect(screen.getByLabelText('Ism va familiya')).toHaveDisplayValue('Azizbek Karimov');
  });
});

describe('the notification switch', () => {
  async function disablePush() {
    await fireEventAsync(await screen.findByLabelText('Push-xabarlar'), 'valueChange', false);
  }

  it('saves the setting', async () => {
    await renderMore();

    await disablePush();

    await waitFor(() => expect(records.user.pushEnabled).toBe(false));
  });

  it('explains a failure to save', async () => {
    await renderMore();
    await setAirplaneMode(true);

    await disablePush();

    expect(await screen.findByText(/Server bilan aloqa yo‘q/)).toBeOnTheScreen();
  });
});

describe('the program rules', () => {
  it("states the server's thresholds and percentages", async () => {
    const statusRules = [
      { level: 'bronze', minConfirmed: 0, bonusMultiplierPct: 0 },
      { level: 'silver', minConfirmed: 15, bonusMultiplierPct: 12 },
      { level: 'gold', minConfirmed: 70, bonusMultiplierPct: 25 },
    ];
    api.setResponse('GET /status-rules', createPage(statusRules));
    await renderMore();

    await pressButton('Dastur qoidalari');

    expect(await screen.findByText('15–69 ta o‘rnatish')).toBeVisible();
    expect(screen.getByText('+25%')).toBeVisible();
  });

  it('loads on Retry after an error', async () => {
    api.setError('GET /status-rules', 500, 'internal_error', { isOneTime: true });
    renderApp();
    await fireEventAsync.press(await screen.findByRole('link', { name: 'dastur qoidalari' }));

    await pressButton('Qayta urinish');

    expect(await screen.findByText('50 ta va undan ko‘p')).toBeVisible();
  });

  it('opens from the cache offline', async () => {
    await renderSignedInApp();
    await waitForCachedText('minConfirmed');
    await restartApp(() => setAirplaneMode(true));
    await pressTab('Yana');

    await pressButton('Dastur qoidalari');

    expect(await screen.findByText('20–49 ta o‘rnatish')).toBeVisible();
    expect(screen.getByText(/^Internet yo‘q · /)).toBeVisible();
  });
});

it('opens the privacy policy offline', async () => {
  await renderMore();
  await setAirplaneMode(true);

  await pressButton('Maxfiylik siyosati');

  expect(await screen.findByText('Hisobni qanday o‘chirish mumkin')).toBeVisible();
});

it.each([
  ['dastur qoidalari', 'Bir martada kamida 50 000 so‘m yechiladi.'],
  ['maxfiylik siyosati', 'Qanday ma’lumot yig‘amiz'],
])('opens "%s" from Sign-up', async (name, expectedText) => {
  renderApp();

  await fireEventAsync.press(await screen.findByRole('link', { name }));

  expect(await screen.findByText(expectedText)).toBeVisible();
});
