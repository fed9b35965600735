import { formatNumber } from '@mohir-usta/common/amounts';

export interface PayoutValues {
  amountText: string;
  /** The installer's own choice; null selects the newest card. */
  cardId: string | null;
}

/** Groups plain digits. Other text stays for validation, so `500,50` never becomes 50 050. */
export function formatAmountInput(text: string): string {
  const compactText = text.replace(/\s/g, '');
  return /^[1-9]\d*$/.test(compactText) ? formatNumber(Number(compactText)) : text;
}
