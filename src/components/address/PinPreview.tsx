import type { Address } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../../theme';
import { TownMap } from '../map';
import { AppText, Column, DeferredContent, IconButton, Row } from '../shared';

/** The pin and the reference that the driver will follow, for the customer to check. */
export const PinPreview = memo(function PinPreviewBody({ address }: { address: Address }) {
  const { t } = useTranslation('door');
  const navigation = useNavigation();
  const { id: addressId, lat, lng, reference } = address;
  return (
    <Column gap="sm">
      <View style={styles.map}>
        <DeferredContent>
          <TownMap customer={{ lat, lng }} />
        </DeferredContent>
      </View>
      <Row>
        <Column grow>
          <AppText weight="bold">{t('preview.title')}</AppText>
          <AppText variant="caption" color={reference ? 'muted' : 'amber'}>
            {reference ?? t('preview.noReference')}
          </AppText>
        </Column>
        <IconButton
          icon={Pencil}
          variant="tint"
          label={t('preview.edit')}
          onPress={() => navigation.navigate('AddressEditor', { addressId })}
        />
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  map: {
    height: 120,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: palette.chip,
  },
});
