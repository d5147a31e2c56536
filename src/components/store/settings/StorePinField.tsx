import { isInBox, type Point } from '@huacal/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoreControl } from '../../../hooks/store/useStoreForm';
import { useTown } from '../../../hooks/shared/useTown';
import { radius } from '../../../theme';
import { PinPicker, TownMap } from '../../map';
import { AppText, Button, Column, FieldError, Sheet } from '../../shared';

/** The pin is moved in a sheet of its own, so that scrolling the form cannot shift it. */
export function StorePinField({ control }: { control: StoreControl }) {
  const { t } = useTranslation('catalog');
  const town = useTown();
  const { field: lat, fieldState } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });
  const pin = lat.value === undefined ? null : { lat: lat.value, lng: lng.value };
  const [isMoving, setMoving] = useState(false);
  const [moved, setMoved] = useState<Point | null>(null);

  function startMoving() {
    setMoved(pin);
    setMoving(true);
  }

  function keepPin() {
    lat.onChange(moved?.lat);
    lng.onChange(moved?.lng);
    setMoving(false);
  }

  return (
    <Column gap="sm">
      {pin && (
        <View style={styles.preview}>
          <TownMap store={pin} />
        </View>
      )}
      <Button
        variant={pin ? 'quiet' : 'dashed'}
        compact={!!pin}
        icon={MapPin}
        label={t(pin ? 'pin.move' : 'pin.place')}
        onPress={startMoving}
      />
      {fieldState.error && <FieldError message={t('pin.missing')} />}
      <Sheet
        visible={isMoving}
        title={t('pin.title')}
        onClose={() => setMoving(false)}
        footer={
          <Button
            label={t('pin.confirm')}
            disabled={!moved || !isInBox(moved, town.box)}
            reason={moved ? t('pin.outside', { town: town.name }) : undefined}
            onPress={keepPin}
          />
        }
      >
        <AppText variant="caption" color="muted">
          {t('pin.hint')}
        </AppText>
        <PinPicker kind="store" value={moved} onChange={setMoved} style={styles.picker} />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { height: 140, borderRadius: radius.card, overflow: 'hidden', pointerEvents: 'none' },
  picker: { height: 320, borderRadius: radius.card, overflow: 'hidden' },
});
