export const photos = {
  add: 'Qo‘shish',
  addTitle: 'Surat qo‘shish',
  camera: 'Suratga olish',
  gallery: 'Galereyadan tanlash',
  open: '{{number}}-suratni ochish',
  remove: '{{number}}-suratni olib tashlash',
  previous: 'Oldingi surat',
  next: 'Keyingi surat',
  cameraDenied: 'Suratga olish uchun sozlamalarda kameraga ruxsat bering yoki galereyadan tanlang.',
  galleryDenied: 'Surat tanlash uchun sozlamalarda galereyaga ruxsat bering yoki suratga oling.',
  saveFailed: 'Suratni saqlab bo‘lmadi. Telefon xotirasida joy borligini tekshiring.',
} as const;
