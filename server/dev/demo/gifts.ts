import { randomUUID } from 'node:crypto';
import type { GiftView } from '../../src/schemas/gifts.js';
import { uploadContentImage } from '../../src/services/files/contentImages.js';
import { cancelGiftOrder, fulfilGiftOrder } from '../../src/services/gifts/giftOrderDecisions.js';
import { createGift } from '../../src/services/gifts/gifts.js';
import { redeemGift } from '../../src/services/gifts/redeemGift.js';
import type { GiftOrderState } from '../../src/models/GiftOrder.js';
import { createPastContext, getCyclicItem, type DemoContext } from './demoContext.js';
import { drawGiftImage, type GiftArtworkName } from './giftArtwork.js';

const CATALOGUE_AGE_DAYS = 150;

type GiftRow = [
  artwork: GiftArtworkName,
  name: string,
  costUzs: number,
  stock: number,
  description: string,
];
type OrderRow = [installerIndex: number, giftIndex: number, ageDays: number, state: GiftOrderState];

const GIFT_ROWS: GiftRow[] = [
  [
    'cap',
    'Mohir Usta kepkasi',
    60_000,
    40,
    'Paxta matoli, belgisi kashta qilingan kepka. O‘lchami sozlanadi.',
  ],
  [
    'tapeMeasure',
    'Ruletka, 5 m',
    80_000,
    25,
    'Zarbaga chidamli korpus, magnitli ilgak va avtomatik qulf.',
  ],
  [
    'thermos',
    'Termos, 1 L',
    120_000,
    18,
    'Zanglamas po‘latdan. Choyni 12 soatgacha issiq saqlaydi.',
  ],
  [
    'wrenchSet',
    'Kalitlar to‘plami',
    150_000,
    12,
    'Xrom-vanadiy po‘latidan 12 ta kalit: 8 mm dan 32 mm gacha. G‘ilofi bilan.',
  ],
  [
    'toolbox',
    'Asboblar qutisi',
    320_000,
    8,
    'Uzunligi 50 sm. Metall qulflar va mayda qismlar uchun olinadigan bo‘lma.',
  ],
  [
    'jacket',
    'Ish kurtkasi',
    450_000,
    4,
    'Suv o‘tkazmaydigan, yorug‘lik qaytaruvchi tasmali kurtka. O‘lchamini telefonda kelishamiz.',
  ],
  [
    'drill',
    'Akkumulyatorli drel',
    1_800_000,
    3,
    '18 V, ikkita akkumulyator, zaryadlovchi qurilma va keys. Kafolat 1 yil.',
  ],
  [
    'laserLevel',
    'Lazerli nivelir',
    900_000,
    1,
    'Isitgichni tekis osish uchun gorizontal va vertikal nur. Shtativi bilan.',
  ],
];

const ORDER_ROWS: OrderRow[] = [
  [0, 0, 40, 'handed'],
  [0, 5, 12, 'cancelled'],
  [0, 3, 3.2, 'handed'],
  [0, 2, 0.9, 'placed'],
  [1, 7, 9, 'handed'],
  [7, 4, 1.6, 'placed'],
  [8, 1, 0.3, 'placed'],
];

async function loadGift({ context, adminId }: DemoContext, row: GiftRow): Promise<GiftView> {
  const [artwork, name, costUzs, stock, description] = row;
  const pastContext = createPastContext(context, CATALOGUE_AGE_DAYS);
  const image = await uploadContentImage(pastContext, adminId, await drawGiftImage(artwork));
  return createGift(pastContext, adminId, {
    name,
    description,
    imageUrl: image.id,
    costUzs,
    stock,
    active: true,
  });
}

async function loadOrder(
  { context, adminId, installers }: DemoContext,
  gifts: GiftView[],
  row: OrderRow,
): Promise<void> {
  const [installerIndex, giftIndex, ageDays, state] = row;
  const { id: giftId, costUzs } = getCyclicItem(gifts, giftIndex);
  const order = await redeemGift(
    createPastContext(context, ageDays),
    getCyclicItem(installers, installerIndex).id,
    {
      clientId: randomUUID(),
      giftId,
      costUzs,
    },
  );
  const decisionContext = createPastContext(context, ageDays - 2);
  if (state === 'handed') await fulfilGiftOrder(decisionContext, adminId, order.id);
  if (state === 'cancelled') {
    await cancelGiftOrder(decisionContext, adminId, order.id, 'Kerakli o‘lcham omborda qolmagan.');
  }
}

export async function loadGifts(demo: DemoContext): Promise<void> {
  const gifts = await Promise.all(GIFT_ROWS.map((row) => loadGift(demo, row)));
  await Promise.all(ORDER_ROWS.map((row) => loadOrder(demo, gifts, row)));
}
