export const programRules = {
  title: 'Dastur qoidalari',
  headline: 'Har bir o‘rnatish uchun bonus',
  introduction:
    'Qurilmani o‘rnating, seriya raqamini skanerlang va suratini yuboring. Tekshiruvdan so‘ng bonus hamyoningizga tushadi.',
  levels: {
    title: 'Darajalar',
    range: '{{min}}–{{max}} ta o‘rnatish',
    openRange: '{{min}} ta va undan ko‘p',
    hint: 'Daraja tasdiqlangan o‘rnatishlar soniga qarab beriladi. Uning foizi har bir yangi o‘rnatish bonusiga qo‘shiladi.',
  },
  sections: {
    submission: {
      title: 'O‘rnatishni yuborish',
      items: [
        'Faqat o‘zingiz o‘rnatgan qurilmani yuboring. Har bir seriya raqami bir marta qabul qilinadi.',
        '{{maxPhotoCount}} tagacha surat qo‘shing: qurilma va ulangan quvurlar to‘liq ko‘rinsin.',
        'O‘rnatish rad etilsa, sababini ko‘rasiz va uni qayta yuborishingiz mumkin.',
      ],
    },
    bonus: {
      title: 'Bonus qanday hisoblanadi',
      items: [
        'Har bir modelning o‘z bonusi bor. Unga daraja va aksiya foizlari qo‘shiladi.',
        'Bir vaqtda bir nechta aksiya bo‘lsa, eng yuqorisi hisoblanadi.',
        'Bonus yuborilgan paytdagi shartlar bo‘yicha belgilanadi va keyin o‘zgarmaydi.',
        'Internetsiz yuborilgan o‘rnatish 7 kun ichida yetib kelsa, yuborilgan kundagi aksiya saqlanadi.',
      ],
    },
    spending: {
      title: 'Pul yechish va sovg‘alar',
      items: [
        'Tasdiqlangan bonusni kartaga yechish yoki sovg‘aga almashtirish mumkin.',
        'Bir martada kamida {{minPayout}} yechiladi.',
        'So‘rov rad etilsa yoki sovg‘a bekor qilinsa, summa balansingizga qaytadi.',
      ],
    },
    service: {
      title: 'Servis buyurtmalari',
      items: [
        'O‘z hududingizdagi buyurtmalardan bir vaqtda ko‘pi bilan 2 tasini olasiz.',
        'Buyurtmani sababini yozib qaytarish mumkin, kuniga ko‘pi bilan 3 marta.',
        'Xizmat haqini mijoz joyida to‘laydi. Kafolat ishlarida u tekshiruvdan so‘ng hamyoningizga tushadi.',
      ],
    },
    violations: {
      title: 'Qoida buzilsa',
      items: [
        'Soxta yoki takroriy surat aniqlansa, bonus qaytarib olinadi va hisob bloklanishi mumkin.',
        'Balans manfiy bo‘lsa, pul yechib ham, sovg‘a olib ham bo‘lmaydi.',
        'Qarorga rozi bo‘lmasangiz, yordam xizmatiga yozing.',
      ],
    },
  },
} as const;
