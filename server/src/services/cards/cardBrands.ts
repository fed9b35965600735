import type { CardBrand } from '../../models/Card.js';

export const CARD_BRAND_NAMES: Record<CardBrand, string> = {
  uzcard: 'Uzcard',
  humo: 'Humo',
  visa: 'Visa',
  mastercard: 'Mastercard',
  other: 'Karta',
};

export function detectCardBrand(pan: string): CardBrand {
  if (/^(8600|5614)/.test(pan)) return 'uzcard';
  if (pan.startsWith('9860')) return 'humo';
  if (pan.startsWith('4')) return 'visa';
  if (/^(5[1-5]|222[1-9]|22[3-9]|2[3-6]|27[01]|2720)/.test(pan)) return 'mastercard';
  return 'other';
}
