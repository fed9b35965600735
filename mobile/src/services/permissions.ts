import type { PermissionResponse } from 'expo';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionGate {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export function convertPermission({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
