// The map libraries are replaced by bare elements: this checks what they are told, not what they draw.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { MapSurface } from '../../platform/map/MapSurface';

jest.mock('expo-file-system', () => ({ Paths: { bundle: { uri: 'file:///Huacal.app/' } } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  Marker: 'Marker',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));

const center = { lat: 17, lng: -96 };
const getByType = type => screen.UNSAFE_getByType(type);

const checkLibrary = {
  android() {
    expect(getByType('Map').props.mapStyle.sources.town).toMatchObject({
      tiles: ['asset://tiles/{z}/{x}/{y}.png'],
      bounds: [-97, 16, -95, 18],
    });
    expect(getByType('Camera').props.initialViewState).toEqual({ center: [-96, 17], zoom: 15 });
    expect(getByType('Marker').props.lngLat).toEqual([-96, 17]);
    fireEvent(getByType('Map'), 'regionWillChange', { nativeEvent: { userInteraction: false } });
    fireEvent(getByType('Map'), 'regionWillChange', { nativeEvent: { userInteraction: true } });
    fireEvent(getByType('Map'), 'regionDidChange', { nativeEvent: { center: [-96.5, 17.5] } });
  },
  ios() {
    expect(getByType('UrlTile').props).toMatchObject({
      urlTemplate: 'file:///Huacal.app/tiles/{z}/{x}/{y}.png',
      shouldReplaceMapContent: true,
    });
    expect(getByType('Map').props.initialRegion).toMatchObject({
      latitude: 17,
      longitudeDelta: 0.02,
    });
    expect(getByType('Marker').props.coordinate).toEqual({ latitude: 17, longitude: -96 });
    fireEvent(getByType('Map'), 'panDrag');
    fireEvent(getByType('Map'), 'regionChangeComplete', { latitude: 17.5, longitude: -96.5 });
  },
};

test('the map shows the bundled tiles, and reports where a drag leaves it', () => {
  const [onGrab, onRest] = [jest.fn(), jest.fn()];
  render(
    <MapSurface
      viewpoint={{ center, zoom: 16, span: { lat: 0.01, lng: 0.02 } }}
      townBox={{ west: -97, south: 16, east: -95, north: 18 }}
      onGrab={onGrab}
      onRest={onRest}
    >
      {({ Marker }) => (
        <Marker at={center} layer={1}>
          <View />
        </Marker>
      )}
    </MapSurface>,
  );
  checkLibrary[Platform.OS]();
  expect(onGrab).toHaveBeenCalledTimes(1);
  expect(onRest).toHaveBeenCalledWith({ lat: 17.5, lng: -96.5 });
});
