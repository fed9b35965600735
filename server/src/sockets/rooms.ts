export const ADMIN_ROOM = 'admins';

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Holds the region's active installers. */
export function getRegionRoom(regionId: string): string {
  return `region:${regionId}`;
}
