import { formatPhone } from '@huacal/contract';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/account/useMe';
import { palette, radius, size, space } from '../../theme';
import { AppText, Band, Column, InitialDisc, Row } from '../shared';

export function AccountBand() {
  const { name, phone } = useMe();
  return (
    <Band>
      <Row gap="lg">
        <InitialDisc name={name ?? ''} size={80} variant="white" />
        <Column grow gap="sm">
          <AppText role="heading" variant="heading" color="white" numberOfLines={2}>
            {name}
          </AppText>
          <Row gap="xs" style={styles.capsule}>
            <Smartphone size={size.inlineIcon} color={palette.white} />
            <AppText variant="caption" weight="medium" color="white" maxFontSizeMultiplier={1.4}>
              {formatPhone(phone)}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Band>
  );
}

const styles = StyleSheet.create({
  capsule: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.brandText,
  },
});
