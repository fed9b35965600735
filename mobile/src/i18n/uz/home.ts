export const home = {
  greeting: 'Assalomu alaykum,',
  recentInstallations: 'So‘nggi o‘rnatishlar',
  showAll: 'Barchasi',
  levelProgress: '{{level}} darajagacha {{count}} ta o‘rnatish',
  topLevel: 'Siz eng yuqori darajadasiz',
  installationCount: '{{count}} ta',
  promoSeries: '{{series}} seriya',
  promoModels: '{{count}} ta model',
  promoEnd: '{{date}}gacha',
  shortcuts: {
    Gifts: 'Sovg‘alar',
    Leaderboard: 'Reyting',
    MonthlyReport: 'Hisobot',
    News: 'Yangiliklar',
  },
  levelUp: {
    sheetTitle: 'Tabriklaymiz!',
    title: 'Siz {{level}} darajaga chiqdingiz',
    text: 'Endi har bir o‘rnatish uchun +{{statusPct}}% bonus olasiz.',
    confirm: 'Davom etish',
  },
} as const;
