export const statusRules = {
  title: 'Darajalar',
  text: 'Daraja tasdiqlangan o‘rnatishlar soniga qarab beriladi va har bir yangi bonusni oshiradi.',
  edit: 'Darajalarni tahrirlash',
  editText: 'Saqlangach, barcha ustalarning darajasi qayta hisoblanadi.',
  threshold: '{{count}} ta o‘rnatishdan',
  minConfirmed: '{{level}}: o‘rnatishlar soni',
  bonusPct: '{{level}}: qo‘shimcha bonus, %',
  saved: 'Darajalar saqlandi',
} as const;
