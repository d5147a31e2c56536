import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/account/RowGroup';
import {
  Banner,
  Button,
  EmptyState,
  GlassHeader,
  QueryView,
  Screen,
} from '../../components/shared';
import { InviteSheet } from '../../components/staff/InviteSheet';
import { StaffMemberRow } from '../../components/staff/StaffMemberRow';
import { useSheet } from '../../hooks/shared/useSheet';
import { useStaffList } from '../../hooks/store/useStaff';

export function StaffScreen() {
  const { t } = useTranslation('staff');
  const query = useStaffList();
  const sheet = useSheet<void>();

  return (
    <Screen
      header={<GlassHeader title={t('title')} />}
      footer={
        query.data && <Button icon={Plus} label={t('invite.action')} onPress={() => sheet.open()} />
      }
      overlay={<InviteSheet key={sheet.key} visible={sheet.visible} onClose={sheet.close} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {members =>
          members.length === 0 ? (
            <EmptyState icon={Users} title={t('empty')} message={t('scope')} />
          ) : (
            <>
              {members.map(member => (
                <RowGroup key={member.id}>
                  <StaffMemberRow member={member} />
                </RowGroup>
              ))}
              <Banner tone="neutral" message={t('scope')} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
