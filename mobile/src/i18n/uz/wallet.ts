export const wallet = {
  title: 'Hamyon',
  available: 'Mavjud balans',
  confirmed: 'Tasdiqlangan',
  pending: 'Kutilmoqda',
  paid: 'To‘langan',
  remaining: 'Balansda qoladi',
  negative:
    'Balansingiz manfiy. Yangi bonuslar uni qoplagach, yana pul yechishingiz va sovg‘a olishingiz mumkin.',
  openWallet: 'Hamyonga o‘tish',
  refunded: 'Pul balansga qaytdi',
  empty: {
    title: 'Hali amallar yo‘q',
    text: 'Bonuslar, to‘lovlar va sovg‘alar shu yerda ko‘rinadi.',
  },
  unconfirmed: {
    title: 'So‘rovga javob kelmadi',
    text: '{{amount}}lik so‘rovingiz yetib borgan bo‘lishi mumkin. Uni qayta yuboring: pul ikki marta yechilmaydi.',
  },
  adjustment: {
    title: 'Balans tuzatishi',
    reason: 'Sabab',
    time: 'Vaqt',
    openInstallation: 'O‘rnatishni ko‘rish',
    credited: 'Balansga qo‘shildi',
    debited: 'Balansdan ayirildi',
    kinds: {
      manual: 'Administrator tuzatishi',
      reversal: 'Bonus qaytarib olindi',
      service_fee: 'Xizmat haqi',
      account_deletion: 'Hisob o‘chirildi',
    },
  },
} as const;
