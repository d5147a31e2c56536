import { useTranslation } from 'react-i18next';
import type { Checkout } from '../../hooks/customer/useCheckout';
import { useAttempt } from '../../state/placing';
import { Banner } from '../shared';
import { AttemptNotice } from './AttemptNotice';
import { CartNotice } from './CartNotice';

/** The one thing that most needs saying above Place order. */
export function CheckoutNotice({ placing, review, isBlocked, lineEditor }: Checkout) {
  const { t } = useTranslation('shopping');
  // A customer who is back from the bank needs the payment's outcome before the cart's obstacle.
  const hasVerificationFailed = useAttempt(({ failure }) => failure?.status === 'notVerified');

  if (isBlocked && !hasVerificationFailed) {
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
