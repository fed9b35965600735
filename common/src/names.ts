/** `AK` for `Aziz Karimov`. */
export function getInitials(fullName: string): string {
  return fullName
    .split(' ')
    .slice(0, 2)
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** A deleted account has an empty name. */
export function formatInstallerName(fullName: string): string {
  return fullName || 'O‘chirilgan hisob';
}
