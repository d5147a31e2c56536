import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardFace } from '../../components/money/CardFace';
import { CardSavingNotice } from '../../components/money/CardSavingNotice';
import {
  AppText,
  Button,
  Card,
  Column,
  Dialog,
  EmptyState,
  GlassHeader,
  IconDisc,
  QueryView,
  Row,
  Screen,
  SkeletonList,
} from '../../components/shared';
import { useOpenCardPage, useRemoveCard, useSavedCard } from '../../hooks/money/useSavedCard';
import { useTown } from '../../hooks/shared/useTown';
import { messageOf } from '../../services/core/ApiError';
import { useIsOnline } from '../../state/link';
import { showToast } from '../../state/toasts';

const FACTS = [
  { fact: 'hold', icon: PackageCheck },
  { fact: 'number', icon: ShieldCheck },
  { fact: 'phone', icon: Smartphone },
] as const;

export function SavedCardScreen() {
  const { t } = useTranslation(['money', 'common']);
  const { takesCards } = useTown();
  const isOnline = useIsOnline();
  const wallet = useSavedCard();
  const page = useOpenCardPage();
  const removal = useRemoveCard();
  const [isAsking, setAsking] = useState(false);
  const card = wallet.data?.card;
  const header = <GlassHeader title={t('card.title')} />;

  function closeDialog() {
    setAsking(false);
    removal.reset();
  }
  function onRemoved() {
    closeDialog();
    showToast(t('card.removed'));
  }

  if (!takesCards) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Banknote}
          tone="amber"
          title={t('card.cashOnly.title')}
          message={t('card.cashOnly.message')}
        />
      </Screen>
    );
  }
  const footer = wallet.data && (
    <Column gap="sm">
      <CardSavingNotice saving={wallet.data.saving} error={page.error} />
      <Button
        icon={card ? CreditCard : Plus}
        label={t(card ? 'card.replace' : 'card.add')}
        busy={page.isPending}
        disabled={!isOnline}
        reason={t('common:needsConnection')}
        onPress={() => page.mutate()}
      />
    </Column>
  );
  return (
    <Screen header={header} footer={footer} onRefresh={wallet.refetch}>
      <QueryView query={wallet} skeleton={<SkeletonList rows={2} />}>
        {() => (
          <>
            {card ? (
              <CardFace card={card} />
            ) : (
              <EmptyState
                icon={CreditCard}
                title={t('card.none.title')}
                message={t('card.none.message')}
              />
            )}
            <Card large>
              {FACTS.map(({ fact, icon }) => (
                <Row key={fact} gap="md">
                  <IconDisc icon={icon} tone="green" square />
                  <AppText variant="caption" grow>
                    {t(`card.facts.${fact}`)}
                  </AppText>
                </Row>
              ))}
            </Card>
            {card && (
              <Button
                variant="quietDanger"
                label={t('card.remove')}
                disabled={!isOnline}
                onPress={() => setAsking(true)}
              />
            )}
          </>
        )}
      </QueryView>
      <Dialog
        visible={isAsking}
        icon={CreditCard}
        tone="red"
        title={t('card.askRemove')}
        message={t('card.removeDetail')}
        confirmLabel={t('card.remove')}
        busy={removal.isPending}
        error={removal.error ? messageOf(removal.error) : undefined}
        onConfirm={() => removal.mutate(undefined, { onSuccess: onRemoved })}
        onClose={closeDialog}
      />
    </Screen>
  );
}
