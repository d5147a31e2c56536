import { zodResolver } from '@hookform/resolvers/zod';
import { issuesIn, limits, ratingForm, type Order } from '@huacal/contract';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useOrderAction } from '../../hooks/useOrderAction';
import { messageOf } from '../../services/core/ApiError';
import { useIsOnline } from '../../state/link';
import { showToast } from '../../state/toasts';
import { size } from '../../theme';
import { AppText, Banner, Button, Column, FormField, Picture, Sheet } from '../shared';
import { StarPicker } from './Stars';

const WORDS = ['none', 'awful', 'bad', 'fair', 'good', 'great'] as const;

interface RateSheetProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}

export function RateSheet({ order, visible, onClose }: RateSheetProps) {
  const { t } = useTranslation(['tracking', 'common']);
  const isOnline = useIsOnline();
  const rate = useOrderAction('rateOrder', order.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ratingForm, issuesIn(useLanguage())),
    defaultValues: { stars: 0, comment: '' },
  });
  const { value: stars, onChange: pickStars } = useController({ control, name: 'stars' }).field;

  function thank() {
    showToast(t('rate.thanks'));
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('rate.title')}
      onClose={onClose}
      footer={
        <>
          {rate.error && <Banner tone="red" message={messageOf(rate.error)} />}
          <Button
            label={t('rate.send')}
            busy={rate.isPending}
            disabled={stars === 0 || !isOnline}
            reason={isOnline ? undefined : t('common:needsConnection')}
            onPress={handleSubmit(rating => rate.mutate(rating, { onSuccess: thank }))}
          />
          <Button variant="link" compact label={t('common:notNow')} onPress={onClose} />
        </>
      }
    >
      <Column gap="xs" style={styles.centred}>
        <Picture
          path={order.store.logoUrl}
          category={order.store.category}
          size={size.logo}
          thumbnail
        />
        <AppText weight="bold" align="center" numberOfLines={2}>
          {order.store.name}
        </AppText>
        <StarPicker stars={stars} onPick={pickStars} />
        <AppText weight={stars ? 'bold' : 'regular'} color={stars ? 'amber' : 'muted'}>
          {t(`rate.word.${WORDS[stars] ?? 'none'}`)}
        </AppText>
      </Column>
      <FormField
        control={control}
        name="comment"
        label={t('rate.comment')}
        maxLength={limits.comment}
        multiline
        showCount
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
});
