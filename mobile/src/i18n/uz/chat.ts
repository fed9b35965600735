export const chat = {
  title: 'Yordam xizmati',
  reconnecting: 'Qayta ulanmoqda…',
  unreadCount: '{{count}} ta yangi javob',
  empty: {
    title: 'Savolingiz bormi?',
    text: 'Yozing yoki surat yuboring. Javob kelganda sizga xabar beramiz.',
  },
  loadOlder: 'Oldingi xabarlar',
  openPhoto: 'Suratni ochish',
  composer: {
    label: 'Xabar',
    placeholder: 'Xabar yozing',
    serialPrefix: '{{serial}} o‘rnatishi haqida: ',
    send: 'Yuborish',
    photoAttached: 'Surat biriktirildi',
    removePhoto: 'Suratni olib tashlash',
    tooLong: 'Xabar {{maxLength}} belgidan oshmasin.',
  },
  delivery: {
    waiting: 'Tarmoq kutilmoqda',
    sending: 'Yuborilmoqda',
    sent: 'Yuborildi',
    failed: 'Yuborilmadi',
  },
  resend: 'Qayta yuborish',
  discard: 'O‘chirish',
} as const;
