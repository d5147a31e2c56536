import { useTranslation } from 'react-i18next';
import { useResident } from '../../hooks/account/useResident';
import { isSuspended } from '../../state/role';
import { Banner } from '../shared';

/** A suspension stops only new work, so the role's screens stay open under this banner. */
export function SuspensionBanner({ role }: { role: 'store' | 'driver' }) {
  const { t } = useTranslation('problem');
  const { me, town } = useResident();
  if (!isSuspended(me)) {
    return null;
  }
  const reason = me[role]?.reason;
  const sentences = [
    reason && `“${reason}”`,
    t('suspended.message', { contact: town.operator.contact }),
  ];
  return (
    <Banner
      tone="red"
      title={t(`suspended.${role}`)}
      message={sentences.filter(Boolean).join('\n')}
    />
  );
}
