export const serviceRequestErrorTexts = {
  already_taken: 'Bu buyurtma allaqachon olingan',
  request_terms_frozen:
    'Buyurtmani usta qabul qilgan: xizmat haqi, to‘lovchi va hududni o‘zgartirib bo‘lmaydi.',
  taken_limit_reached:
    'Bir vaqtda ko‘pi bilan 2 ta buyurtma olish mumkin. Avval bittasini yakunlang.',
  release_limit_reached:
    'Bir kunda ko‘pi bilan 3 marta buyurtma qaytarish mumkin. Yordam xizmatiga yozing.',
  coordinates_swapped:
    'Kenglik va uzunlik o‘rni almashgan ko‘rinadi. Avval kenglikni yozing: 41.2995, 69.2401',
  coordinates_outside_country:
    'Bu nuqta O‘zbekistondan tashqarida. Raqamlar to‘liq ko‘chirilganini tekshiring.',
};
