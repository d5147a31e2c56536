import { limits, type MenuSection } from '@huacal/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoPicker } from '../../../hooks/store/usePhotoPicker';
import { useProductForm, type ProductStart } from '../../../hooks/store/useProductForm';
import { space } from '../../../theme';
import {
  AppText,
  Button,
  Chip,
  ChipRow,
  Column,
  FormField,
  IconButton,
  IconDisc,
  Picture,
  Row,
  Sheet,
  Toggle,
} from '../../shared';
import { DashedWell } from '../DashedWell';
import { PhotoButtons } from '../PhotoButtons';
import { OptionGroupsEditor } from './OptionGroupsEditor';
import { PriceFields } from './PriceFields';
import { RemoveButton } from './RemoveButton';

interface ProductSheetProps {
  visible: boolean;
  start: ProductStart;
  sections: MenuSection[];
  onClose: () => void;
}

export function ProductSheet({ visible, start, sections, onClose }: ProductSheetProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const { product } = start;
  const { control, firstSection, ...form } = useProductForm(start, sections, onClose);
  const { field: sectionId } = useController({ control, name: 'sectionId' });
  const { field: available } = useController({ control, name: 'available' });
  const photoPicker = usePhotoPicker(form.replacePhoto);

  return (
    <Sheet
      visible={visible}
      title={t(product ? 'product.edit' : 'product.new')}
      dirty={form.isUnsaved}
      onClose={form.cancel}
      footer={<Button label={t('common:save')} onPress={form.submit} />}
    >
      <DashedWell>
        {form.photoPath ? (
          <View>
            <Picture path={form.photoPath} thumbnail style={styles.photo} />
            <IconButton
              icon={Trash}
              label={t('photo.remove')}
              onPress={() => form.replacePhoto(null)}
              style={styles.removePhoto}
            />
          </View>
        ) : (
          <Row gap="md">
            <IconDisc icon={ImagePlus} square />
            <AppText variant="caption" color="muted" grow>
              {t('photo.invite')}
            </AppText>
          </Row>
        )}
        <PhotoButtons picker={photoPicker} />
      </DashedWell>
      <FormField
        control={control}
        name="name"
        label={t('product.name')}
        maxLength={limits.productName}
      />
      <PriceFields control={control} />
      <FormField
        control={control}
        name="description"
        label={t('product.description')}
        maxLength={limits.productDescription}
        multiline
        showCount
      />
      {firstSection && sections.length > 1 && (
        <Column gap="xs">
          <AppText weight="bold">{t('product.section')}</AppText>
          <ChipRow label={t('product.section')} scroll>
            {[firstSection, ...sections.filter(section => section !== firstSection)].map(
              ({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  selected={id === sectionId.value}
                  onPress={() => sectionId.onChange(id)}
                />
              ),
            )}
          </ChipRow>
        </Column>
      )}
      <Row>
        <Column grow>
          <AppText weight="bold">{t('product.available')}</AppText>
          <AppText variant="caption" color="muted">
            {t('product.availableHint')}
          </AppText>
        </Column>
        <Toggle
          label={t('product.available')}
          value={available.value}
          onChange={available.onChange}
        />
      </Row>
      <OptionGroupsEditor control={control} />
      {product && (
        <RemoveButton
          name={product.name}
          consequence={t('remove.product')}
          onConfirm={() => form.archive(product)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 2 },
  removePhoto: { position: 'absolute', top: space.xs, right: space.xs },
});
