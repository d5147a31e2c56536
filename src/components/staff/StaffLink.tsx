import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/account/useMe';
import { RowGroup } from '../account/RowGroup';
import { ListRow } from '../shared';

/** Shown to the owner of a store that is, or once was, approved. */
export function StaffLink() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const approval = useMe().store?.approval;
  if (approval !== 'approved' && approval !== 'suspended') {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon={Users}
        label={t('title')}
        detail={t('pitch')}
        onPress={() => navigation.navigate('Staff')}
      />
    </RowGroup>
  );
}
