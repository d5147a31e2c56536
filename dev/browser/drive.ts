import { decodeLine, listStops, straightMeters, type Point } from '@huacal/contract';
import { api } from '../../src/services/core/api';
import { handset } from './standIns/thisPhone';

// About five times a motorbike's pace in town.
const STEP_METERS = 10;
const STEP_MS = 250;

function* stepsAlong([start, ...corners]: Point[]): Generator<Point> {
  let from = start;
  let nextStepAt = STEP_METERS;
  for (const to of corners) {
    from ??= to;
    const length = straightMeters(from, to);
    for (; nextStepAt < length; nextStepAt += STEP_METERS) {
      const share = nextStepAt / length;
      yield {
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
      };
    }
    nextStepAt -= length;
    from = to;
  }
  yield* corners.slice(-1);
}

/** Moves this phone along its delivery's route, up to the next stop. */
export async function driveTheRoute(signal: AbortSignal): Promise<void> {
  const { items } = await api('listOrders', { query: { role: 'driver', state: 'active' } });
  if (!items[0]) {
    throw new Error('Accept an order first: there is no route to drive.');
  }
  const { line } = await api('getOrderRoute', { params: { id: listStops(items)[0]!.order.id } });
  for (const position of stepsAlong(decodeLine(line))) {
    if (signal.aborted) {
      return;
    }
    handset.setState({ position });
    await new Promise(resolve => setTimeout(resolve, STEP_MS));
  }
}
