import type { SavedCard } from '@huacal/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useOpenCardPage, useSavedCard } from '../../hooks/money/useSavedCard';
import { messageOf } from '../../services/core/ApiError';
import { useIsOnline } from '../../state/link';
import { size } from '../../theme';
import { AppText, Banner, Button, Card, Column, IconDisc, Row, Skeleton } from '../shared';
import { useCardName } from './CardFace';
import { CardSavingNotice } from './CardSavingNotice';

/** For Checkout: the card that will pay, or the way to add one. */
export function CardOnFile() {
  const { t } = useTranslation(['money', 'common']);
  const { data: wallet, error, isFetching, refetch } = useSavedCard();
  const page = useOpenCardPage();
  const opening = { busy: page.isPending, disabled: !useIsOnline(), onPress: () => page.mutate() };

  if (!wallet) {
    const retry = { label: t('common:retry'), busy: isFetching, onPress: () => refetch() };
    return error ? (
      <Banner message={messageOf(error)} action={retry} />
    ) : (
      <Skeleton height={size.field} />
    );
  }
  return (
    <Column gap="sm">
      {wallet.card ? (
        <Card>
          <Row gap="md">
            <IconDisc icon={CreditCard} tone="green" square />
            <CardWords card={wallet.card} />
            <Button
              variant="link"
              compact
              label={t('card.change')}
              spokenLabel={t('card.replace')}
              {...opening}
            />
          </Row>
        </Card>
      ) : (
        <Button variant="dashed" icon={Plus} label={t('card.add')} {...opening} />
      )}
      <CardSavingNotice saving={wallet.saving} error={page.error} />
    </Column>
  );
}

function CardWords({ card }: { card: SavedCard }) {
  const { t } = useTranslation('money');
  const { brand, spoken } = useCardName(card);
  return (
    <Column grow accessible role="group" aria-label={spoken}>
      <AppText weight="bold">
        {brand} •••• {card.lastFour}
      </AppText>
      <AppText variant="caption" color="muted">
        {t('card.chargedOnDelivery')}
      </AppText>
    </Column>
  );
}
