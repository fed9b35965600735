export const more = {
  title: 'Yana',
  profile: {
    title: 'Profil',
    saved: 'Ism saqlandi',
    memberSince: 'Ro‘yxatdan o‘tgan',
    readOnlyHint: 'Telefon raqami yoki hududni o‘zgartirish uchun yordam xizmatiga yozing.',
  },
} as const;
