import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useIdentity } from '../../hooks/account/useIdentityForm';
import { useRefreshOn } from '../../hooks/shared/useRefreshOn';
import { refreshIdentity } from '../../services/auth/identity.service';
import { ListRow } from '../shared';

export function IdentityRow({ role }: { role: 'store' | 'driver' }) {
  const { t } = useTranslation('identity');
  const navigation = useNavigation();
  const isClabeMissing = useIdentity().data?.clabe === null;
  useRefreshOn('account:changed', refreshIdentity);
  return (
    <ListRow
      icon={Landmark}
      label={t(`title.${role}`)}
      detail={t(isClabeMissing ? 'missingClabe' : 'summary')}
      onPress={() => navigation.navigate('Identity')}
    />
  );
}
