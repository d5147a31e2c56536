import type { OwnStore } from '@huacal/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ApplicationOutcome, SendApplication } from '../../components/account/ApplicationOutcome';
import { ApplicationTermsRow } from '../../components/account/ApplicationTermsRow';
import { IdentityFields } from '../../components/identity/IdentityFields';
import { StoreFields } from '../../components/store/settings/StoreFields';
import {
  AppText,
  Button,
  DiscardGuard,
  GlassHeader,
  QueryView,
  Screen,
} from '../../components/shared';
import { useMe } from '../../hooks/account/useMe';
import { useOwnStore } from '../../hooks/store/useOwnStore';
import { useStoreApplication } from '../../hooks/store/useStoreForm';
import { useTown } from '../../hooks/shared/useTown';
import type { ScreenProps } from '../../navigation/routes';

function ApplicationForm({ refused }: { refused?: OwnStore }) {
  const { t } = useTranslation('catalog');
  const percent = useTown().commissionBasisPoints / 100;
  const scroll = useRef<ScrollView>(null);
  const form = useStoreApplication(refused, () => scroll.current?.scrollTo({ y: 0 }));

  return (
    <Screen
      scrollRef={scroll}
      header={<GlassHeader title={t('apply.store.title')} />}
      footer={<SendApplication {...form} />}
    >
      {refused && (
        <ApplicationOutcome work="store" approval="refused" reason={refused.approvalReason} />
      )}
      <StoreFields control={form.control} />
      <IdentityFields control={form.identityControl} role="store" />
      <AppText variant="caption" color="muted">
        {t('apply.store.terms', { percent })}
      </AppText>
      <ApplicationTermsRow />
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}

export function StoreApplicationScreen({ navigation }: ScreenProps<'StoreApplication'>) {
  const { t } = useTranslation('catalog');
  const hasApplied = useMe().store !== null;
  const query = useOwnStore();

  if (!hasApplied) {
    return <ApplicationForm />;
  }
  if (query.data?.approval === 'refused') {
    return <ApplicationForm key="again" refused={query.data} />;
  }
  const whileWaiting = query.data?.approval === 'pending' && (
    <>
      <Button
        icon={BookOpen}
        label={t('apply.store.buildMenu')}
        onPress={() => navigation.navigate('MenuDraft')}
      />
      <Button
        variant="quiet"
        icon={Settings}
        label={t('apply.store.adjust')}
        onPress={() => navigation.navigate('StoreSettings')}
      />
    </>
  );
  return (
    <Screen
      header={<GlassHeader title={query.data?.name ?? t('apply.store.title')} />}
      footer={whileWaiting}
    >
      <QueryView query={query}>
        {store => (
          <ApplicationOutcome
            work="store"
            approval={store.approval}
            reason={store.approvalReason}
          />
        )}
      </QueryView>
    </Screen>
  );
}
