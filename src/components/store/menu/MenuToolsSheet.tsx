import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, Rule, Sheet } from '../../shared';

interface MenuToolsSheetProps {
  visible: boolean;
  onAddSection: () => void;
  onClose: () => void;
}

export function MenuToolsSheet({ visible, onAddSection, onClose }: MenuToolsSheetProps) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const closeAnd = (next: () => void) => () => {
    onClose();
    next();
  };
  return (
    <Sheet visible={visible} title={t('menu.more')} onClose={onClose}>
      <Column>
        <ListRow icon={ListPlus} label={t('section.add')} onPress={closeAnd(onAddSection)} />
        <Rule />
        <ListRow
          icon={FileSpreadsheet}
          label={t('import.title')}
          detail={t('import.pitch')}
          onPress={closeAnd(() => navigation.navigate('MenuImport'))}
        />
        <Rule />
        <ListRow
          icon={Star}
          label={t('ratings.title')}
          onPress={closeAnd(() => navigation.navigate('StoreRatings'))}
        />
        <Rule />
        <ListRow
          icon={Settings}
          label={t('settings.title')}
          detail={t('settings.pitch')}
          onPress={closeAnd(() => navigation.navigate('StoreSettings'))}
        />
      </Column>
    </Sheet>
  );
}
