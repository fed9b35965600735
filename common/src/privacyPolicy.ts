/** Both clients add this to their i18next resources; the console serves it without sign-in. */
export const privacyPolicy = {
  title: 'Maxfiylik siyosati',
  introduction:
    'Mohir Usta — suv isitgich ishlab chiqaruvchisining ustalar uchun bonus dasturi. Bu yerda qanday ma’lumot yig‘ishimiz, uni nima uchun ishlatishimiz va qanday o‘chirishingiz mumkinligi yozilgan.',
  sections: {
    collection: {
      title: 'Qanday ma’lumot yig‘amiz',
      items: [
        'Ismingiz, telefon raqamingiz va hududingiz.',
        'O‘rnatishlar va servis buyurtmalari: seriya raqami, suratlar, izoh va vaqt.',
        'Joylashuv — ruxsat bersangiz va faqat ilova ochiq bo‘lganda. U o‘rnatish bilan birga saqlanadi. Mijozgacha masofani hisoblash uchun olingan joylashuv saqlanmaydi.',
        'Karta raqami, karta egasining ismi va hamyon tarixi.',
        'Yordam xizmati bilan yozishmalar va ulardagi suratlar.',
        'Bildirishnoma yuborish uchun telefoningiz identifikatori va ilovadagi xatoliklar haqida texnik hisobotlar.',
      ],
    },
    purposes: {
      title: 'Nima uchun ishlatamiz',
      items: [
        'Hisobingizni ochish va kirishni SMS kod bilan tasdiqlash uchun.',
        'O‘rnatishlarni tekshirish, bonus hisoblash va firibgarlikning oldini olish uchun.',
        'Pul o‘tkazish, sovg‘a topshirish, servis buyurtmalarini taklif qilish va savollaringizga javob berish uchun.',
        'Ma’lumotlaringizni sotmaymiz va reklama uchun hech kimga bermaymiz.',
      ],
    },
    recipients: {
      title: 'Kimlar ko‘radi',
      items: [
        'Dastur administratorlari hisobingiz, o‘rnatishlaringiz, hamyoningiz va yozishmalaringizni ko‘radi.',
        'Boshqa ustalar respublika va hudud reytingida ismingiz va tasdiqlangan o‘rnatishlaringiz sonini ko‘radi.',
        'Bank pul o‘tkazish uchun karta ma’lumotlarini, aloqa operatori SMS yetkazish uchun telefon raqamingizni oladi.',
        'Xaritani Mapbox ko‘rsatadi, xatolik hisobotlarini Firebase Crashlytics qabul qiladi. Ular IP manzil va telefon modeli kabi texnik ma’lumotlarni oladi, ismingiz va raqamingizni olmaydi.',
        'Yopiq ilovaga bildirishnomalarni Google yoki Apple yetkazadi.',
      ],
    },
    protection: {
      title: 'Qanday himoya qilamiz',
      items: [
        'Karta raqami shifrlangan holda saqlanadi. Administrator uni faqat pul o‘tkazish uchun ochadi va har bir ochish qayd etiladi.',
        'Suratlaringizni faqat siz va administratorlar ko‘ra oladi. Suratdagi yashirin ma’lumotlar (EXIF) saqlashdan oldin o‘chiriladi.',
      ],
    },
    choices: {
      title: 'Sizning huquqlaringiz',
      items: [
        'Ismingizni profilda o‘zgartirasiz. Telefon raqami yoki hududni yordam xizmati o‘zgartirib beradi.',
        'Kamera, galereya, joylashuv va bildirishnoma ruxsatlarini istalgan vaqtda telefon sozlamalarida bekor qilishingiz mumkin.',
        'Ma’lumotlaringiz haqidagi savol va so‘rovlarni ilovadagi «Yordam» bo‘limiga yozing.',
      ],
    },
    deletion: {
      title: 'Hisobni qanday o‘chirish mumkin',
      items: [
        'Istalgan telefonda Mohir Usta ilovasini oching va raqamingiz bilan kiring.',
        '«Yana» bo‘limida «Hisobni o‘chirish»ni bosing. Hisobingiz faol bo‘lmasa, bu tugma birinchi ekranda turadi.',
        'Pul yechish so‘rovi, sovg‘a yoki servis buyurtmasi jarayonda bo‘lsa, uning tugashini kuting.',
        'O‘chirishni tasdiqlang. Hisob darhol o‘chiriladi va uni tiklab bo‘lmaydi.',
      ],
    },
    erasedData: {
      title: 'Hisob bilan birga o‘chiriladi',
      items: [
        'Ismingiz, telefon raqamingiz va kartalaringiz.',
        'Yozishmalar, bildirishnomalar va reytingdagi o‘rningiz.',
        'Balans nolga tushadi, tekshiruvdagi o‘rnatishlar rad etiladi.',
      ],
    },
    retainedData: {
      title: 'O‘chirilgandan keyin saqlanadi',
      items: [
        'O‘rnatishlar (surat va joylashuvi bilan), bajarilgan buyurtmalar va hamyon tarixi — hisob-kitob uchun, ismingizsiz va muddatsiz.',
        'Tasdiqlangan seriya raqamlari: ularni qayta yuborib bo‘lmaydi.',
        'Telefon raqamingizdan olingan maxsus kod (xesh). Shu raqam bilan qayta ro‘yxatdan o‘tsangiz, administrator avvalgi hisobni ko‘radi.',
      ],
    },
  },
} as const;

export type PolicySectionName = keyof typeof privacyPolicy.sections;

export const POLICY_SECTION_NAMES = Object.keys(privacyPolicy.sections) as PolicySectionName[];
