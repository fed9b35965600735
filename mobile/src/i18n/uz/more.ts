import { privacyPolicy } from '@mohir-usta/common/privacyPolicy';
import { programRules } from './programRules';

export const more = {
  title: 'Yana',
  privacyPolicy,
  programRules,
  profile: {
    title: 'Profil',
    saved: 'Ism saqlandi',
    memberSince: 'Ro‘yxatdan o‘tgan',
    readOnlyHint: 'Telefon raqami yoki hududni o‘zgartirish uchun yordam xizmatiga yozing.',
  },
  groups: {
    work: 'Ishlarim',
    rewards: 'Pul va sovg‘alar',
    program: 'Dastur',
    settings: 'Sozlamalar',
    account: 'Hisob',
  },
  links: {
    Installations: 'O‘rnatishlar',
    MonthlyReport: 'Oylik hisobot',
    Leaderboard: 'Reyting',
    Notifications: 'Bildirishnomalar',
    Cards: 'Kartalarim',
    Gifts: 'Sovg‘alar',
    GiftOrders: 'Sovg‘alarim',
    Catalogue: 'Katalog',
    News: 'Yangiliklar',
    ProgramRules: programRules.title,
    PrivacyPolicy: privacyPolicy.title,
  },
  supportHint: 'Savolingizni bizga yozing',
  push: { title: 'Push-xabarlar', hint: 'Ilova yopiq paytda ham xabar berish' },
  language: { title: 'Til', name: 'O‘zbekcha' },
  version: 'Mohir Usta · {{version}}-versiya',
} as const;
