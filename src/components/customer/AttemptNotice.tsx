import { formatPesos } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useCardVerification } from '../../state/cardVerification';
import { dismissAttemptFailure, useAttempt, useIsSendingOrder } from '../../state/placing';
import { Banner } from '../shared';

/** The state of an order that is being sent, awaits 3-D Secure, or whose response was lost. */
export function AttemptNotice() {
  const { t } = useTranslation(['shopping', 'money']);
  const navigation = useNavigation();
  const isSending = useIsSendingOrder();
  const { attempt, failure } = useAttempt();
  const verification = useCardVerification(({ pending }) => pending);

  function openCheckout() {
    navigation.navigate('Cart');
    navigation.navigate('ConfirmOrder');
  }

  if (isSending) {
    return <Banner tone="brand" icon={Clock} message={t('attempt.sending')} />;
  }
  if (verification) {
    return (
      <Banner
        title={t('money:verification.title')}
        message={t('money:verification.message', { amount: formatPesos(verification.totalCents) })}
        action={{ label: t('attempt.seePayment'), onPress: openCheckout }}
      />
    );
  }
  if (attempt) {
    return <Banner title={t('checkout.unconfirmed')} message={t('checkout.unconfirmedHint')} />;
  }
  if (!failure) {
    return null;
  }
  return failure.status === 'notPlaced' || failure.status === 'notVerified' ? (
    <Banner
      tone="red"
      title={t('checkout.refused')}
      message={
        failure.status === 'notVerified'
          ? failure.message
          : t('attempt.notPlaced', { amount: formatPesos(failure.totalCents) })
      }
      onDismiss={dismissAttemptFailure}
    />
  ) : (
    <Banner
      tone="red"
      title={t(`attempt.${failure.status}`)}
      onDismiss={dismissAttemptFailure}
      action={{
        label: t('attempt.seeWhy'),
        onPress() {
          navigation.navigate('Tracking', { orderId: failure.orderId });
          dismissAttemptFailure();
        },
      }}
    />
  );
}
