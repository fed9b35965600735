/** `8600 1234 5678 9012`, also for the first digits of a number. */
export function formatCardNumber(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
}
