import type { CoverName } from './drawNewsCover.js';

export interface NewsArticle {
  title: string;
  ageDays: number;
  coverName?: CoverName;
  isDraft?: boolean;
  bodyMd: string;
}

export const NEWS_ARTICLES: NewsArticle[] = [
  {
    title: 'Mavsum aksiyasi: Premium uchun +10% bonus',
    ageDays: 1.3,
    coverName: 'promo',
    bodyMd: `Aksiya davomida **Premium** seriyadagi har bir o‘rnatish uchun asosiy bonusga **10%** qo‘shiladi. Darajangiz ustamasi ham saqlanadi.

## Premium 80 L uchun bonus

- Bronza: **110 000 so‘m**
- Kumush: **120 000 so‘m**
- Oltin: **130 000 so‘m**

> Aksiya o‘rnatish yuborilgan kun bo‘yicha hisoblanadi. Tekshiruv kechiksa ham, bonus kamaymaydi.

Savollar bo‘lsa, [+998 71 000 00 00](tel:+998710000000) raqamiga qo‘ng‘iroq qiling.`,
  },
  {
    title: 'Birinchi urinishda tasdiqlanadigan surat',
    ageDays: 3.4,
    coverName: 'photos',
    bodyMd: `O‘rnatishlar ko‘pincha noaniq surat tufayli rad etiladi. Uchta oddiy qoida vaqtingizni tejaydi.

1. Qurilmani **to‘liq**, ulangan quvurlari bilan suratga oling.
2. Ikkinchi suratda **seriya raqami** aniq o‘qilsin.
3. Xona qorong‘i bo‘lsa, chiroqni yoqing.

> Har bir o‘rnatish uchun yangi surat oling: takroriy surat qabul qilinmaydi.`,
  },
  {
    title: 'Sovg‘alar orasida yangi asboblar',
    ageDays: 6.5,
    coverName: 'gifts',
    bodyMd: `To‘plagan bonusingizni ishda har kuni kerak bo‘ladigan asboblarga almashtiring.

## Qanday olinadi

1. Asosiy sahifada **Sovg‘alar** bo‘limini oching.
2. Sovg‘ani tanlab, **Almashtirish** tugmasini bosing.
3. Topshirish vaqtini kelishish uchun sizga qo‘ng‘iroq qilamiz.`,
  },
  {
    title: 'Premium 100 L: katta oilalar uchun',
    ageDays: 19.4,
    coverName: 'models',
    bodyMd: `Seriyadagi eng katta model 5–6 kishilik oilaga yetadi. Asosiy bonus: **120 000 so‘m**.

## O‘rnatishda e’tibor bering

- To‘la bak og‘ir, uni faqat yuk ko‘taruvchi devorga mahkamlang.
- Xavfsizlik klapanini sovuq suv kirishiga o‘rnating.
- Rozetka yerga ulanganini tekshiring.`,
  },
  {
    title: 'Bonusni kartaga qanday yechish mumkin',
    ageDays: 41.5,
    coverName: 'payouts',
    bodyMd: `Hamyoningizda kamida **50 000 so‘m** bo‘lsa, uni o‘z kartangizga yechib olishingiz mumkin.

1. **Hamyon** bo‘limida **Pul yechish** tugmasini bosing.
2. Kartani tanlang va summani kiriting.
3. Pul o‘tkazilgach, ilovada xabar olasiz.

> Xodimlarimiz hech qachon SMS kod yoki karta PIN kodini so‘ramaydi.`,
  },
  {
    title: 'Mohir Usta dasturiga xush kelibsiz',
    ageDays: 190.4,
    bodyMd: `Suv isitgichni o‘rnating, seriya raqamini skanerlang va bonus oling. Tasdiqlangan o‘rnatishlar ko‘paygan sari darajangiz va bonusingiz oshadi.`,
  },
  {
    title: 'Standard oyligi yaqinlashmoqda',
    ageDays: 0.3,
    isDraft: true,
    bodyMd: `Bir oydan so‘ng **Standard** seriyadagi barcha modellar uchun **+20%** bonus beriladi. Buyurtmalarni hozirdan rejalashtiring.`,
  },
];
