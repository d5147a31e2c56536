import { formatProductPrice, type OrderItem } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import type { ReplacementDraft } from '../../../hooks/store/useAmendmentForm';
import { useReplacementSearch } from '../../../hooks/store/useReplacementSearch';
import { AppText, Column, DeferredContent, ListRow, QueryView, SearchBox } from '../../shared';

interface ReplacementSearchProps {
  storeId: string;
  item: OrderItem;
  onChoose: (draft: ReplacementDraft) => void;
}

export function ReplacementSearch({ storeId, item, onChoose }: ReplacementSearchProps) {
  const { t } = useTranslation('amend');
  const { query, search, setSearch, products, hasMore } = useReplacementSearch(storeId, item);
  return (
    <Column gap="sm">
      <SearchBox label={t('replace.search')} value={search} onChangeText={setSearch} />
      <DeferredContent>
        <QueryView query={query}>
          {() => (
            <Column>
              {products.map(product => (
                <ListRow
                  key={product.id}
                  label={product.name}
                  detail={product.sectionName}
                  value={formatProductPrice(product)}
                  onPress={() => onChoose({ product })}
                />
              ))}
              {(hasMore || products.length === 0) && (
                <AppText variant="caption" color="muted">
                  {t(hasMore ? 'replace.more' : 'replace.noMatch')}
                </AppText>
              )}
            </Column>
          )}
        </QueryView>
      </DeferredContent>
    </Column>
  );
}
