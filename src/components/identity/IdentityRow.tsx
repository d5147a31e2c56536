import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useIsClabeMissing } from '../../hooks/account/useIdentityForm';
import { ListRow } from '../shared';

export function IdentityRow({ role }: { role: 'store' | 'driver' }) {
  const { t } = useTranslation('identity');
  const navigation = useNavigation();
  const isClabeMissing = useIsClabeMissing();
  return (
    <ListRow
      icon={Landmark}
      label={t(`title.${role}`)}
      detail={t(isClabeMissing ? 'missingClabe' : 'summary')}
      onPress={() => navigation.navigate('Identity')}
    />
  );
}
