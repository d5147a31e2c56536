import type { MenuSection } from '@huacal/contract';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductStart } from '../../../hooks/store/useProductForm';
import { space } from '../../../theme';
import { Button } from '../../shared';

interface AddProductRowProps {
  section: MenuSection;
  onOpen: (start: ProductStart) => void;
}

export const AddProductRow = memo(function AddProductRowBody({
  section,
  onOpen,
}: AddProductRowProps) {
  const { t } = useTranslation('catalog');
  return (
    <Button
      variant="dashed"
      compact
      icon={Plus}
      label={t('product.add')}
      spokenLabel={t('product.addTo', { name: section.name })}
      onPress={() => onOpen({ values: { sectionId: section.id } })}
      style={styles.button}
    />
  );
});

const styles = StyleSheet.create({
  button: { marginBottom: space.lg },
});
