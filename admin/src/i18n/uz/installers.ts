export const installers = {
  waitingCount: '{{count}} ta ariza faollashtirishni kutmoqda',
  level: 'Daraja',
  confirmedCount: 'Tasdiqlangan',
  installationCount: '{{value}} ta o‘rnatish',
  pendingCount: 'Kutilmoqda',
  rejectedCount: 'Rad etilgan',
  registeredAt: 'Ro‘yxatdan o‘tgan',
  registeredOn: '{{date}}dan beri',
  history: '{{confirmedCount}} tasdiqlangan, {{rejectedCount}} rad etilgan',
  empty: {
    title: 'Hali ustalar yo‘q',
    text: 'Ilovada ro‘yxatdan o‘tgan ustalar shu yerda ko‘rinadi.',
  },
  previousAccounts: {
    title: 'Bu raqamning avvalgi hisobi o‘chirilgan',
    summary: '{{date}} · {{confirmedCount}} ta tasdiqlangan o‘rnatish · oxirgi balans {{balance}}',
    open: 'Avvalgi hisobni ochish',
    loadFailed: 'Avvalgi hisoblarni tekshirib bo‘lmadi',
  },
  activate: {
    action: 'Faollashtirish',
    title: 'Hisobni faollashtirish',
    text: 'Usta o‘rnatish yuborishi, buyurtma olishi va pul yechishi mumkin bo‘ladi.',
    done: 'Hisob faollashtirildi',
  },
  reject: {
    action: 'Rad etish',
    title: 'Arizani rad etish',
    text: 'Usta sababni ilovada ko‘radi.',
    done: 'Ariza rad etildi',
  },
  block: {
    action: 'Bloklash',
    title: 'Hisobni bloklash',
    text: 'Usta sababni ilovada ko‘radi. U olgan servis buyurtmalari ochiq ro‘yxatga qaytadi.',
    done: 'Hisob bloklandi',
  },
  edit: {
    title: 'Usta ma’lumotlari',
    phoneHint: 'Raqam o‘zgarsa, usta ilovaga yangi raqam bilan qaytadan kiradi.',
    done: 'Ma’lumotlar saqlandi',
  },
} as const;
