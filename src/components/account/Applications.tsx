import { isWithdrawable } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useResident } from '../../hooks/account/useResident';
import { grantsRole, switchRole, useRole } from '../../state/role';
import { Banner, ListRow, RuledHeading } from '../shared';
import { RowGroup } from './RowGroup';
import { WithdrawApplicationRow } from './WithdrawApplicationRow';

const WORK = [
  { role: 'store', icon: Store, screen: 'StoreApplication' },
  { role: 'driver', icon: Motorbike, screen: 'DriverApplication' },
] as const;

const TONES = { pending: 'amber', approved: 'green', refused: 'red', suspended: 'red' } as const;

/** Both invitations to apply or, once one is taken up, how that application stands. */
export function Applications() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { me, town } = useResident();
  const isAtWork = useRole(state => state.active !== 'customer');
  if (isAtWork) {
    return null;
  }
  const applied = WORK.find(({ role }) => me[role]);
  const application = applied && me[applied.role];

  if (!application) {
    return (
      <>
        <RuledHeading title={t('heading.work')} />
        <RowGroup>
          {WORK.map(({ role, icon, screen }) => (
            <ListRow
              key={role}
              icon={icon}
              label={t(`apply.${role}.invite`)}
              detail={t(`apply.${role}.pitch`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  const { approval, reason } = application;
  const open = () =>
    grantsRole(approval) ? switchRole(applied.role) : navigation.navigate(applied.screen);
  return (
    <>
      <RuledHeading title={t('heading.work')} />
      <RowGroup>
        <ListRow
          icon={applied.icon}
          label={t(`apply.${applied.role}.mine`)}
          tag={{ label: t(`approval.${approval}`), tone: TONES[approval] }}
          onPress={open}
        />
        {isWithdrawable(approval) && <WithdrawApplicationRow role={applied.role} />}
      </RowGroup>
      {approval !== 'approved' && (
        <Banner
          tone={TONES[approval]}
          title={reason ? t('reason', { reason }) : undefined}
          message={t(`approvalNote.${approval}`, { contact: town.operator.contact })}
        />
      )}
    </>
  );
}
