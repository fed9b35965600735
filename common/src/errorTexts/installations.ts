export const installationErrorTexts = {
  serial_already_registered: 'Bu seriya raqami allaqachon ro‘yxatdan o‘tgan',
  serial_prefix_already_used: 'Bu prefiks boshqa faol modelga tegishli.',
  already_reviewed: 'Bu o‘rnatish allaqachon ko‘rib chiqilgan.',
  product_unavailable: 'Bu model dasturdan chiqarilgan. Boshqa modelni tanlang.',
  invalid_status_rules:
    'Bronza 0 dan boshlanadi, har bir keyingi daraja chegarasi oldingisidan katta bo‘lsin.',
  import_too_many_rows: 'Faylda 200 000 tadan ortiq qator bor. Uni bir necha faylga bo‘ling.',
  import_workbook_too_large:
    'Jadval juda katta: ochilganda varag‘i 400 MB dan yoki matni 64 MB dan oshadi. Ortiqcha ustun va varaqlarni o‘chiring yoki CSV qilib saqlang.',
  import_unreadable_file:
    'Faylni o‘qib bo‘lmadi. Uni parolsiz XLSX yoki CSV (UTF-8) qilib qayta saqlang.',
  import_no_serials:
    'Faylda seriya raqamlari topilmadi. «Seriya raqami» ustuni to‘ldirilgan XLSX yoki CSV (UTF-8) fayl tanlang.',
  import_ambiguous_columns:
    'Seriya raqamiga o‘xshash ustun bir nechta. Faqat keraklisiga «Seriya raqami» deb sarlavha qo‘ying.',
};
