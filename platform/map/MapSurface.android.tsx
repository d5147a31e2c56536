import type { Point } from '@huacal/contract';
import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as LibreMap,
  Marker as LibreMarker,
  type CameraRef,
  type LngLat,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  CLOSEST_ZOOM,
  tileSet,
  type LineProps,
  type MapSurfaceProps,
  type MarkerProps,
  type Viewpoint,
} from '../../src/ports/map';

export const tileBaseUri = 'file:///android_asset/';

type Bounds = [west: number, south: number, east: number, north: number];

// MapLibre's world is 512 points wide at zoom 0, so its zooms are one less than the tiles'.
const libreZoom = (zoom: number) => zoom - 1;
const lngLatOf = ({ lat, lng }: Point): LngLat => [lng, lat];
const stopOf = ({ center, zoom }: Viewpoint) => ({
  center: lngLatOf(center),
  zoom: libreZoom(zoom),
});

const styleWithin = (bounds: Bounds): StyleSpecification => ({
  version: 8,
  sources: {
    town: {
      type: 'raster',
      tiles: [`asset://${tileSet.path}`],
      tileSize: tileSet.points,
      minzoom: tileSet.minZoom,
      maxzoom: tileSet.maxZoom,
      bounds,
    },
  },
  layers: [
    { id: 'ground', type: 'background', paint: { 'background-color': tileSet.ground } },
    { id: 'town', type: 'raster', source: 'town' },
  ],
});

function Marker({ at, layer, children }: MarkerProps) {
  return (
    <LibreMarker lngLat={lngLatOf(at)} style={{ zIndex: layer }}>
      {children}
    </LibreMarker>
  );
}

function Line({ id, points, color, width, dashes }: LineProps) {
  const shape = useMemo(
    () => ({ type: 'LineString' as const, coordinates: points.map(lngLatOf) }),
    [points],
  );
  return (
    <GeoJSONSource id={id} data={shape}>
      <Layer
        id={id}
        type="line"
        layout={{ 'line-cap': 'round', 'line-join': 'round' }}
        paint={{
          'line-color': color,
          'line-width': width,
          ...(dashes && { 'line-dasharray': [...dashes] }),
        }}
      />
    </GeoJSONSource>
  );
}

export function MapSurface({ viewpoint, townBox, onGrab, onRest, children }: MapSurfaceProps) {
  const camera = useRef<CameraRef>(null);
  const [firstStop] = useState(() => stopOf(viewpoint));
  const [isReady, setReady] = useState(false);
  const { west, south, east, north } = townBox;
  const bounds = useMemo((): Bounds => [west, south, east, north], [west, south, east, north]);
  const mapStyle = useMemo(() => styleWithin(bounds), [bounds]);

  useEffect(() => {
    if (isReady) {
      camera.current?.easeTo(stopOf(viewpoint));
    }
  }, [isReady, viewpoint]);

  return (
    <LibreMap
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      // The default surface view cannot be clipped to round corners or slide with its screen.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      onDidFinishLoadingStyle={() => setReady(true)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGrab()}
      onRegionDidChange={({ nativeEvent: { center } }) =>
        onRest?.({ lng: center[0], lat: center[1] })
      }
    >
      <Camera
        ref={camera}
        initialViewState={firstStop}
        minZoom={libreZoom(tileSet.minZoom)}
        maxZoom={libreZoom(CLOSEST_ZOOM)}
        maxBounds={bounds}
      />
      {children?.({ Marker, Line })}
    </LibreMap>
  );
}
