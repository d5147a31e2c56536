import { useTranslation } from 'react-i18next';
import type { Checkout } from '../../hooks/customer/useCheckout';
import { Banner } from '../shared';
import { AttemptNotice } from './AttemptNotice';
import { CartNotice } from './CartNotice';

/** The one thing that most needs saying above Place order. */
export function CheckoutNotice({ placing, review, isBlocked, lineEditor }: Checkout) {
  const { t } = useTranslation('shopping');

  if (isBlocked) {
    return <CartNotice review={review} editor={lineEditor} />;
  }
  if (placing.status === 'refused') {
    return (
      <Banner
        tone="red"
        title={t('checkout.refused')}
        message={placing.error.message}
        onDismiss={placing.dismiss}
      />
    );
  }
  return placing.status === 'ready' ? <AttemptNotice /> : null;
}
