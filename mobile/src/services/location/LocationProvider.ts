import type { PermissionGate } from '../permissions';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider extends PermissionGate {
  /** Needs the permission. Null if the phone has no fix; indoors it can take minutes to settle. */
  getCoordinates(): Promise<Coordinates | null>;
}
