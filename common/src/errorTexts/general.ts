export const generalErrorTexts = {
  network_error: 'Server bilan aloqa yo‘q. Internetni tekshirib, qayta urinib ko‘ring.',
  unknown_error: 'Kutilmagan xatolik yuz berdi. Qayta urinib ko‘ring.',
  malformed_request: 'So‘rovni o‘qib bo‘lmadi. Qayta urinib ko‘ring.',
  validation_failed: 'Kiritilgan ma’lumotlarda xato bor. Tekshirib, qayta yuboring.',
  unauthenticated: 'Seans tugadi. Hisobingizga qaytadan kiring.',
  forbidden: 'Bu amal uchun ruxsatingiz yo‘q.',
  not_found: 'Ma’lumot topilmadi.',
  state_conflict: 'Holat o‘zgargan, bu amalni endi bajarib bo‘lmaydi.',
  client_id_conflict:
    'Bu so‘rov avval boshqa ma’lumotlar bilan qabul qilingan. Tarixni tekshiring.',
  payload_too_large: 'Fayl juda katta. Surat 15 MB dan, jadval 20 MB dan oshmasin.',
  photo_too_large: 'Surat juda katta: 60 megapikseldan oshmasin.',
  invalid_photo: 'Suratni o‘qib bo‘lmadi. JPEG, PNG yoki WebP surat tanlang.',
  rate_limited: 'Urinishlar juda ko‘p. Birozdan so‘ng qayta urinib ko‘ring.',
  internal_error: 'Serverda xatolik yuz berdi. Birozdan so‘ng qayta urinib ko‘ring.',
  service_unavailable: 'Server vaqtincha ishlamayapti. Birozdan so‘ng qayta urinib ko‘ring.',
};
