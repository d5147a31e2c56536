import type { Order } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderAgain } from '../../hooks/customer/useOrderAgain';
import { useIsOnline } from '../../state/link';
import { Button } from '../shared';
import { ClearCartDialog } from './ClearCartDialog';

type Look = Pick<ComponentProps<typeof Button>, 'variant' | 'compact' | 'style'>;

export function OrderAgainButton({ order, ...look }: { order: Order } & Look) {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { start, isPending, question } = useOrderAgain(order, () => navigation.navigate('Cart'));
  return (
    <>
      <Button
        {...look}
        icon={RotateCcw}
        label={t('again.label')}
        busy={isPending}
        disabled={!isOnline}
        onPress={start}
      />
      <ClearCartDialog {...question} />
    </>
  );
}
