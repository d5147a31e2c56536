import type { TownFacts } from '@huacal/contract';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback } from 'react';
import { tileSet } from '../../../src/ports/map';
import { deskPhones, useReports, type DeskPhone } from './phones';

const PIN_SIZE = 26;

function followPhone(map: L.Map, { name, title, send }: DeskPhone, index: number) {
  const icon = L.divIcon({
    html: title.charAt(0),
    className: `pin ${name}`,
    iconSize: [PIN_SIZE, PIN_SIZE],
    // Side by side, so that phones in one spot can each be dragged.
    iconAnchor: [(1.5 - index) * PIN_SIZE, PIN_SIZE / 2],
  });
  const pin = L.marker(map.getCenter(), { icon, title, draggable: true, autoPan: true });
  pin.on('dragend', () => {
    const { lat, lng } = pin.getLatLng();
    send({ kind: 'set', controls: { position: { lat, lng } } });
  });

  function place() {
    const position = useReports.getState()[name]?.handset.position;
    return position ? pin.setLatLng(position).addTo(map) : pin.remove();
  }
  place();
  return useReports.subscribe((now, before) => now[name] !== before[name] && place());
}

export function Whereabouts({ town }: { town: TownFacts }) {
  const drawMap = useCallback(
    (element: HTMLDivElement) => {
      const { south, west, north, east } = town.box;
      const { minZoom, maxZoom, path } = tileSet;
      const bounds = L.latLngBounds([south, west], [north, east]);
      const map = L.map(element, { center: town.center, zoom: 14, minZoom, maxZoom });
      L.tileLayer(`/api/dev/${path}`, {
        bounds,
        attribution: '© OpenStreetMap',
      }).addTo(map);
      map.attributionControl.setPrefix(false);
      const stops = deskPhones.map((phone, index) => followPhone(map, phone, index));
      return () => {
        stops.forEach(stop => stop());
        map.remove();
      };
    },
    [town],
  );

  return (
    <section aria-label="Where the phones are">
      <h2>Where the phones are</h2>
      <div className="whereabouts" ref={drawMap} />
      <p>Drag a pin to move its phone.</p>
    </section>
  );
}
