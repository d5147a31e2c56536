import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePhoneChecks } from '../../hooks/account/usePhoneChecks';
import type { PhoneCheck } from '../../ports/systemSettings';
import type { WorkRole } from '../../services/phone/phoneChecks';
import { Banner } from '../shared';

const CHECKS_WITH_OWN_BANNER: PhoneCheck[] = ['notifications', 'location'];

/** Renders while a system setting could make the phone miss an order. */
export function PhoneCheckBanner({ role }: { role: WorkRole }) {
  const { t } = useTranslation('phone');
  const navigation = useNavigation();
  const failure = usePhoneChecks(role).data?.find(
    ({ check, isPassing }) => !isPassing && !CHECKS_WITH_OWN_BANNER.includes(check),
  );
  return failure ? (
    <Banner
      title={t('warning')}
      message={t(`checks.${failure.check}.problem`)}
      action={{ label: t('review'), onPress: () => navigation.navigate('PhoneCheck', { role }) }}
    />
  ) : null;
}
