import { screen } from '@testing-library/react-native';
import { api, renderSignedInApp, setAirplaneMode } from '../../../test/testApp';
import { pressButton, pressTab } from '../../../test/userActions';
import type { LeaderboardEntry } from '../../api/generated/types.gen';

function createEntry(rank, fullName, count): LeaderboardEntry {
  return { userId: fullName, fullName, scope: 'country', period: '2027-01', count, rank };
}

function createOwnEntry(rank, count, scope = 'country') {
  return { ...createEntry(rank, 'Aziz Karimov', count), userId: 'user-aziz', scope };
}

const LEADERBOARD = {
  items: [
    createEntry(1, 'Jasur Toshev', 31),
    createEntry(2, 'Bekzod Umarov', 27),
    createEntry(2, 'Sardor Nazarov', 27),
    createEntry(4, '<script>alert(1)</script>', 21),
  ],
  currentUserEntry: createOwnEntry(1204, 3),
};

beforeEach(() => api.setResponse('GET /leaderboard', LEADERBOARD));

async function openLeaderboard() {
  await renderSignedInApp();
  await pressButton('Reyting');
}

it('shows tied installers on the podium with one rank', async () => {
  await openLeaderboard();

  expect(await screen.findByLabelText('2-o‘rin: Bekzod Umarov, 27 ta o‘rnatish')).toBeVisible();
  expect(screen.getByLabelText('2-o‘rin: Sardor Nazarov, 27 ta o‘rnatish')).toBeVisible();
});

it('pins the own rank from outside the list', async () => {
  await openLeaderboard();

  expect(await screen.findByLabelText('1204-o‘rin: Siz, 3 ta o‘rnatish')).toBeVisible();
});

it('shows markup in a name as text', async () => {
  await openLeaderboard();

  expect(await screen.findByText('<script>alert(1)</script>')).toBeVisible();
});

it('loads the selected scope and period', async () => {
  api.setHandler('GET /leaderboard', ({ query }) =>
    query.scope === 'region' && query.period === 'all'
      ? { ...LEADERBOARD, currentUserEntry: createOwnEntry(7, 18) }
      : LEADERBOARD,
  );
  await openLeaderboard();

  await pressTab('Hududim');
  await pressTab('Butun davr');

  expect(await screen.findByLabelText('7-o‘rin: Siz, 18 ta o‘rnatish')).toBeVisible();
});

it('shows the installer alone in an empty region', async () => {
  const ownEntry = createOwnEntry(1, 0, 'region');
  api.setResponse('GET /leaderboard', { items: [ownEntry], currentUserEntry: ownEntry });

  await openLeaderboard();

  expect(await screen.findByText(/^Hududingizda bu davrda/)).toBeVisible();
  expect(screen.getAllByLabelText('1-o‘rin: Siz, 0 ta o‘rnatish')).toHaveLength(2);
});

it('loads on retry after a server error', async () => {
  api.setError('GET /leaderboard', 500, 'internal_error', { isOneTime: true });
  await openLeaderboard();

  await pressButton('Qayta urinish');

  expect(await screen.findByText('Jasur T.')).toBeVisible();
});

it('keeps the ranking under a banner offline', async () => {
  await openLeaderboard();
  await screen.findByText('Jasur T.');

  await setAirplaneMode(true);

  expect(await screen.findByText(/^Internet yo‘q · oxirgi yangilanish/)).toBeVisible();
  expect(screen.getByText('Jasur T.')).toBeVisible();
});
