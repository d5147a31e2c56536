import { formatPesos } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { dismissAttemptFailure, useAttempt, useIsSendingOrder } from '../../state/placing';
import { Banner } from '../shared';

/** The state of an order that is being sent, or whose response was lost. */
export function AttemptNotice() {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();
  const isSending = useIsSendingOrder();
  const { attempt, failure } = useAttempt();

  if (isSending) {
    return <Banner tone="brand" icon={Clock} message={t('attempt.sending')} />;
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
