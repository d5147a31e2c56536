import { useQuery } from '@tanstack/react-query';
import { storeLinkQuery } from '../../services/customer/stores.service';

export const useStoreLink = (slug: string) => useQuery(storeLinkQuery(slug));
