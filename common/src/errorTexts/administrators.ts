export const administratorErrorTexts = {
  invalid_credentials: 'Telefon raqami yoki parol noto‘g‘ri.',
  last_administrator: 'Oxirgi faol administratorni bloklab bo‘lmaydi. Avval boshqasini qo‘shing.',
  incorrect_password: 'Joriy parol noto‘g‘ri.',
  own_password_reset: 'O‘z parolingizni «Parolni o‘zgartirish» orqali yangilang.',
  export_too_large:
    'Bitta faylga ko‘pi bilan 20 000 ta o‘rnatish yoki 55 000 ta usta sig‘adi. Filtrlar bilan ro‘yxatni qisqartiring.',
};
