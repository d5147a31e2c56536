import { useQuery } from '@tanstack/react-query';
import { ownReportsQuery } from '../../services/orders/reports.service';

export const useOwnReports = (orderId: string) => useQuery(ownReportsQuery(orderId));
