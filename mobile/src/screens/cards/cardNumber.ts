import type { TFunction } from 'i18next';
import type { CardBrand, SavedCard } from '../../api/generated/types.gen';

export const CARD_DIGIT_COUNT = 16;

/** Mirrors the server's detection, to label a number while it is typed. */
const BRAND_PREFIXES: [CardBrand, RegExp][] = [
  ['uzcard', /^(8600|5614)/],
  ['humo', /^9860/],
  ['visa', /^4/],
  ['mastercard', /^(5[1-5]|222[1-9]|22[3-9]|2[3-6]|27[01]|2720)/],
];

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function detectCardBrand(digits: string): CardBrand | undefined {
  return BRAND_PREFIXES.find(([, prefix]) => prefix.test(digits))?.[0];
}

export function passesLuhnCheck(digits: string): boolean {
  const terms = [...digits].reverse().map((digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return product > 9 ? product - 9 : product;
  });
  return terms.reduce((sum, term) => sum + term, 0) % 10 === 0;
}

/** `Uzcard •••• 4417` */
export function formatCardTitle({ brand, maskedPan }: SavedCard, t: TFunction): string {
  return `${t(`cardBrand.${brand}`)} ${maskedPan}`;
}
