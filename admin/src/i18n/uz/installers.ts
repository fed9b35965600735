export const installers = {
  waitingCount: '{{count}} ta ariza faollashtirishni kutmoqda',
  search: 'Ism yoki telefon',
  level: 'Daraja',
  confirmedCount: 'Tasdiqlangan',
  pendingCount: 'Tekshiruvda',
  rejectedCount: 'Rad etilgan',
  registeredAt: 'Ro‘yxatdan o‘tgan',
  registeredOn: '{{date}}dan beri',
  history: '{{confirmedCount}} tasdiqlangan, {{rejectedCount}} rad etilgan',
  empty: {
    title: 'Hali ustalar yo‘q',
    text: 'Ilovada ro‘yxatdan o‘tgan ustalar shu yerda ko‘rinadi.',
  },
  activate: { action: 'Faollashtirish', done: 'Hisob faollashtirildi' },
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
