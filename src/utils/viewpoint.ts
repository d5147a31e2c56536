import type { Point } from '@huacal/contract';
import { tileSet, type Viewpoint } from '../ports/map';

/** A map's size, and the edges of it that must stay clear of what it shows. */
export interface Frame {
  width: number;
  height: number;
  top: number;
  bottom: number;
  sides: number;
}

type Size = Pick<Frame, 'width' | 'height'>;

const CLOSEST_FIT = 16.5;
const SMALLEST_OPENING = 48;
// A map that shifts at every step of the driver is hard to read, so it waits for a real gain.
const ZOOM_WORTH_A_MOVE = 0.75;
// A fit leaves this much spare, so that a small step outward does not call for another.
const FIT_SLACK = 0.1;

function degreesPerPoint(lat: number, zoom: number): Point {
  const lng = 360 / (tileSet.points * 2 ** zoom);
  return { lng, lat: lng * Math.cos((lat * Math.PI) / 180) };
}

export function viewpointAt(center: Point, zoom: number, { width, height }: Size): Viewpoint {
  const step = degreesPerPoint(center.lat, zoom);
  return { center, zoom, span: { lat: step.lat * height, lng: step.lng * width } };
}

const openingOf = ({ width, height, top, bottom, sides }: Frame) => ({
  width: Math.max(width - 2 * sides, SMALLEST_OPENING),
  height: Math.max(height - top - bottom, SMALLEST_OPENING),
  aboveCenter: (bottom - top) / 2,
});

/** The closest view that shows all the points in the frame's opening. */
export function fitViewpoint(points: readonly Point[], frame: Frame): Viewpoint {
  const lats = points.map(point => point.lat);
  const lngs = points.map(point => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const lat = (south + north) / 2;

  const opening = openingOf(frame);
  const world = degreesPerPoint(lat, 0);
  const scale = Math.min(
    (opening.width * world.lng) / (east - west),
    (opening.height * world.lat) / (north - south),
  );
  const zoom = Math.max(tileSet.minZoom, Math.min(CLOSEST_FIT, Math.log2(scale) - FIT_SLACK));
  const shift = opening.aboveCenter * degreesPerPoint(lat, zoom).lat;
  return viewpointAt({ lat: lat - shift, lng: (west + east) / 2 }, zoom, frame);
}

function showsAll({ center, zoom }: Viewpoint, points: readonly Point[], frame: Frame) {
  const { width, height, aboveCenter } = openingOf(frame);
  const step = degreesPerPoint(center.lat, zoom);
  return points.every(
    ({ lat, lng }) =>
      Math.abs((lng - center.lng) / step.lng) <= width / 2 &&
      Math.abs((lat - center.lat) / step.lat - aboveCenter) <= height / 2,
  );
}

/** Keeps the current view for as long as it shows the points well. */
export function follow(current: Viewpoint, points: readonly Point[], frame: Frame) {
  const best = fitViewpoint(points, frame);
  const stillServes =
    showsAll(current, points, frame) && best.zoom - current.zoom < ZOOM_WORTH_A_MOVE;
  return stillServes ? current : best;
}
