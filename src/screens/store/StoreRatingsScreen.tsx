import type { StoreRating } from '@huacal/contract';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StarRow } from '../../components/store/StarRow';
import {
  AppText,
  Button,
  Card,
  CodeTicket,
  Column,
  EmptyState,
  GlassHeader,
  List,
  QueryView,
  Row,
  Screen,
  useBottomInset,
  usePullToRefresh,
} from '../../components/shared';
import { useOwnStore } from '../../hooks/store/useOwnStore';
import { useStoreRatings } from '../../hooks/store/useStoreRatings';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { size, space } from '../../theme';

function RatingCard({ stars, comment, orderCode, createdAt }: StoreRating) {
  const townTime = useTownTime();
  return (
    <Card style={styles.item}>
      <Row>
        <Column grow gap="xs">
          <StarRow stars={stars} />
          <AppText variant="caption" color="muted">
            {townTime(createdAt, 'full')}
          </AppText>
        </Column>
        <CodeTicket code={orderCode} />
      </Row>
      {comment ? <AppText>{comment}</AppText> : null}
    </Card>
  );
}

export function StoreRatingsScreen() {
  const { t } = useTranslation('catalog');
  const store = useOwnStore();
  const query = useStoreRatings();
  const rating = store.data?.rating;
  const refreshControl = usePullToRefresh(() => Promise.all([store.refetch(), query.refetch()]));
  const paddingBottom = useBottomInset() + space.lg;
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  const average = rating && (
    <Card large style={[styles.item, styles.average]}>
      <AppText variant="display">{rating.average.toFixed(1)}</AppText>
      <Column gap="xs">
        <StarRow stars={rating.average} size={size.icon} />
        <AppText variant="caption" color="muted">
          {t('ratings.count', { count: rating.count })}
        </AppText>
      </Column>
    </Card>
  );

  return (
    <Screen scroll={!query.data?.length} header={<GlassHeader title={t('ratings.title')} />}>
      <QueryView query={query}>
        {ratings =>
          ratings.length === 0 ? (
            <EmptyState icon={Star} title={t('ratings.empty')} message={t('ratings.emptyHint')} />
          ) : (
            <List
              data={ratings}
              tabIndex={0}
              keyExtractor={({ orderId }) => orderId}
              renderItem={({ item }) => <RatingCard {...item} />}
              refreshControl={refreshControl}
              contentContainerStyle={{ paddingBottom }}
              onEndReached={loadMore}
              ListHeaderComponent={average}
              ListFooterComponent={
                query.hasNextPage ? (
                  <Button
                    variant="quiet"
                    compact
                    label={t('ratings.more')}
                    busy={query.isFetchingNextPage}
                    onPress={loadMore}
                    style={styles.item}
                  />
                ) : null
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: space.lg, marginTop: space.md },
  average: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
