import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { Applications } from '../../components/account/Applications';
import { DeletionRow } from '../../components/account/DeletionRow';
import { LanguageRow } from '../../components/account/LanguageRow';
import { RoleSwitcher } from '../../components/account/RoleSwitcher';
import { RowGroup } from '../../components/account/RowGroup';
import { SignOutButton } from '../../components/account/SignOutButton';
import { AccountBand } from '../../components/account/AccountBand';
import { IdentityRow } from '../../components/identity/IdentityRow';
import { ListRow, RuledHeading, Screen, Wordmark } from '../../components/shared';
import { InvitationCard } from '../../components/staff/InvitationCard';
import { LeaveWorkplaceRow } from '../../components/staff/LeaveWorkplaceRow';
import { StaffLink } from '../../components/staff/StaffLink';
import { useResident } from '../../hooks/account/useResident';
import type { ScreenProps } from '../../navigation/routes';
import { refreshMe } from '../../services/auth/account.service';
import { workRoleOf } from '../../state/role';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation(['account', 'help', 'phone']);
  const { me, town } = useResident();
  const workRole = workRoleOf(me);

  return (
    <Screen header={<AccountBand />} statusBar="light" onRefresh={refreshMe}>
      <RoleSwitcher />
      {me.invitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <RowGroup>
        <ListRow
          icon={User}
          label={t('details.title')}
          detail={me.email ?? t('details.noEmail')}
          onPress={() => navigation.navigate('PersonalDetails')}
        />
        {(me.store ?? me.driver) && <IdentityRow role={me.store ? 'store' : 'driver'} />}
        <ListRow
          icon={MapPin}
          label={t('addresses')}
          onPress={() => navigation.navigate('AddressBook')}
        />
        {town.takesCards && (
          <ListRow
            icon={CreditCard}
            label={t('card')}
            onPress={() => navigation.navigate('SavedCard')}
          />
        )}
        <ListRow
          icon={Bell}
          label={t('notices.title')}
          onPress={() => navigation.navigate('NoticeSettings')}
        />
        {workRole && (
          <ListRow
            icon={Smartphone}
            label={t('phone:title')}
            detail={t('phone:summary')}
            onPress={() => navigation.navigate('PhoneCheck', { role: workRole })}
          />
        )}
        <LanguageRow />
        <ListRow
          icon={LifeBuoy}
          label={t('help:title')}
          onPress={() => navigation.navigate('Help')}
        />
      </RowGroup>
      {me.workplace ? <LeaveWorkplaceRow storeName={me.workplace.name} /> : <Applications />}
      <StaffLink />
      <RuledHeading title={t('heading.privacy')} />
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          label={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={FileText}
          label={t('help:termsTitle')}
          onPress={() => navigation.navigate('Terms')}
        />
        <DeletionRow />
      </RowGroup>
      <SignOutButton />
      <Wordmark />
    </Screen>
  );
}
