import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/account/useMe';
import { switchRole, useRole, workRoleOf } from '../../state/role';
import { Segments } from '../shared';

/** Shown only to someone with a second role. */
export function RoleSwitcher() {
  const { t } = useTranslation('account');
  const active = useRole(state => state.active);
  const workRole = workRoleOf(useMe());
  if (!workRole) {
    return null;
  }
  const options = (['customer', workRole] as const).map(value => ({
    value,
    label: t(`role.${value}`),
  }));
  return (
    <Segments label={t('role.label')} options={options} value={active} onChange={switchRole} />
  );
}
