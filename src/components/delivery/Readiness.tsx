import type { Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/shared/useNow';
import { AppText } from '../shared';

export function Readiness({ status, promisedAt }: Pick<Order, 'status' | 'promisedAt'>) {
  const { t } = useTranslation('driver');
  const now = useNow(10_000);
  const minutes = promisedAt ? Math.round((Date.parse(promisedAt) - now) / 60_000) : 0;
  const wait = minutes > 0 ? t('readyIn', { minutes }) : t('readySoon');
  return (
    <AppText variant="caption" color={status === 'ready' ? 'green' : 'muted'}>
      {status === 'ready' ? t('readyNow') : wait}
    </AppText>
  );
}
