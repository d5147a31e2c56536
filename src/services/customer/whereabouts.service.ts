import type { Point } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { phone } from '../core/phone';

type NoWhereabouts = 'denied' | 'blocked' | 'lost';

async function findPhone(): Promise<{ point?: Point; trouble?: NoWhereabouts }> {
  const { location } = phone();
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
