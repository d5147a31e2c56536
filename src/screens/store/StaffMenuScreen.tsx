import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { EmptyState, GlassHeader, QueryView, Screen } from '../../components/shared';
import { MenuList } from '../../components/store/menu/MenuList';
import { useMenuEditor } from '../../hooks/store/useMenuEditor';

/** What staff see in place of the menu editor: only the sold-out switches. */
export function StaffMenuScreen() {
  const { t } = useTranslation(['staff', 'catalog']);
  const editor = useMenuEditor();
  const isEmpty = editor.productCount === 0;

  return (
    <Screen
      scroll={isEmpty}
      header={
        <GlassHeader title={t('catalog:menu.title')} subtitle={t('menu.subtitle')} back={false} />
      }
    >
      <QueryView query={editor.query}>
        {() =>
          isEmpty ? (
            <EmptyState icon={BookOpen} title={t('menu.empty')} message={t('menu.emptyHint')} />
          ) : (
            <MenuList editor={editor} />
          )
        }
      </QueryView>
    </Screen>
  );
}
