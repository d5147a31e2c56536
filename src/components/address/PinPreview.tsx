import type { Address } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { NARROW_MAX_FONT_SCALE } from '../../theme';
import { MapCredit, PinThumbnail } from '../map';
import { AppText, Column, IconButton, Row } from '../shared';

/** The pin and the reference that the driver will follow, for the customer to check. */
export const PinPreview = memo(function PinPreviewBody({ address }: { address: Address }) {
  const { t } = useTranslation('door');
  const navigation = useNavigation();
  const { id: addressId, reference } = address;
  return (
    <Row>
      <PinThumbnail pin={address} />
      <Column grow>
        <AppText variant="caption" weight="bold" maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}>
          {t('preview.title')}
        </AppText>
        <AppText
          variant="caption"
          color={reference ? 'ink' : 'amber'}
          maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}
        >
          {reference ?? t('preview.noReference')}
        </AppText>
        <MapCredit />
      </Column>
      <IconButton
        icon={Pencil}
        variant="tint"
        label={t('preview.edit')}
        onPress={() => navigation.navigate('AddressEditor', { addressId })}
      />
    </Row>
  );
});
