import { useInfiniteQuery } from '@tanstack/react-query';
import { storeRatingsQuery } from '../../services/store/store.service';
import { useOwnStoreId } from './useOwnStore';

export const useStoreRatings = () =>
  useInfiniteQuery({
    ...storeRatingsQuery(useOwnStoreId()),
    select: ({ pages }) => pages.flatMap(page => page.items),
    notifyOnChangeProps: 'all',
  });
