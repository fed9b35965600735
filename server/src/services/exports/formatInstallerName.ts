/** A deleted account has an empty name. */
export function formatInstallerName(fullName: string): string {
  return fullName || 'O‘chirilgan hisob';
}
