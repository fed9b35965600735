export const notifications = {
  title: 'Bildirishnomalar',
  titleWithCount: 'Bildirishnomalar: {{unreadCount}} ta yangi',
  unread: 'Yangi',
  empty: {
    title: 'Hali bildirishnomalar yo‘q',
    text: 'Tekshiruv natijalari, to‘lovlar va yangi buyurtmalar shu yerda ko‘rinadi.',
  },
  denied: { title: 'Ilova yopiq paytda xabar kelmaydi', text: 'Sozlamalarda ruxsat bering' },
} as const;
