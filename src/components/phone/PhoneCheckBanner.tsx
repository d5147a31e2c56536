import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePhoneChecks } from '../../hooks/account/usePhoneChecks';
import type { PhoneCheck, SystemCheck } from '../../ports/systemSettings';
import type { WorkRole } from '../../services/phone/phoneChecks';
import { Banner } from '../shared';

/** The other two have banners of their own. */
const isSystemCheck = (check: PhoneCheck): check is SystemCheck =>
  check !== 'notifications' && check !== 'location';

/** Renders while a system setting could make the phone miss an order. */
export function PhoneCheckBanner({ role }: { role: WorkRole }) {
  const { t } = useTranslation('phone');
  const navigation = useNavigation();
  const failingCheck = usePhoneChecks(role)
    .data?.flatMap(({ check, isPassing }) => (isPassing ? [] : check))
    .find(isSystemCheck);
  return failingCheck ? (
    <Banner
      title={t('warning')}
      message={t(`checks.${failingCheck}.problem`)}
      action={{ label: t('review'), onPress: () => navigation.navigate('PhoneCheck', { role }) }}
    />
  ) : null;
}
