import { formatMonth, getTashkentMonth, shiftMonth } from '@mohir-usta/common/dates';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { api, records, renderSignedInApp, setAirplaneMode } from '../../../test/testApp';
import { pressButton, selectOption } from '../../../test/userActions';
import type { MonthlyReport } from '../../api/generated/types.gen';
import { calculateTicks, formatTick, selectAmountUnit } from './chartAxes';

const CURRENT_MONTH = getTashkentMonth(Date.now());
const BONUS_UZS = 100_000;

function createReport(countByDayNumber, overrides = {}): MonthlyReport {
  const days = Array.from({ length: 31 }, (_, index) => {
    const installationCount = countByDayNumber[index + 1] ?? 0;
    const day = `2025-01-${String(index + 1).padStart(2, '0')}`;
    return { day, installationCount, earningsUzs: installationCount * BONUS_UZS };
  });
  const installationCount = days.reduce((sum, day) => sum + day.installationCount, 0);
  const earningsUzs = installationCount * BONUS_UZS;
  return {
    month: '2025-01',
    installationCount,
    earningsUzs,
    pendingCount: 0,
    pendingUzs: 0,
    days,
    ...overrides,
  };
}

beforeEach(() => {
  records.user.createdAt = `${shiftMonth(CURRENT_MONTH, -2)}-10T05:00:00Z`;
  api.setResponse('GET /reports/monthly', createReport({ 3: 1, 14: 3, 24: 2 }));
});

async function openReport() {
  await renderSignedInApp();
  await pressButton('Hisobot');
}

function findDailyChart() {
  return screen.findByLabelText(/^Kunlik o‘rnatishlar grafigi/);
}

it('shows the totals of the month', async () => {
  await openReport();

  expect(await screen.findByLabelText('O‘rnatish: 6 ta')).toBeVisible();
  expect(screen.getByLabelText('Daromad: 600 000 so‘m')).toBeVisible();
});

it('summarises both charts for a screen reader', async () => {
  await openReport();

  expect(
    await screen.findByLabelText(/3 kunda jami 6 ta, bir kunda eng ko‘pi 3 ta$/),
  ).toBeVisible();
  expect(screen.getByLabelText('Daromad grafigi: oy boshidan jami 600 000 so‘m')).toBeVisible();
});

it('selects the highest bar at first', async () => {
  await openReport();

  expect(await findDailyChart()).toHaveAccessibilityValue({ text: '14-yanvar · 3 ta' });
});

it('shows the value of the bar nearest to a touch', async () => {
  await openReport();

  await fireEventAsync(await findDailyChart(), 'responderGrant', { nativeEvent: { locationX: 0 } });

  expect(await findDailyChart()).toHaveAccessibilityValue({ text: '3-yanvar · 1 ta' });
});

it('moves to the next bar on a screen reader swipe', async () => {
  await openReport();

  await fireEventAsync(await findDailyChart(), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await findDailyChart()).toHaveAccessibilityValue({ text: '24-yanvar · 2 ta' });
});

it('loads the previous month', async () => {
  api.setHandler('GET /reports/monthly', ({ query }) =>
    createReport({ 1: query.month === shiftMonth(CURRENT_MONTH, -1) ? 9 : 1 }),
  );
  await openReport();

  await pressButton('Oldingi oy');

  expect(await screen.findByLabelText('O‘rnatish: 9 ta')).toBeVisible();
});

it('offers no month after the current one', async () => {
  await openReport();

  expect(await screen.findByRole('button', { name: 'Keyingi oy' })).toBeDisabled();
});

it('offers no month before the registration', async () => {
  await openReport();

  await pressButton(formatMonth(CURRENT_MONTH));
  await selectOption(formatMonth(shiftMonth(CURRENT_MONTH, -2)));

  expect(await screen.findByRole('button', { name: 'Oldingi oy' })).toBeDisabled();
});

it('shows the pending total of a month without approvals', async () => {
  api.setResponse(
    'GET /reports/monthly',
    createReport({}, { pendingCount: 1, pendingUzs: 77_000 }),
  );

  await openReport();

  expect(await screen.findByText('Bu oyda natija yo‘q')).toBeVisible();
  expect(screen.getByText('Kutilmoqda: 1 ta · 77 000 so‘m')).toBeVisible();
});

it('shows the cause of a server error', async () => {
  api.setError('GET /reports/monthly', 500, 'internal_error');

  await openReport();

  expect(await screen.findByText(/Serverda xatolik yuz berdi/)).toBeVisible();
});

it('keeps the charts under a banner offline', async () => {
  await openReport();
  const chart = await findDailyChart();

  await setAirplaneMode(true);

  expect(await screen.findByText(/^Internet yo‘q · oxirgi yangilanish/)).toBeVisible();
  expect(chart).toBeVisible();
});

it.each([
  [0, 'one', ['0', '1', '2', '3']],
  [44_000, 'thousand', ['0', '20', '40', '60']],
  [1_050_000, 'million', ['0', '0,4', '0,8', '1,2']],
  [125_000_000, 'million', ['0', '50', '100', '150']],
])('labels the axis for earnings of %i', (earningsUzs, expectedUnit, expectedLabels) => {
  const ticks = calculateTicks(earningsUzs);
  const { name, divisor } = selectAmountUnit(ticks);

  expect(name).toBe(expectedUnit);
  expect(ticks.map((tick) => formatTick(tick, divisor))).toEqual(expectedLabels);
});
