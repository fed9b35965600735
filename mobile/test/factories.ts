import { randomUUID } from 'node:crypto';
import type {
  CatalogueProduct,
  Installation,
  Promo,
  StatusRule,
  User,
  WalletTx,
} from '../src/api/generated/types.gen';

export const STATUS_RULES: StatusRule[] = [
  { level: 'bronze', minConfirmed: 0, bonusMultiplierPct: 0 },
  { level: 'silver', minConfirmed: 20, bonusMultiplierPct: 10 },
  { level: 'gold', minConfirmed: 50, bonusMultiplierPct: 20 },
];

const BONUS = {
  bonusBase: 100_000,
  statusLevel: 'silver',
  statusPct: 10,
  statusBonusUzs: 10_000,
  promoTitle: 'Qishki aksiya',
  promoPct: 10,
  promoBonusUzs: 10_000,
  bonusTotal: 120_000,
} as const;

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-aziz',
    fullName: 'Aziz Karimov',
    phone: '+998901234567',
    regionId: 'UZ-NG',
    regionName: 'Namangan viloyati',
    role: 'installer',
    accountState: 'active',
    stateReason: null,
    statusLevel: 'silver',
    confirmedCount: 38,
    pushEnabled: true,
    createdAt: '2026-07-01T05:00:00Z',
    ...overrides,
  };
}

export function createProduct(overrides: Partial<CatalogueProduct> = {}): CatalogueProduct {
  return {
    id: 'premium-80',
    series: 'premium',
    modelName: 'Premium 80 L',
    serialPrefix: 'PR80',
    priceUzs: 3_290_000,
    baseBonusUzs: 100_000,
    active: true,
    bonusByStatus: { bronze: 100_000, silver: 110_000, gold: 120_000 },
    expectedBonus: { ...BONUS, expiresAt: null },
    ...overrides,
  };
}

export function createPromo(overrides: Partial<Promo> = {}): Promo {
  return {
    id: randomUUID(),
    title: 'Qishki aksiya',
    extraPct: 10,
    productIds: ['premium-80'],
    startsAt: '2026-12-31T19:00:00.000Z',
    endsAt: '2099-01-31T18:59:59.999Z',
    state: 'active',
    ...overrides,
  };
}

export function createInstallation(overrides: Partial<Installation> = {}): Installation {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    userId: 'user-aziz',
    serial: 'PR80A2604417',
    productId: 'premium-80',
    modelName: 'Premium 80 L',
    photoUrls: ['/api/v1/files/photo-1'],
    lat: null,
    lng: null,
    state: 'pending',
    rejectReason: null,
    ...BONUS,
    submittedAt: '2027-01-05T04:12:00Z',
    receivedAt: '2027-01-05T04:12:00Z',
    reviewedAt: null,
    ...overrides,
  };
}

export function createWalletTx(overrides: Partial<WalletTx> = {}): WalletTx {
  return {
    id: randomUUID(),
    userId: 'user-aziz',
    type: 'bonus',
    amountUzs: 120_000,
    state: 'confirmed',
    refId: randomUUID(),
    title: 'Premium 80 L',
    createdAt: '2027-01-05T04:12:00Z',
    ...overrides,
  };
}

export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}
