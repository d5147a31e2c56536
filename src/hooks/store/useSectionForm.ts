import { zodResolver } from '@hookform/resolvers/zod';
import { foldText, issuesIn, sectionForm, type MenuSection } from '@huacal/contract';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  addSection,
  archiveSection,
  changeSection,
} from '../../services/store/menuEditing.service';
import { useLanguage } from '../shared/useLanguage';

/** With no `section`, adds one. */
export function useSectionForm(
  section: MenuSection | undefined,
  sections: MenuSection[],
  onDone: () => void,
) {
  const { t } = useTranslation('catalog');
  const isFree = (name: string) =>
    sections.every(other => other.id === section?.id || foldText(other.name) !== foldText(name));
  const schema = sectionForm.refine(({ name }) => isFree(name), {
    path: ['name'],
    error: t('section.taken'),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema, issuesIn(useLanguage())),
    defaultValues: { name: section?.name ?? '' },
  });

  const submit = handleSubmit(({ name }) => {
    if (!section) {
      addSection(name);
    } else if (name !== section.name) {
      changeSection(section, { name });
    }
    onDone();
  });

  return {
    control,
    isUnsaved: formState.isDirty,
    submit: () => submit(),
    archive(archived: MenuSection) {
      archiveSection(archived);
      onDone();
    },
  };
}
