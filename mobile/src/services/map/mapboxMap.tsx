import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LocationMap, LocationMapProps } from './LocationMap';

const STREET_ZOOM_LEVEL = 15;

function MapboxMap({
  coordinates: { lat, lng },
  marker,
  onLoadError,
}: LocationMapProps): ReactNode {
  const position = [lng, lat];

  // On Android this call creates a map view on the UI thread, which would delay every launch.
  useEffect(() => {
    setTelemetryEnabled(false);
  }, []);
  return (
    // Dragging scrolls the screen around the map; pinching zooms.
    <MapView
      style={StyleSheet.absoluteFill}
      // Android's SurfaceView ignores the card's rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onMapLoadingError={onLoadError}
    >
      <Camera centerCoordinate={position} zoomLevel={STREET_ZOOM_LEVEL} animationMode="none" />
      <MarkerView allowOverlap coordinate={position} anchor={{ x: 0.5, y: 1 }}>
        {marker}
      </MarkerView>
    </MapView>
  );
}

export function configureMapboxMap(accessToken: string): LocationMap {
  void setAccessToken(accessToken);
  return MapboxMap;
}
