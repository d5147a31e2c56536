import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/account/useMe';
import { useOpenOrders } from '../../hooks/orders/useOrders';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useIsStaff } from '../../hooks/store/useStaff';
import { workRoleOf } from '../../state/role';
import { useOutboxEntries } from '../../state/outbox';
import { Banner, Button, Dialog } from '../shared';

export function SignOutButton() {
  const { t } = useTranslation(['account', 'staff']);
  const isStaff = useIsStaff();
  const workRole = workRoleOf(useMe());
  const signOut = useSignOut();
  const unsentEdits = useOutboxEntries('storeEdit').length;
  const unsentMessages = useOutboxEntries('message').filter(entry => !entry.rejection).length;
  const unsentDeliveries = useOutboxEntries('delivery');
  const openCodes = useOpenOrders('driver').data?.map(({ code }) => `#${code}`) ?? [];
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button
        variant="soft"
        icon={LogOut}
        label={t('signOut.action')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        icon={LogOut}
        title={t('signOut.title')}
        message={isStaff ? t('staff:signOut') : t(`signOut.${workRole ?? 'message'}`)}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => signOut.mutate()}
        onClose={() => setAsking(false)}
      >
        {openCodes.length > 0 && (
          <Banner
            tone="red"
            message={t('signOut.openDelivery', {
              count: openCodes.length,
              codes: openCodes.join(', '),
            })}
          />
        )}
        {unsentDeliveries.map(({ id, orderCode }) => (
          <Banner key={id} tone="red" message={t('signOut.unsentDelivery', { code: orderCode })} />
        ))}
        {unsentMessages > 0 && (
          <Banner tone="red" message={t('signOut.unsentMessages', { count: unsentMessages })} />
        )}
        {unsentEdits > 0 && (
          <Banner tone="red" message={t('signOut.unsent', { count: unsentEdits })} />
        )}
      </Dialog>
    </>
  );
}
