import type { Point } from '@huacal/contract';
import { Paths } from 'expo-file-system';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker as MapKitMarker, Polyline, UrlTile } from 'react-native-maps';
import {
  CLOSEST_ZOOM,
  tileSet,
  type LineProps,
  type MapSurfaceProps,
  type MarkerProps,
  type Viewpoint,
} from '../../src/ports/map';

export const tileBaseUri = Paths.bundle.uri;

// MapKit limits zoom by the camera's height, which is about 1.9 times the ground that it shows.
const CAMERA_METERS_PER_DEGREE = 1.9 * 111_195;

const coordinateOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

const regionOf = ({ center, span }: Viewpoint) => ({
  ...coordinateOf(center),
  latitudeDelta: span.lat,
  longitudeDelta: span.lng,
});

function Marker({ at, layer, children }: MarkerProps) {
  return (
    <MapKitMarker coordinate={coordinateOf(at)} zIndex={layer}>
      {children}
    </MapKitMarker>
  );
}

function Line({ points, color, width, dashes }: LineProps) {
  const coordinates = useMemo(() => points.map(coordinateOf), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={dashes?.map(length => length * width)}
    />
  );
}

export function MapSurface({ viewpoint, onGrab, onRest, children }: MapSurfaceProps) {
  const map = useRef<MapView>(null);
  const [first] = useState(viewpoint);
  const [isReady, setReady] = useState(false);
  const heightAt = (zoom: number) =>
    first.span.lat * CAMERA_METERS_PER_DEGREE * 2 ** (first.zoom - zoom);

  useEffect(() => {
    if (isReady && viewpoint !== first) {
      map.current?.animateToRegion(regionOf(viewpoint));
    }
  }, [isReady, viewpoint, first]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(first)}
      cameraZoomRange={{
        minCenterCoordinateDistance: heightAt(CLOSEST_ZOOM),
        maxCenterCoordinateDistance: heightAt(tileSet.minZoom),
      }}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setReady(true)}
      onPanDrag={onGrab}
      onDoublePress={onGrab}
      onRegionChangeComplete={region => onRest?.({ lat: region.latitude, lng: region.longitude })}
    >
      <UrlTile
        urlTemplate={tileBaseUri + tileSet.path}
        tileSize={tileSet.pixels}
        maximumNativeZ={tileSet.maxZoom}
        shouldReplaceMapContent
      />
      {children?.({ Marker, Line })}
    </MapView>
  );
}
