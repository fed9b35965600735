import { privacyPolicy } from '@mohir-usta/common/privacyPolicy';

export const support = {
  privacyPolicy,
  policyContents: 'Mundarija',
  subtitle: 'Eng uzoq kutgan usta birinchi turadi',
  reconnecting: 'Qayta ulanmoqda…',
  inbox: {
    label: 'Yozishmalar',
    title: { unanswered: 'Javob kutmoqda', answered: 'Javob berilgan' },
    empty: { unanswered: 'Javobsiz xabar yo‘q', answered: 'Hali javob yozilmagan' },
    unansweredCount: '{{count}} ta javobsiz xabar',
  },
  noSelection: {
    title: 'Yozishmani tanlang',
    text: 'Ustaga birinchi bo‘lib yozish uchun uning sahifasidan yozishmani oching.',
  },
  thread: {
    label: 'Xabarlar',
    loadOlder: 'Oldingi xabarlar',
    emptyTitle: 'Hali xabar yo‘q',
    emptyText: 'Xabaringiz ustaning ilovasida ko‘rinadi.',
    deletedTitle: 'Hisob o‘chirilgan',
    deletedText: 'Yozishma hisob bilan birga o‘chirilgan.',
  },
  image: 'Surat',
  openImage: 'Suratni ochish',
  reply: {
    label: 'Javob',
    placeholder: 'Javob yozing',
    hint: 'Enter — yuborish, Shift + Enter — yangi qator',
    attachImage: 'Surat biriktirish',
    send: 'Yuborish',
    tooLong: 'Xabar {{maxLength}} belgidan oshmasin.',
  },
  installer: { label: 'Usta haqida', balance: 'Balans', open: 'Usta sahifasini ochish' },
  openThread: 'Yozishmani ochish',
} as const;
