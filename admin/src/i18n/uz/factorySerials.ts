export const factorySerials = {
  subtitle: 'Ustalar yuborgan seriya raqamlari shu ro‘yxat bilan solishtiriladi',
  serial: 'Seriya raqami',
  noModel: 'Model ko‘rsatilmagan',
  notInstalled: 'O‘rnatilmagan',
  importedAt: 'Yuklangan',
  empty: {
    title: 'Zavod ro‘yxati hali yuklanmagan',
    text: 'Faylni yuklang: shundan so‘ng ro‘yxatda yo‘q seriya raqamlari tekshiruvda belgilanadi.',
  },
  import: {
    title: 'Ro‘yxatni yuklash',
    text: 'XLSX yoki CSV faylni tanlang yoki shu yerga tashlang. «Seriya raqami» ustuni shart, «Model» ixtiyoriy. Ko‘pi bilan 20 MB va 200 000 qator.',
    template: 'Shablon',
    choose: 'Fayl tanlash',
    uploading: 'Yuborilmoqda: {{uploadedPct}}%',
    checking: 'Qatorlar tekshirilmoqda…',
    failed: '{{fileName}} yuklanmadi',
    tooLarge: 'Fayl 20 MB dan katta. Uni bir necha faylga bo‘ling.',
  },
  result: {
    title: 'Yuklash natijasi',
    importedCount: 'Qo‘shildi',
    duplicateCount: 'Takroriy',
    invalidCount: 'Xato qatorlar',
    updated: 'Ro‘yxatda bor {{updatedCount}} ta raqamning modeli fayl bo‘yicha yangilandi.',
    skippedSheets: 'Bu varaqlarda seriya raqami ustuni topilmadi: {{names}}.',
    row: '{{rowNumber}}-qator',
    truncated: 'Dastlabki {{shownCount}} ta xato ko‘rsatilgan.',
    fixRows: 'Xatolarni tuzatib, faylni qayta yuklang: qo‘shilgan raqamlar takrorlanmaydi.',
  },
  rowErrors: {
    missing_serial: 'Seriya raqami yozilmagan.',
    invalid_serial: 'Seriya raqamiga o‘xshamaydi: 8–20 ta lotin harfi va raqam bo‘lishi kerak.',
    rounded_serial:
      'Jadval dasturi raqamni yaxlitlab yuborgan. Ustunni «Matn» formatiga o‘tkazib, raqamni qayta kiriting.',
    serial_above_header: 'Raqam sarlavhadan yuqorida turibdi. Uni sarlavha ostiga ko‘chiring.',
    unknown_model:
      'Katalogda bunday model yo‘q. Nomini katalogdagidek yozing yoki bo‘sh qoldiring.',
    conflicting_model: 'Bu raqam faylda avvalroq boshqa model bilan kelgan.',
  },
} as const;
