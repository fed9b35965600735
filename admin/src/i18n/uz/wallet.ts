export const wallet = {
  title: 'Hamyon',
  totals: {
    available: 'Mavjud, so‘m',
    confirmed: 'Tasdiqlangan, so‘m',
    pending: 'Kutilmoqda, so‘m',
    paid: 'To‘langan, so‘m',
  },
  history: 'Hamyon tarixi',
  operation: 'Amal',
  time: 'Vaqt',
  amount: 'Summa, so‘m',
  empty: {
    title: 'Hali amallar yo‘q',
    text: 'Bonuslar, to‘lovlar, sovg‘alar va tuzatishlar shu yerda ko‘rinadi.',
  },
  adjust: {
    action: 'Balansni tuzatish',
    text: 'Tuzatish tarixda qoladi. Usta summani va sababni ilovada ko‘radi.',
    direction: 'Tuzatish turi',
    directions: { credit: 'Balansga qo‘shish', debit: 'Balansdan ayirish' },
    currentBalance: 'Hozirgi balans',
    newBalance: 'Tuzatishdan keyin',
    negative: 'Balans manfiy bo‘ladi: usta pul yecha olmaydi va sovg‘a ololmaydi.',
    done: 'Balans tuzatildi',
  },
} as const;
