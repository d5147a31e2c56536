import { queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';

export const ownReportsQuery = (orderId: string) =>
  queryOptions({
    queryKey: ['reports', orderId],
    queryFn: ({ signal }) => api('listOwnReports', { params: { id: orderId }, signal }),
    staleTime: 0,
  });
