import { useMutation, useQuery } from '@tanstack/react-query';
import {
  cardQuery,
  openCardPage,
  refreshCard,
  removeCard,
} from '../../services/money/card.service';
import { useRefreshOn } from '../shared/useRefreshOn';
import { useTown } from '../shared/useTown';

// A bank can take a moment more after the customer has come back.
const WAITING_POLL_MS = 5_000;

export function useSavedCard() {
  useRefreshOn('card:changed', refreshCard);
  return useQuery({
    ...cardQuery,
    enabled: useTown().takesCards,
    refetchInterval: query => query.state.data?.saving === 'waiting' && WAITING_POLL_MS,
  });
}

export const useOpenCardPage = () => useMutation({ mutationFn: openCardPage });

export const useRemoveCard = () => useMutation({ mutationFn: removeCard });
