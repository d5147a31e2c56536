import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../account/RowGroup';
import { ListRow } from '../shared';

export function HandoverHistoryLink({ role }: { role: 'driver' | 'store' }) {
  const { t } = useTranslation('cash');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={HandCoins}
        label={t('history.title')}
        onPress={() => navigation.navigate('HandoverHistory', { role })}
      />
    </RowGroup>
  );
}
