import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../shared';
import { RowGroup } from './RowGroup';

export function ApplicationTermsRow() {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={FileText}
        label={t('termsTitle')}
        detail={t('applicationConsent')}
        onPress={() => navigation.navigate('Terms')}
      />
    </RowGroup>
  );
}
