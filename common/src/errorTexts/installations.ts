export const installationErrorTexts = {
  serial_already_registered: 'Bu seriya raqami allaqachon ro‘yxatdan o‘tgan',
  serial_prefix_already_used: 'Bu prefiks boshqa faol modelga tegishli.',
  already_reviewed: 'Bu o‘rnatish allaqachon ko‘rib chiqilgan.',
  product_unavailable: 'Bu model dasturdan chiqarilgan. Boshqa modelni tanlang.',
  invalid_status_rules:
    'Bronza 0 dan boshlanadi, har bir keyingi daraja chegarasi oldingisidan katta bo‘lsin.',
};
