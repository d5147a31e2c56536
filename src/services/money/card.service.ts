import { queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';

export const cardQuery = queryOptions({
  queryKey: ['card'],
  queryFn: ({ signal }) => api('getCard', { signal }),
});

export const refreshCard = () => queryClient.invalidateQueries(cardQuery);

export async function openCardPage(): Promise<void> {
  const { url } = await api('openCardPage');
  await getPorts().device.openInBrowser(url);
  await refreshCard();
}

export async function removeCard(): Promise<void> {
  await api('removeCard');
  queryClient.setQueryData(cardQuery.queryKey, { card: null, saving: null });
}
