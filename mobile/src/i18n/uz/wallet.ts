export const wallet = {
  title: 'Hamyon',
  available: 'Mavjud balans',
  confirmed: 'Tasdiqlangan',
  pending: 'Kutilmoqda',
  paid: 'To‘langan',
  empty: {
    title: 'Hali amallar yo‘q',
    text: 'Bonuslar, to‘lovlar va sovg‘alar shu yerda ko‘rinadi.',
  },
} as const;
