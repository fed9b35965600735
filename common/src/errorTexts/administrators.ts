export const administratorErrorTexts = {
  invalid_credentials: 'Telefon raqami yoki parol noto‘g‘ri.',
};
