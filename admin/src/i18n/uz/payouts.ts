export const payouts = {
  tabs: { queue: 'Navbat', history: 'Barchasi' },
  queueSubtitle: 'Eng eski so‘rov birinchi turadi',
  historySubtitle: 'Barcha pul yechish so‘rovlari',
  card: 'Karta',
  requestedAt: 'So‘ralgan vaqt',
  bankReference: 'Bank hujjati raqami',
  open: 'Ko‘rish',
  detailTitle: 'Pul yechish so‘rovi',
  emptyQueue: {
    title: 'Kutilayotgan to‘lov yo‘q',
    text: 'Usta pul yechishni so‘rasa, so‘rov shu yerda paydo bo‘ladi.',
  },
  emptyHistory: 'Hali to‘lovlar yo‘q',
  selection: {
    all: 'Barchasini tanlash',
    one: 'Tanlash: {{name}}',
    hint: 'So‘rovlarni tanlang',
    summary: '{{count}} ta so‘rov · {{amount}}',
  },
  holdReasons: { installer_blocked: 'Usta bloklangan', negative_balance: 'Balans manfiy' },
  sharedCard: {
    badge: 'Umumiy karta',
    title: 'Bu karta boshqa hisoblarda ham saqlangan',
  },
  claim: {
    own: 'Siz band qilgansiz',
    other: 'Band qilingan',
    ownText:
      'Karta raqamini olgansiz ({{time}}). Pulni faqat bir marta o‘tkazing va to‘langan deb belgilang.',
    otherText: '{{name}} karta raqamini olgan ({{time}}). Pulni qayta o‘tkazmang.',
  },
  cardNumber: {
    label: 'Karta raqami',
    reveal: 'Raqamni ko‘rsatish',
    hint: 'Raqamni ochsangiz, to‘lov sizga band qilinadi.',
    copy: 'Nusxalash',
    copied: 'Karta raqami nusxalandi',
  },
  export: {
    action: 'Bank uchun XLSX',
    title: 'Bank uchun ro‘yxat',
    text: '{{summary}}. Faylda to‘liq karta raqamlari bo‘ladi, so‘rovlar esa sizga band qilinadi.',
    repeated:
      '{{count}} ta so‘rovning karta raqamini avval olgansiz. Pul ikki marta o‘tmasligini tekshiring.',
    flagged: '{{count}} ta so‘rovning kartasi boshqa hisoblarda ham saqlangan.',
    submit: 'Yuklab olish',
    done: 'Ro‘yxat yuklab olindi',
  },
  markPaid: {
    action: 'To‘landi',
    title: 'To‘langan deb belgilash',
    text: '{{summary}}. Faqat pul o‘tkazilgandan keyin belgilang: buni qaytarib bo‘lmaydi.',
    unclaimed:
      '{{count}} ta so‘rovning karta raqami hali olinmagan. Pul o‘tkazilganini tekshiring.',
    referenceHint: 'Ixtiyoriy. Usta uni ilovada ko‘radi.',
    done: 'To‘langan deb belgilandi',
  },
  reject: {
    action: 'Rad etish',
    title: 'So‘rovni rad etish',
    text: '{{amount}} ustaning balansiga qaytadi. Usta sababni ilovada ko‘radi.',
    done: 'So‘rov rad etildi',
  },
  release: {
    action: 'Navbatga qaytarish',
    text: 'Faqat pul o‘tkazilmaganiga ishonchingiz komil bo‘lsa davom eting. Shundan so‘ng so‘rovni istalgan administrator to‘lashi yoki rad etishi mumkin.',
    submit: 'Pul o‘tkazilmagan',
    done: 'To‘lov navbatga qaytarildi',
  },
} as const;
