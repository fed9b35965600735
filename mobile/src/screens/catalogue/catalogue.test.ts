import { screen } from '@testing-library/react-native';
import { createPromo } from '../../../test/factories';
import { api, records, renderSignedInApp, setAirplaneMode } from '../../../test/testApp';
import { pressButton, pressTab } from '../../../test/userActions';

describe('catalogue', () => {
  async function openCatalogue() {
    await renderSignedInApp();
    await pressTab('Yana');
    await pressButton(/^Katalog/);
  }

  it('groups the models by series, cheapest series first', async () => {
    await openCatalogue();

    const headings = await screen.findAllByRole('heading', { name: /seriya$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Standard seriya',
      'Premium seriya',
    ]);
  });

  it('shows the price and marks the bonus of the own level', async () => {
    records.products.pop();

    await openCatalogue();

    expect(await screen.findByText('Narxi: 3 290 000 so‘m')).toBeVisible();
    expect(screen.getByLabelText('Kumush bonusi, sizning darajangiz: 110 000 so‘m')).toBeVisible();
    expect(screen.getByLabelText('Oltin bonusi: 120 000 so‘m')).toBeVisible();
  });

  it('marks an active promo but not an expired one', async () => {
    records.products[1].expectedBonus.expiresAt = '2020-01-01T00:00:00Z';

    await openCatalogue();

    expect(await screen.findAllByText('Aksiya +10%')).toHaveLength(1);
  });

  it('explains an empty catalogue', async () => {
    records.products = [];

    await openCatalogue();

    expect(await screen.findByText('Katalog hozircha bo‘sh')).toBeVisible();
  });

  it('shows the cause of a server error', async () => {
    api.setError('GET /products', 500, 'internal_error');

    await openCatalogue();

    expect(await screen.findByText(/Serverda xatolik yuz berdi/)).toBeVisible();
  });

  it('keeps the models under a banner offline', async () => {
    await openCatalogue();
    const model = await screen.findByText('Premium 80 L');

    await setAirplaneMode(true);

    expect(await screen.findByText(/^Internet yo‘q · oxirgi yangilanish/)).toBeVisible();
    expect(model).toBeVisible();
  });
});

describe('promo', () => {
  async function openPromo(overrides) {
    records.promos = [createPromo(overrides)];
    await renderSignedInApp();
    await pressButton(/Qishki aksiya/);
  }

  it('shows its first and last Tashkent day', async () => {
    await openPromo({ startsAt: '2024-12-31T19:00:00.000Z' });

    expect(await screen.findByText('2025-yil 1-yanvar')).toBeVisible();
    expect(screen.getByText('2099-yil 31-yanvar')).toBeVisible();
  });

  it('lists only its own models', async () => {
    await openPromo();

    expect(await screen.findByText('Premium 80 L')).toBeVisible();
    expect(screen.queryByText('Standard 50 L')).toBeNull();
  });

  it('announces its last day', async () => {
    await openPromo({ endsAt: new Date(Date.now() + 3_600_000).toISOString() });

    expect(await screen.findByText('Bugun oxirgi kun')).toBeVisible();
  });

  it('says when a higher promo applies to a model', async () => {
    await openPromo({ extraPct: 5 });

    expect(await screen.findByText('Yuqoriroq aksiya amal qiladi: +10%')).toBeVisible();
  });

  it('stays readable offline', async () => {
    await openPromo();

    await setAirplaneMode(true);

    expect(await screen.findByText(/^Internet yo‘q · oxirgi yangilanish/)).toBeVisible();
    expect(screen.getByText('Bonusingiz: 120 000 so‘m')).toBeVisible();
  });

  it('says that it has ended after the next refetch', async () => {
    await openPromo();
    await setAirplaneMode(true);
    records.promos = [];

    await setAirplaneMode(false);

    expect(await screen.findByText('Bu aksiya tugagan')).toBeVisible();
  });
});
