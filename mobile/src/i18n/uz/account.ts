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
} as const;
