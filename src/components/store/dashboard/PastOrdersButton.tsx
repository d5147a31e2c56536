import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared';

export function PastOrdersButton() {
  const { t } = useTranslation('pastOrders');
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="link"
      icon={ReceiptText}
      label={t('title')}
      onPress={() => navigation.navigate('PastOrders')}
    />
  );
}
