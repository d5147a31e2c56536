import { divIcon, marker, polyline, type Map as LeafletMap } from 'leaflet';
import { createContext, use, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { LineProps, MarkerProps } from '../../../src/ports/map';

export const MapContext = createContext<LeafletMap | null>(null);

export function Marker({ at, layer, children }: MarkerProps) {
  const map = use(MapContext);
  const [holder] = useState(() => document.createElement('div'));
  const [pin] = useState(() =>
    marker(at, {
      icon: divIcon({ html: holder, iconSize: [0, 0], className: 'map-marker' }),
      zIndexOffset: layer * 1000,
      interactive: false,
      keyboard: false,
    }),
  );
  useEffect(() => {
    map?.addLayer(pin);
    return () => {
      pin.remove();
    };
  }, [map, pin]);
  useEffect(() => {
    pin.setLatLng(at);
  }, [pin, at]);
  return createPortal(children, holder);
}

export function Line({ id, points, color, width, dashes }: LineProps) {
  const map = use(MapContext);
  useEffect(() => {
    const dashArray = dashes?.map(length => length * width);
    const line = polyline([...points], { color, weight: width, dashArray, interactive: false });
    map?.addLayer(line);
    line.getElement()?.setAttribute('data-testid', `map-line-${id}`);
    return () => {
      line.remove();
    };
  }, [map, id, points, color, width, dashes]);
  return null;
}
