import { latLngBounds, map as createMap, tileLayer, type Map as LeafletMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { CLOSEST_ZOOM, tileSet, type MapSurfaceProps } from '../../../src/ports/map';
import { getPorts } from '../../../src/services/core/ports';
import './map.css';
import { Line, MapContext, Marker } from './parts';

/** Leaflet over the dev server's tiles, in place of a phone's map over its bundled ones. */
export function MapSurface({ viewpoint, townBox, onGrab, onRest, children }: MapSurfaceProps) {
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const grab = useEffectEvent(onGrab);
  const rest = useEffectEvent((moved: LeafletMap) => {
    const { lat, lng } = moved.getCenter();
    onRest?.({ lat, lng });
  });
  const open = useEffectEvent((element: HTMLElement) => {
    const bounds = latLngBounds([townBox.south, townBox.west], [townBox.north, townBox.east]);
    const tiles = tileLayer(getPorts().tileBaseUri + tileSet.path, {
      bounds,
      maxNativeZoom: tileSet.maxZoom,
    });
    return createMap(element, {
      center: viewpoint.center,
      zoom: viewpoint.zoom,
      layers: [tiles],
      minZoom: tileSet.minZoom,
      maxZoom: CLOSEST_ZOOM,
      zoomSnap: 0,
      // Leaflet ignores a new view while it animates a zoom, and throws if it is removed then.
      zoomAnimation: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
    });
  });

  useEffect(() => {
    const element = holder.current!;
    const opened = open(element);
    opened.on('dragstart dblclick keydown', () => grab());
    opened.on('moveend', () => rest(opened));
    const resizes = new ResizeObserver(() => element.clientHeight > 0 && opened.invalidateSize());
    resizes.observe(element);
    setMap(opened);
    return () => {
      resizes.disconnect();
      opened.remove();
    };
  }, []);

  useEffect(() => {
    map?.setView(viewpoint.center, viewpoint.zoom);
  }, [map, viewpoint]);

  return (
    <>
      <div ref={holder} className="map-surface" data-testid="map" onWheelCapture={onGrab} />
      <MapContext value={map}>{children?.({ Marker, Line })}</MapContext>
    </>
  );
}
