import { fireEventAsync, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createPage, createPromo } from '../../../test/factories';
import {
  api,
  device,
  records,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  waitForCachedText,
} from '../../../test/testApp';
import { pressButton } from '../../../test/userActions';
import type { NewsSummary } from '../../api/generated/types.gen';

const FILE_URL = '/api/v1/files/0b9f6c1e-5d0a-4c57-9a53-2f6d8e7a1c34';

const SUMMARY: NewsSummary = {
  id: 'news-1',
  title: 'Yangi model',
  excerpt: 'Premium 100 L sotuvda.',
  imageUrl: null,
  publishedAt: '2025-01-31T19:30:00Z',
};

beforeEach(() => api.setResponse('GET /news', createPage([SUMMARY])));

async function openFeed() {
  await renderSignedInApp();
  await pressButton('Yangiliklar');
}

async function openItem(bodyMd) {
  api.setResponse('GET /news/:id', { ...SUMMARY, bodyMd });
  await openFeed();
  await pressButton(/Yangi model/);
  await screen.findByRole('heading', { name: 'Yangi model' });
}

it('lists the active promos above the news', async () => {
  records.promos = [createPromo(), createPromo({ title: 'Bahor aksiyasi' })];
  api.setResponse(
    'GET /news',
    createPage([SUMMARY, { ...SUMMARY, id: 'news-2', title: 'Eski model' }]),
  );

  await openFeed();
  await screen.findByText('Eski model');

  const titles = screen.getAllByText(/^\w+ (aksiya|aksiyasi|model)$/);
  expect(titles.map((title) => title.props.children)).toEqual([
    'Qishki aksiya',
    'Bahor aksiyasi',
    'Yangi model',
    'Eski model',
  ]);
});

it('explains an empty feed', async () => {
  api.setResponse('GET /news', createPage([]));

  await openFeed();

  expect(await screen.findByText('Hali yangiliklar yo‘q')).toBeVisible();
});

it('shows the cause when the feed fails to load', async () => {
  api.setError('GET /news', 500, 'internal_error');

  await openFeed();

  expect(await screen.findByText(/Serverda xatolik yuz berdi/)).toBeVisible();
});

it('shows an item with its Tashkent date and formatted body', async () => {
  await openItem('## Shartlar\n\n- Bonus **10%**');

  expect(screen.getByText('2025-yil 1-fevral, 00:30')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Shartlar' })).toBeVisible();
  expect(screen.getByText('Bonus 10%')).toBeVisible();
});

it.each(['<script>alert(1)</script>', "O'rnatish va to'lov", 'O`rnatish va to`lov'])(
  'shows %s unchanged',
  async (bodyMd) => {
    await openItem(bodyMd);

    expect(screen.getByText(bodyMd)).toBeVisible();
  },
);

it.each(['https://example.com/katalog', 'tel:+998712000000'])('opens the link %s', async (url) => {
  await openItem(`[Batafsil](${url})`);

  await fireEventAsync.press(screen.getByRole('link', { name: 'Batafsil' }));

  expect(device.linkOpener.openUrl.mock.calls).toEqual([[url]]);
});

it.each(['http://example.com', 'sms:1234', 'javascript:alert(1)'])(
  'renders no link for %s',
  async (url) => {
    await openItem(`[Batafsil](${url})`);

    expect(screen.getByText(/Batafsil/)).toBeVisible();
    expect(screen.queryByRole('link')).toBeNull();
  },
);

it('says when no app can open a link', async () => {
  device.linkOpener.openUrl.mockRejectedValue(new Error('No activity found'));
  await openItem('[Qo‘ng‘iroq](tel:+998712000000)');

  await fireEventAsync.press(screen.getByRole('link'));

  expect(await screen.findByText('Havolani ochadigan ilova topilmadi')).toBeVisible();
});

it("loads images, with the session token, from the API's origin only", async () => {
  await openItem(`![Sxema](${FILE_URL})\n\n![Tashqi](https://example.com${FILE_URL})`);

  expect(screen.UNSAFE_getAllByType(Image).map((image) => image.props.source)).toEqual([
    { uri: api.origin + FILE_URL, headers: { Authorization: 'Bearer stored-token' } },
  ]);
});

it('keeps an opened item readable after a restart offline', async () => {
  await openItem('Saqlangan matn');
  await waitForCachedText('Saqlangan matn');

  await restartApp(() => setAirplaneMode(true));
  await pressButton('Yangiliklar');
  await pressButton(/Yangi model/);

  expect(await screen.findByText('Saqlangan matn')).toBeVisible();
});

it('removes a cached item once it is unpublished', async () => {
  await openItem('Eskirgan matn');
  await setAirplaneMode(true);
  api.setError('GET /news/:id', 404, 'not_found');

  await setAirplaneMode(false);

  expect(await screen.findByText('Bu yangilik olib tashlangan')).toBeVisible();
});

it('offers a retry offline for an item that was never opened', async () => {
  await openFeed();
  await screen.findByText('Yangi model');
  await setAirplaneMode(true);

  await pressButton(/Yangi model/);

  expect(await screen.findByRole('button', { name: 'Qayta urinish' })).toBeVisible();
});
