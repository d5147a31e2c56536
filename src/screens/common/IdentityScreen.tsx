import { useTranslation } from 'react-i18next';
import { IdentityFields } from '../../components/identity/IdentityFields';
import { VehicleFields } from '../../components/identity/VehicleFields';
import {
  Banner,
  Button,
  DiscardGuard,
  GlassHeader,
  QueryView,
  Screen,
} from '../../components/shared';
import { useIdentityEditor } from '../../hooks/account/useIdentityEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../state/link';
import { showToast } from '../../state/toasts';

export function IdentityScreen({ navigation }: ScreenProps<'Identity'>) {
  const { t } = useTranslation(['identity', 'common']);
  const isOnline = useIsOnline();
  const { role, query, control, vehicle, ...editor } = useIdentityEditor(() => {
    showToast(t('saved'));
    navigation.goBack();
  });
  const footer = query.data && (
    <>
      {editor.failure ? <Banner tone="red" message={editor.failure} /> : null}
      <Button
        label={t('common:save')}
        busy={editor.isSaving}
        disabled={!isOnline}
        reason={t('common:needsConnection')}
        onPress={editor.submit}
      />
    </>
  );

  return (
    <Screen header={<GlassHeader title={t(`title.${role}`)} />} footer={footer}>
      <QueryView query={query}>
        {() => (
          <>
            {vehicle && (
              <VehicleFields control={control} vehicle={vehicle} onChoose={editor.chooseVehicle} />
            )}
            <IdentityFields control={control} role={role} />
          </>
        )}
      </QueryView>
      <DiscardGuard when={editor.isUnsaved} />
    </Screen>
  );
}
