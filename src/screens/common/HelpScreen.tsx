import { formatPhone } from '@huacal/contract';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/account/RowGroup';
import {
  AppText,
  Banner,
  Card,
  Column,
  GlassHeader,
  IconDisc,
  ListRow,
  Row,
  Screen,
} from '../../components/shared';
import { useTown } from '../../hooks/shared/useTown';
import { getPorts } from '../../services/core/ports';
import { showToast } from '../../state/toasts';

/** Reads only the persisted town, so it works with no connection. */
export function HelpScreen() {
  const { t } = useTranslation('help');
  const town = useTown();
  const { name, phone, address, contact } = town.operator;
  const dialNumber = (e164: string) =>
    getPorts()
      .device.openDialer(e164)
      .catch(() => showToast(t('cannotCall'), 'amber'));

  return (
    <Screen header={<GlassHeader title={t('title')} />}>
      <Card large>
        <Row gap="md">
          <IconDisc icon={LifeBuoy} square />
          <Column grow>
            <AppText variant="title">{name}</AppText>
            <AppText variant="caption" color="muted">
              {t('operatedBy', { town: town.name })}
            </AppText>
          </Column>
        </Row>
      </Card>
      <RowGroup>
        {phone !== null && (
          <ListRow
            icon={Phone}
            label={t('call')}
            detail={formatPhone(phone)}
            onPress={() => dialNumber(phone)}
          />
        )}
        {address !== null && <ListRow icon={MapPin} label={t('address')} detail={address} />}
        <ListRow icon={Mail} label={t('contact')} detail={contact} />
      </RowGroup>
      <Banner tone="neutral" title={t('orderTitle')} message={t('orderMessage')} />
    </Screen>
  );
}
