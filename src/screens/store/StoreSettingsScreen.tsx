import type { OwnStore } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StaffLink } from '../../components/staff/StaffLink';
import { FulfillmentFields } from '../../components/store/settings/FulfillmentFields';
import { OpenControls } from '../../components/store/settings/OpenControls';
import { StoreFields } from '../../components/store/settings/StoreFields';
import { StorePictures } from '../../components/store/settings/StorePictures';
import { ShareStoreRows } from '../../components/store/ShareStoreRows';
import { UnsentEdits } from '../../components/store/UnsentEdits';
import {
  Button,
  Chip,
  DiscardGuard,
  GlassHeader,
  QueryView,
  RuledHeading,
  Screen,
} from '../../components/shared';
import { useOwnStore } from '../../hooks/store/useOwnStore';
import { useStoreSettings } from '../../hooks/store/useStoreForm';

function SettingsForm({ saved }: { saved: OwnStore }) {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  const { store, control, isUnsaved, submit, setPicture } = useStoreSettings(saved);
  const ratings = store.rating && (
    <Chip
      icon={Star}
      label={store.rating.average.toFixed(1)}
      spokenLabel={`${t('ratings.title')}, ${store.rating.average.toFixed(1)}`}
      onPress={() => navigation.navigate('StoreRatings')}
    />
  );

  return (
    <Screen
      header={<GlassHeader title={t('settings.title')} trailing={ratings} />}
      footer={isUnsaved && <Button label={t('common:save')} onPress={submit} />}
    >
      <UnsentEdits />
      <StorePictures store={store} onPicked={setPicture} />
      {store.approved && <OpenControls store={store} />}
      {store.approved && store.slug ? <ShareStoreRows store={store} /> : null}
      <StaffLink />
      <RuledHeading title={t('settings.details')} />
      <StoreFields control={control} />
      <FulfillmentFields control={control} />
      <DiscardGuard when={isUnsaved} />
    </Screen>
  );
}

export function StoreSettingsScreen() {
  const { t } = useTranslation('catalog');
  const query = useOwnStore();
  return query.data ? (
    <SettingsForm saved={query.data} />
  ) : (
    <Screen header={<GlassHeader title={t('settings.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
