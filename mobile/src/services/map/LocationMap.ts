import type { ComponentType, ReactElement } from 'react';
import type { Coordinates } from '../location/LocationProvider';

export interface LocationMapProps {
  coordinates: Coordinates;
  /** Its bottom centre points at `coordinates`. */
  marker: ReactElement;
  onLoadError(): void;
}

/** Fills its parent with a map of one point. */
export type LocationMap = ComponentType<LocationMapProps>;
