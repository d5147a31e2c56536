import { canCorrectAddress, limits, type AddressSnapshot, type Order } from '@huacal/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAddressCorrection } from '../../hooks/customer/useAddressCorrection';
import { useSheet } from '../../hooks/shared/useSheet';
import { useTown } from '../../hooks/shared/useTown';
import { radius } from '../../theme';
import { PinPicker } from '../map';
import { AppText, Banner, Button, FormField, Sheet } from '../shared';

/** The button and the sheet with which the customer corrects an open order's address. */
export function CorrectAddress({ order }: { order: Order }) {
  const { t } = useTranslation('door');
  const { key, subject, visible, open, close } = useSheet<AddressSnapshot>();
  const { addressSnapshot } = order;
  return (
    <>
      {addressSnapshot && canCorrectAddress(order) && (
        <Button
          compact
          variant="quiet"
          icon={MapPin}
          label={t('correction.action')}
          onPress={() => open(addressSnapshot)}
        />
      )}
      {subject && (
        <CorrectionSheet
          key={key}
          orderId={order.id}
          address={subject}
          visible={visible}
          onClose={close}
        />
      )}
    </>
  );
}

interface CorrectionSheetProps {
  orderId: string;
  address: AddressSnapshot;
  visible: boolean;
  onClose: () => void;
}

function CorrectionSheet({ orderId, address, visible, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation(['door', 'map']);
  const meters = useTown().pinCorrectionMeters;
  const { control, ...form } = useAddressCorrection(orderId, address, visible, onClose);
  return (
    <Sheet
      visible={visible}
      title={t('correction.action')}
      dirty={form.isDirty}
      onClose={onClose}
      footer={
        <>
          {form.error ? <Banner tone="red" message={form.error} /> : null}
          <Button label={t('correction.save')} {...form.submitButton} />
        </>
      }
    >
      <AppText variant="caption" color="muted">
        {t('correction.hint', { meters })}
      </AppText>
      <PinPicker value={form.pin} onChange={form.setPin} style={styles.map} />
      <FormField
        control={control}
        name="text"
        label={t('map:editor.text')}
        maxLength={limits.addressText}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="reference"
        label={t('map:editor.reference')}
        placeholder={t('map:editor.referenceExample')}
        maxLength={limits.addressReference}
        multiline
        showCount
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radius.card, overflow: 'hidden' },
});
