import { zodResolver } from '@hookform/resolvers/zod';
import { issuesIn, limits, ratingForm, type Order } from '@huacal/contract';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/shared/useLanguage';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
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
  const rate = useOrderStep('rateOrder', order.id, { done: t('rate.thanks'), inModal: visible });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ratingForm, issuesIn(useLanguage())),
    defaultValues: { stars: 0, comment: '' },
  });
  const { value: stars, onChange: pickStars } = useController({ control, name: 'stars' }).field;

  return (
    <Sheet
      visible={visible}
      title={t('rate.title')}
      onClose={onClose}
      footer={
        <>
          {rate.failure !== undefined && <Banner tone="red" message={rate.failure} />}
          <Button
            label={t('rate.send')}
            busy={rate.button.busy}
            disabled={stars === 0 || rate.button.disabled}
            reason={rate.button.disabled ? t('common:needsConnection') : undefined}
            onPress={handleSubmit(rate.take)}
          />
          <Button variant="link" compact label={t('common:notNow')} onPress={onClose} />
        </>
      }
    >
      <Column gap="xs" style={styles.centred}>
        <Picture
          path={order.store.logoUrl}
          name={order.store.name}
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
