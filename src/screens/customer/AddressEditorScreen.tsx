import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddressFields } from '../../components/address/AddressFields';
import { PinPicker } from '../../components/map';
import {
  Banner,
  Button,
  DiscardGuard,
  FormScroll,
  GlassHeader,
  Screen,
} from '../../components/shared';
import { useAddresses } from '../../hooks/customer/useAddresses';
import { useAddressForm } from '../../hooks/customer/useAddressForm';
import { useIsKeyboardUp } from '../../hooks/shared/useIsKeyboardUp';
import type { ScreenProps } from '../../navigation/routes';
import { chooseAddress } from '../../state/addressChoice';
import { useIsOnline } from '../../state/link';
import { showToast } from '../../state/toasts';
import { depth, palette, radius, space } from '../../theme';

export function AddressEditorScreen({ navigation, route }: ScreenProps<'AddressEditor'>) {
  const { t } = useTranslation(['map', 'common']);
  const isOnline = useIsOnline();
  const isKeyboardUp = useIsKeyboardUp();
  const { addressId, choosing } = route.params ?? {};
  const addresses = useAddresses().data ?? [];
  const address = addresses.find(({ id }) => id === addressId);
  const isFree = (label: string) => addresses.every(saved => saved.label !== label);

  const form = useAddressForm({
    address,
    firstLabel: [t('editor.home'), t('editor.work')].find(isFree) ?? '',
    onSaved(saved) {
      if (!address) {
        chooseAddress(saved.id);
      }
      showToast(t('editor.saved'));
      // Someone who came to choose has now chosen, and need not see the list again.
      const isOverList = navigation.getState().routes.some(({ name }) => name === 'AddressBook');
      navigation.pop(choosing && isOverList ? 2 : 1);
    },
  });
  const fault = form.pinFault ? t(`editor.${form.pinFault}`) : form.failure?.message;

  return (
    <Screen
      scroll={false}
      ground="white"
      header={
        <GlassHeader
          title={t(address ? 'editor.title' : 'editor.newTitle')}
          subtitle={t('editor.hint')}
        />
      }
      footer={
        <>
          {fault ? <Banner tone="red" message={fault} /> : null}
          <Button
            label={t('editor.save')}
            busy={form.isSaving}
            disabled={!isOnline}
            reason={t('common:needsConnection')}
            onPress={form.submit}
          />
        </>
      }
    >
      <View style={[styles.mapWindow, isKeyboardUp && styles.yielding]}>
        <PinPicker
          value={form.pin}
          onChange={form.setPin}
          bottom={radius.sheet}
          style={styles.map}
        />
      </View>
      <View style={styles.sheet}>
        <FormScroll contentContainerStyle={styles.fields}>
          <AddressFields form={form} />
        </FormScroll>
      </View>
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapWindow: { flex: 1, minHeight: '50%', overflow: 'hidden' },
  // The fields get the room that the keyboard leaves; the map is covered rather than squashed.
  yielding: { minHeight: radius.sheet },
  map: { minHeight: 160 },
  sheet: {
    ...depth.sheet,
    flexShrink: 1,
    marginTop: -radius.sheet,
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.white,
  },
  fields: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
