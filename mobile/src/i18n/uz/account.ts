export const account = {
  consent:
    'Davom etib, <rules>dastur qoidalari</rules> va <policy>maxfiylik siyosati</policy>ga rozilik bildirasiz.',
  pending: {
    title: 'Faollashtirish kutilmoqda',
    text: 'Arizangiz qabul qilindi. Odatda hisob bir ish kuni ichida faollashtiriladi.',
  },
  rejected: {
    title: 'Arizangiz rad etildi',
    text: 'Xatolik bo‘lgan deb hisoblasangiz, yordam xizmatiga yozing.',
  },
  blocked: {
    title: 'Hisobingiz bloklangan',
    text: 'Hozircha o‘rnatish yubora olmaysiz va pul yecha olmaysiz. Savollar bo‘lsa, yordam xizmatiga yozing.',
  },
  reason: 'Sabab',
  steps: {
    registered: 'Ariza yuborildi',
    review: 'Administrator tekshirmoqda',
    ready: 'Skanerlab, bonus olasiz',
  },
  checkState: 'Holatni tekshirish',
  support: 'Yordam',
  signOut: {
    action: 'Chiqish',
    title: 'Hisobdan chiqasizmi?',
    text: 'Qayta kirish uchun SMS kod kerak bo‘ladi.',
    confirm: 'Hisobdan chiqish',
    unsentWarning:
      '{{count}} ta o‘rnatish hali yuborilmagan. Ular shu telefonda saqlanadi va qayta kirganingizdan keyingina yuboriladi.',
  },
  deletion: {
    action: 'Hisobni o‘chirish',
    warning: 'Hisob darhol o‘chiriladi va uni tiklab bo‘lmaydi.',
    blockedTitle: 'Hozir o‘chirib bo‘lmaydi',
    blockers: {
      payout: 'Pul yechish so‘rovingiz ko‘rib chiqilishini kuting.',
      gift_order: 'Sovg‘angiz topshirilishini kuting.',
      service_request:
        'Servis buyurtmasini yakunlang yoki qaytaring. Kafolat ishi bo‘lsa, xizmat haqi ko‘rib chiqilishini kuting.',
    },
    losses: 'Bekor bo‘ladi',
    balance: 'Mavjud balans',
    pendingBonus: 'Kutilayotgan bonus',
    unsentCount: 'Yuborilmagan o‘rnatishlar',
    question: 'Hisobni o‘chirasizmi?',
    balanceWarning: 'Balansingizdagi {{amount}} bekor bo‘ladi va qaytarilmaydi.',
    confirm: 'Butunlay o‘chirish',
    done: 'Hisobingiz o‘chirildi',
  },
} as const;
