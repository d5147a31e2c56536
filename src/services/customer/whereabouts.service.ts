import type { Point } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { getPorts } from '../core/ports';

type NoWhereabouts = 'denied' | 'blocked' | 'lost';

async function findPhone(): Promise<{ point?: Point; trouble?: NoWhereabouts }> {
  const { location } = getPorts();
  const answer = await location.ask('foreground');
  if (answer !== 'granted') {
    return { trouble: answer };
  }
  return location.current().then(
    point => ({ point }),
    () => ({ trouble: 'lost' }),
  );
}

export const whereaboutsQuery = queryOptions({
  queryKey: ['whereabouts'],
  queryFn: findPhone,
  // A refetch on reconnecting would put the system's question to the person again.
  staleTime: 'static',
});
