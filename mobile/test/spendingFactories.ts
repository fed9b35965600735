import type { Gift, GiftOrder, Payout, SavedCard } from '../src/api/generated/types.gen';

export function createCard(overrides: Partial<SavedCard> = {}): SavedCard {
  return {
    id: 'card-uzcard',
    userId: 'user-aziz',
    brand: 'uzcard',
    maskedPan: '•••• 4417',
    holderName: 'AZIZ KARIMOV',
    ...overrides,
  };
}

export function createPayout(overrides: Partial<Payout> = {}): Payout {
  return {
    id: 'payout-1',
    userId: 'user-aziz',
    cardId: 'card-uzcard',
    card: createCard(),
    amountUzs: 200_000,
    state: 'requested',
    rejectReason: null,
    bankReference: null,
    decidedAt: null,
    createdAt: '2027-01-05T04:12:00Z',
    ...overrides,
  };
}

export function createGift(overrides: Partial<Gift> = {}): Gift {
  return {
    id: 'gift-1',
    name: 'Kalitlar to‘plami',
    description: '',
    imageUrl: '/api/v1/files/gift-image',
    costUzs: 150_000,
    stock: 3,
    active: true,
    createdAt: '2027-01-01T04:00:00Z',
    ...overrides,
  };
}

export function createGiftOrder(overrides: Partial<GiftOrder> = {}): GiftOrder {
  return {
    id: 'order-1',
    userId: 'user-aziz',
    giftId: 'gift-1',
    giftName: 'Kalitlar to‘plami',
    imageUrl: '/api/v1/files/gift-image',
    costUzs: 150_000,
    state: 'placed',
    cancelReason: null,
    decidedAt: null,
    createdAt: '2027-01-05T04:12:00Z',
    ...overrides,
  };
}
