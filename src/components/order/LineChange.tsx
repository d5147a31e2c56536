import { formatLine, formatMeasure, type OrderItem } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { getLineState } from '../../services/orders/amendments';
import { AppText, Tag } from '../shared';

/** What an amendment did to a line, and what was ordered. */
export function LineChange({ item }: { item: OrderItem }) {
  const { t } = useTranslation('amend');
  const { original, proposal } = item;
  const state = getLineState(item);
  if (!state) {
    return null;
  }
  const isRemoved = item.qty === 0 && state !== 'pending';
  return (
    <>
      <Tag label={t(`line.state.${state}`)} tone={isRemoved ? 'red' : 'amber'} />
      {original && (item.qty > 0 || item.replacement) && (
        <AppText variant="caption" color="muted">
          {t('line.ordered', {
            line: item.replacement ? formatLine(original) : formatMeasure(original),
          })}
        </AppText>
      )}
      {proposal?.status === 'pending' && (
        <AppText variant="caption" color="amber">
          {t('line.proposed', { line: formatLine(proposal) })}
        </AppText>
      )}
    </>
  );
}
