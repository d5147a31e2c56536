import type { MenuSection } from '@huacal/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { MenuList } from '../../components/store/menu/MenuList';
import { MenuToolsSheet } from '../../components/store/menu/MenuToolsSheet';
import { ProductSheet } from '../../components/store/menu/ProductSheet';
import { SectionSheet } from '../../components/store/menu/SectionSheet';
import { UnsentEdits } from '../../components/store/UnsentEdits';
import {
  Button,
  Chip,
  EmptyState,
  GlassHeader,
  IconButton,
  QueryView,
  Row,
  Screen,
} from '../../components/shared';
import { useMenuEditor } from '../../hooks/store/useMenuEditor';
import type { ProductStart } from '../../hooks/store/useProductForm';
import { useSheet } from '../../hooks/shared/useSheet';

/** A tab of the store role, and a screen of its own for an owner who awaits approval. */
export function MenuEditorScreen() {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  const isTab = useRoute().name === 'MenuEditor';
  const editor = useMenuEditor();
  const { sections, view } = editor;
  const productSheet = useSheet<ProductStart>();
  const sectionSheet = useSheet<{ section?: MenuSection }>();
  const tools = useSheet<void>();
  const isEmpty = sections.length === 0;
  const addProduct = () => productSheet.open({ values: { sectionId: view.filter } });

  const actions = view.sorting ? (
    <Chip icon={Check} label={t('common:done')} onPress={() => editor.sort()} />
  ) : (
    <Row gap="xs">
      {!isEmpty && <Chip label={t('menu.sort')} onPress={() => editor.sort('products')} />}
      {!isEmpty && (
        <IconButton icon={Plus} variant="main" label={t('product.new')} onPress={addProduct} />
      )}
      <IconButton icon={Ellipsis} label={t('menu.more')} onPress={() => tools.open()} />
    </Row>
  );

  return (
    <Screen
      scroll={isEmpty}
      header={
        <GlassHeader
          title={t('menu.title')}
          subtitle={
            isEmpty || !isTab ? undefined : t('menu.products', { count: editor.productCount })
          }
          back={!isTab}
          trailing={editor.query.data && actions}
        />
      }
      overlay={
        <>
          <MenuToolsSheet
            visible={tools.visible}
            onAddSection={() => sectionSheet.open({})}
            onClose={tools.close}
          />
          {productSheet.subject && (
            <ProductSheet
              key={`product ${productSheet.key}`}
              visible={productSheet.visible}
              start={productSheet.subject}
              sections={sections}
              onClose={productSheet.close}
            />
          )}
          {sectionSheet.subject && (
            <SectionSheet
              key={`section ${sectionSheet.key}`}
              visible={sectionSheet.visible}
              section={sectionSheet.subject.section}
              sections={sections}
              onClose={sectionSheet.close}
            />
          )}
        </>
      }
    >
      <QueryView query={editor.query}>
        {() =>
          isEmpty ? (
            <>
              <UnsentEdits onCorrect={id => productSheet.open(editor.correctionOf(id))} />
              <EmptyState
                icon={BookOpen}
                title={t('menu.empty')}
                message={t('menu.emptyHint')}
                action={{ label: t('product.add'), onPress: addProduct }}
              >
                <Button
                  variant="link"
                  icon={FileSpreadsheet}
                  label={t('menu.fromExcel')}
                  onPress={() => navigation.navigate('MenuImport')}
                />
              </EmptyState>
            </>
          ) : (
            <MenuList editor={editor} onProduct={productSheet.open} onSection={sectionSheet.open} />
          )
        }
      </QueryView>
    </Screen>
  );
}
