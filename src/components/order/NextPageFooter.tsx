import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../services/core/ApiError';
import { Banner, SkeletonList } from '../shared';

export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching) {
    void query.fetchNextPage();
  }
}

/** The end of a paged list, while its next page loads or after a request failed. */
export function NextPageFooter({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <SkeletonList rows={1} />;
  }
  const retry = () => (query.isFetchNextPageError ? loadNextPage(query) : query.refetch());
  return (
    query.isError && (
      <Banner
        message={messageOf(query.error)}
        action={{ label: t('retry'), busy: query.isFetching, onPress: retry }}
      />
    )
  );
}
