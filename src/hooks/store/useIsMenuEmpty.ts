import { useQuery } from '@tanstack/react-query';
import { ownMenuQuery } from '../../services/store/menu.service';
import { useOwnStoreId } from './useOwnStore';

/** Whether the server has no product of the user's store, which is then not listed. */
export function useIsMenuEmpty(): boolean {
  const { data: isEmpty = false } = useQuery({
    ...ownMenuQuery(useOwnStoreId()),
    // The session keeps the menu up to date.
    refetchOnMount: false,
    select: menu => menu.sections.every(section => section.products.length === 0),
  });
  return isEmpty;
}
