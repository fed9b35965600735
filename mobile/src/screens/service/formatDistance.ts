/** `2,4 km`, or a dash without a position. */
export function formatDistance(distanceKm: number | null): string {
  return distanceKm === null ? '—' : `${distanceKm.toFixed(1).replace('.', ',')}\u00A0km`;
}
