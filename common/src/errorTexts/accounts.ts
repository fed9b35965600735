export const accountErrorTexts = {
  account_not_active: 'Hisob faol emas.',
  phone_already_registered: 'Bu telefon raqami boshqa hisobga tegishli.',
  deletion_blocked:
    'Pul yechish, sovg‘a yoki servis buyurtmasi tugamaguncha hisobni o‘chirib bo‘lmaydi.',
  invalid_code: 'Kod noto‘g‘ri. SMSni tekshirib, qayta kiriting.',
  code_expired: 'Kod eskirgan. Yangi kod so‘rang.',
  registration_required: 'Bu raqam hali ro‘yxatdan o‘tmagan.',
  unknown_region: 'Hududni ro‘yxatdan tanlang.',
  code_attempts_exceeded: 'Kod 5 marta noto‘g‘ri kiritildi. Yangi kod so‘rang.',
  resend_too_soon: 'Kod hozirgina yuborilgan. Yangisini bir daqiqadan so‘ng so‘rang.',
  sms_unavailable: 'SMS yuborib bo‘lmadi. Birozdan so‘ng qayta urinib ko‘ring.',
};
