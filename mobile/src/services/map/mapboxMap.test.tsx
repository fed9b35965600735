import { setTelemetryEnabled } from '@rnmapbox/maps';
import { renderAsync, screen } from '@testing-library/react-native';
import { configureMapboxMap } from './mapboxMap';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
  setAccessToken: async () => {},
  setTelemetryEnabled: jest.fn(),
}));

const onLoadError = jest.fn();

beforeEach(async () => {
  const MapboxMap = configureMapboxMap('pk.token');
  await renderAsync(
    <MapboxMap coordinates={{ lat: 41.2995, lng: 69.2401 }} onLoadError={onLoadError} />,
  );
});

it('passes longitude first to the camera and the marker', () => {
  expect(screen.root.findByType('Camera').props.centerCoordinate).toEqual([69.2401, 41.2995]);
  expect(screen.root.findByType('MarkerView').props.coordinate).toEqual([69.2401, 41.2995]);
});

it('reports a loading error', () => {
  screen.root.props.onMapLoadingError();

  expect(onLoadError).toHaveBeenCalled();
});

it('disables telemetry', () => {
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});
