import { formatUzs } from '../amounts';
import { MAX_SAVED_CARD_COUNT, MIN_PAYOUT_UZS } from '../limits';

export const spendingErrorTexts = {
  card_already_saved: 'Bu karta allaqachon saqlangan.',
  payout_already_decided: 'Bu so‘rov allaqachon to‘langan yoki rad etilgan.',
  payout_claimed: 'Bu to‘lovni boshqa administrator band qilgan. Pulni qayta o‘tkazmang.',
  payout_claim_not_released:
    'Bu to‘lov band qilingan, pul o‘tkazilgan bo‘lishi mumkin. Avval uni navbatga qaytaring.',
  gift_cost_changed: 'Sovg‘a narxi o‘zgardi. Yangi narxni ko‘rib, qayta tasdiqlang.',
  gift_stock_changed: 'Tahrirlash paytida qoldiq o‘zgardi. Yangi qoldiqni ko‘rib, qayta saqlang.',
  gift_order_already_decided: 'Bu buyurtma allaqachon topshirilgan yoki bekor qilingan.',
  insufficient_balance: 'Balansda mablag‘ yetarli emas.',
  card_limit_reached: `Ko‘pi bilan ${MAX_SAVED_CARD_COUNT} ta karta saqlanadi. Yangisini qo‘shish uchun bittasini o‘chiring.`,
  payout_below_minimum: `Kamida ${formatUzs(MIN_PAYOUT_UZS)} yechish mumkin.`,
  installer_blocked: 'Usta bloklangan, unga pul yoki sovg‘a berib bo‘lmaydi.',
  negative_balance: 'Ustaning balansi manfiy, unga pul yoki sovg‘a berib bo‘lmaydi.',
  reference_contains_card_number: 'Bu yerga karta raqamini emas, bank hujjati raqamini yozing.',
  gift_unavailable: 'Bu sovg‘a endi mavjud emas.',
  gift_out_of_stock: 'Bu sovg‘a tugagan.',
};
