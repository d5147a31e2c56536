import type { Wallet } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../services/core/ApiError';
import { Banner } from '../shared';

/** How the latest visit to the payment page is going. */
export function CardSavingNotice({ saving, error }: { saving?: Wallet['saving']; error: unknown }) {
  const { t } = useTranslation('money');
  if (error) {
    return <Banner tone="red" message={messageOf(error)} />;
  }
  return saving ? (
    <Banner tone={saving === 'declined' ? 'red' : 'neutral'} message={t(`card.${saving}`)} />
  ) : null;
}
