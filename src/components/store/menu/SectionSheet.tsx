import { limits, type MenuSection } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useSectionForm } from '../../../hooks/store/useSectionForm';
import { Button, FormField, Sheet } from '../../shared';
import { RemoveButton } from './RemoveButton';

interface SectionSheetProps {
  visible: boolean;
  section?: MenuSection;
  sections: MenuSection[];
  onClose: () => void;
}

export function SectionSheet({ visible, section, sections, onClose }: SectionSheetProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const form = useSectionForm(section, sections, onClose);
  const count = section?.products.length;
  return (
    <Sheet
      visible={visible}
      title={t(section ? 'section.title' : 'section.new')}
      dirty={form.isUnsaved}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={form.submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('section.name')}
        placeholder={t('section.example')}
        maxLength={limits.sectionName}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      {section && (
        <RemoveButton
          name={section.name}
          consequence={count ? t('remove.section', { count }) : t('remove.emptySection')}
          onConfirm={() => form.archive(section)}
        />
      )}
    </Sheet>
  );
}
