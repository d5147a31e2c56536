import { straightMeters, type Point } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';

interface Whereabouts {
  point?: Point;
  trouble?: 'denied' | 'blocked' | 'lost';
}

/** A shorter move is not worth downloading the list of stores again. */
const MIN_MOVE_METERS = 200;

const readPosition = (): Promise<Whereabouts> =>
  getPorts()
    .location.current()
    .then(
      ({ point }) => ({ point }),
      () => ({ trouble: 'lost' }),
    );

async function findPhone(): Promise<Whereabouts> {
  const answer = await getPorts().location.ask('foreground');
  return answer === 'granted' ? readPosition() : { trouble: answer };
}

export const whereaboutsQuery = queryOptions({
  queryKey: ['whereabouts'],
  queryFn: findPhone,
  // A refetch on reconnecting would put the system's question to the person again.
  staleTime: 'static',
});

/** Reads the position again if that needs no permission prompt. A failure keeps the last one. */
export async function refreshPosition(): Promise<void> {
  const { queryKey } = whereaboutsQuery;
  const last = queryClient.getQueryData(queryKey);
  if (!last || !(await getPorts().location.isAllowed('foreground'))) {
    return;
  }
  const next = await readPosition();
  if (!last.point || (next.point && straightMeters(last.point, next.point) >= MIN_MOVE_METERS)) {
    queryClient.setQueryData(queryKey, next);
  }
}
