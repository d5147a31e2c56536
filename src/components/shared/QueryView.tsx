import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../state/link';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; refetch: () => unknown } & Pick<
    UseQueryResult,
    'error' | 'isFetching'
  >;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Turns a query into its skeleton, error, offline state or content. Old data beats an error. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }
  const retry = { label: t('retry'), busy: query.isFetching, onPress: () => query.refetch() };
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="amber"
        title={t('offline.title')}
        message={t('offline.message')}
        action={retry}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="red"
        title={t('failed.title')}
        message={query.error.message}
        action={retry}
      />
    );
  }
  return skeleton;
}
